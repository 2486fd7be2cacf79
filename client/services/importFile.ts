import noop from "lodash/noop";
import { CancellationError } from "@/lib/errors";
import { assertFileSize } from "@/lib/formats/bytes";
import { readActivityFile } from "@/lib/formats/readActivityFile";
import { ImportError } from "@/lib/formats/types";
import { createSubtask, type TaskContext, type TaskOptions } from "@/lib/task";
import { getRecordCount } from "@/lib/track/model";
import { NO_EDITS } from "@/lib/track/types";
import { trackEvent } from "./analytics/trackEvent";
import { insertFile, insertSourceBytes, selectFileBySha256 } from "./database/fileTable";
import { insertTrack } from "./database/trackChunkTable";
import type { FileSource } from "./files/fileAccess";
import type { StoredFile } from "./files/model";
import { summarizeFile } from "./files/summarizeFile";
import type { Services } from "./services";

const FILE_EXTENSION_PATTERN = /(\.(gpx|tcx|fit|xml))?(\.gz)?$/i;

export interface ImportResult {
  file: StoredFile;
  /** The same bytes were imported before: `file` is that import, and nothing was stored. */
  isDuplicate: boolean;
}

/**
 * Parses and stores `source`, then releases it. Rejects with ImportError, StorageError or
 * CancellationError, in which case nothing is stored.
 */
export async function importFile(
  services: Services,
  source: FileSource,
  options?: TaskOptions,
): Promise<ImportResult> {
  try {
    const task = services.createTask(options);
    await task.yieldIfDue();
    const result = await importBytes(services, source.name, await readSource(source), task);
    task.reportProgress(1);
    if (!result.isDuplicate) trackEvent(services, "fileImported");
    return result;
  } catch (error) {
    if (!(error instanceof CancellationError)) trackEvent(services, "importFailed");
    throw error;
  } finally {
    // A temporary copy that cannot be deleted must not change the outcome of the import.
    await source.release().catch(noop);
  }
}

async function readSource(source: FileSource): Promise<Uint8Array> {
  assertFileSize(source.sizeBytes);
  try {
    return await source.readBytes();
  } catch (cause) {
    throw new ImportError("unreadableFile", `readBytes failed: ${String(cause)}`, { cause });
  }
}

async function importBytes(
  services: Services,
  fileName: string,
  bytes: Uint8Array,
  task: TaskContext,
): Promise<ImportResult> {
  const sha256 = formatHexadecimal(await services.computeSha256(bytes));
  const existingFile = await selectFileBySha256(services.database, sha256);
  if (existingFile) return { file: existingFile, isDuplicate: true };

  const parsed = await readActivityFile(bytes, createSubtask(task, 0, 0.8));
  const activityType = parsed.activityType ?? services.settings.getSnapshot().defaultActivity;
  const file: StoredFile = {
    id: services.createUuid(),
    sha256,
    name: parsed.name ?? (fileName.replace(FILE_EXTENSION_PATTERN, "") || fileName),
    originalFilename: fileName,
    format: parsed.format,
    creator: parsed.creator,
    activityType,
    importedAtMs: Date.now(),
    recordCount: getRecordCount(parsed.track),
    warnings: parsed.warnings,
    summary: await summarizeFile(parsed.track, activityType, createSubtask(task, 0.8, 0.9)),
    edits: NO_EDITS,
  };

  return services.database.runTransaction(async (connection) => {
    const concurrentImport = await selectFileBySha256(connection, sha256);
    if (concurrentImport) return { file: concurrentImport, isDuplicate: true };
    await insertFile(connection, file);
    await insertTrack(connection, file.id, parsed.track, createSubtask(task, 0.9, 0.95));
    await insertSourceBytes(connection, file.id, bytes, createSubtask(task, 0.95, 1));
    return { file, isDuplicate: false };
  });
}

function formatHexadecimal(buffer: ArrayBuffer): string {
  return Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, "0")).join("");
}
