import { readFile, stat } from "node:fs/promises";
import { basename } from "node:path";
import { CodedError } from "@/lib/errors";
import { ImportError } from "@/lib/formats/types";
import type { TimeRange } from "@/lib/ranges";
import type { FileSource } from "@/services/files/fileAccess";

export async function openFileSource(path: string): Promise<FileSource> {
  const { size } = await stat(path).catch((cause: unknown) => {
    throw new ImportError("unreadableFile", String(cause), { cause });
  });
  return {
    name: basename(path),
    sizeBytes: size,
    readBytes: async () => new Uint8Array(await readFile(path)),
    release: () => Promise.resolve(),
  };
}

export function formatTimeRange(range: TimeRange | null): Record<string, string | null> {
  return {
    startAt: range && new Date(range.startMs).toISOString(),
    endAt: range && new Date(range.endMs).toISOString(),
  };
}

/** Prints the report, or its error with exit code 1, as one line of JSON. */
export async function printReport(buildReport: () => Promise<object>): Promise<void> {
  try {
    console.log(JSON.stringify(await buildReport()));
  } catch (error) {
    process.exitCode = 1;
    const isCoded = error instanceof CodedError;
    const message = error instanceof Error ? error.message : String(error);
    console.log(JSON.stringify({ error: isCoded ? error.code : "unexpectedError", message }));
    if (!isCoded) console.error(error);
  }
}
