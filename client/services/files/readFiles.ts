import type { TaskContext, TaskOptions } from "@/lib/task";
import { applyEdits } from "@/lib/track/edits";
import type { Track } from "@/lib/track/model";
import { selectFile, selectFiles } from "../database/fileTable";
import { selectTrack } from "../database/trackChunkTable";
import type { Services } from "../services";
import type { StoredFile } from "./model";

/** Most recent import first. Loads no records. */
export function listFiles(services: Services): Promise<StoredFile[]> {
  return selectFiles(services.database);
}

/** Rejects with `fileNotFound` for an unknown `fileId`. */
export function getFile(services: Services, fileId: string): Promise<StoredFile> {
  return selectFile(services.database, fileId);
}

/** Returns the track as imported, which is what the indexes in `edits` refer to. */
export async function loadTrack(
  services: Services,
  fileId: string,
  options?: TaskOptions,
): Promise<Track> {
  const file = await getFile(services, fileId);
  return selectTrack(services.database, file, services.createTask(options));
}

export async function loadEditedTrack(
  services: Services,
  file: StoredFile,
  task: TaskContext,
): Promise<Track> {
  return applyEdits(await selectTrack(services.database, file, task), file.edits, task);
}
