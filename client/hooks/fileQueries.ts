import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useServices } from "@/context/ServicesContext";
import { applyEditAction, type EditAction } from "@/lib/inspection/editActions";
import type { TaskContext } from "@/lib/task";
import type { ActivityType, Track } from "@/lib/track/model";
import type { TrackEdits } from "@/lib/track/types";
import { saveFileEdits } from "@/services/files/editFile";
import type { StoredFile } from "@/services/files/model";
import { getFile, listFiles, loadTrack } from "@/services/files/readFiles";

import { TRACK_CACHE_TIME_MS } from "./queryClient";

export function useFiles(): UseQueryResult<StoredFile[]> {
  const services = useServices();
  return useQuery({ queryKey: ["files"], queryFn: () => listFiles(services) });
}

export function useFile(fileId: string | null): UseQueryResult<StoredFile> {
  const services = useServices();
  return useQuery({
    queryKey: ["files", fileId],
    queryFn: fileId === null ? skipToken : () => getFile(services, fileId),
  });
}

/**
 * Computes a result from the file's imported track and its edits. `key` identifies `compute`. The
 * previous result stays while the one for a new edit is computed.
 */
export function useFileComputation<Result>(
  file: StoredFile | undefined,
  key: (string | number)[],
  compute: (
    track: Track,
    activityType: ActivityType,
    edits: TrackEdits,
    task: TaskContext,
  ) => Promise<Result>,
): UseQueryResult<Result> {
  const services = useServices();
  return useQuery({
    queryKey: [...key, file?.id, file?.activityType, file?.edits],
    gcTime: TRACK_CACHE_TIME_MS,
    placeholderData: keepPreviousData,
    queryFn: file
      ? async ({ signal }) => {
          const track = await loadTrack(services, file.id, { signal });
          return compute(track, file.activityType, file.edits, services.createTask({ signal }));
        }
      : skipToken,
  });
}

/** Actions run one after another, each on the stored edits, so that quick taps lose none. */
export function useEditFile(fileId: string): UseMutationResult<unknown, Error, EditAction> {
  const services = useServices();
  return useMutation({
    scope: { id: fileId },
    meta: { invalidates: ["files", "jobs"] },
    async mutationFn(action) {
      const { edits } = await getFile(services, fileId);
      return saveFileEdits(services, fileId, applyEditAction(edits, action));
    },
  });
}
