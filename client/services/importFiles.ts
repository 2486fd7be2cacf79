import { CancellationError } from "@/lib/errors";
import type { TaskOptions } from "@/lib/task";

import type { FileSource } from "./files/fileAccess";
import { importFile, type ImportResult } from "./importFile";
import type { Services } from "./services";

export type ImportOutcome = { fileName: string } & ({ result: ImportResult } | { error: unknown });

/** Imports `sources` in order. A refused file does not stop the rest; a cancelled one is omitted. */
export async function importFiles(
  services: Services,
  sources: FileSource[],
  { signal, onProgress }: TaskOptions = {},
): Promise<ImportOutcome[]> {
  const outcomes: ImportOutcome[] = [];
  for (const [index, source] of sources.entries()) {
    try {
      const result = await importFile(services, source, {
        signal,
        onProgress: (fraction) => onProgress?.((index + fraction) / sources.length),
      });
      outcomes.push({ fileName: source.name, result });
    } catch (error) {
      if (!(error instanceof CancellationError)) outcomes.push({ fileName: source.name, error });
    }
  }
  return outcomes;
}
