import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesContext";
import type { TaskContext } from "@/lib/task";
import type { ActivityType, Track } from "@/lib/track/model";
import type { TrackEdits } from "@/lib/track/types";
import type { StoredFile } from "@/services/files/model";
import { getFile, listFiles, loadTrack } from "@/services/files/readFiles";
import { scaleProgress } from "@/services/scaleProgress";

import { TRACK_CACHE_TIME_MS } from "./queryClient";
import { useTaskQuery, type TaskQuery } from "./useTaskQuery";

/** The part of a computation's progress that loading the track takes. */
const LOAD_FRACTION = 0.25;

/** While `isEnabled` is false, the list keeps its data and postpones a refresh. */
export function useFiles(isEnabled = true): UseQueryResult<StoredFile[]> {
  const services = useServices();
  return useQuery({
    queryKey: ["files"],
    enabled: isEnabled,
    // An unchanged file keeps its identity, so that its row does not render again.
    structuralSharing: true,
    queryFn: () => listFiles(services),
  });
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
): TaskQuery<Result> {
  const services = useServices();
  return useTaskQuery({
    queryKey: [...key, file?.id, file?.activityType, file?.edits],
    gcTime: TRACK_CACHE_TIME_MS,
    placeholderData: keepPreviousData,
    isEnabled: file !== undefined,
    async runOperation(options) {
      const { id, activityType, edits } = file!;
      const track = await loadTrack(services, id, scaleProgress(options, 0, LOAD_FRACTION));
      const task = services.createTask(scaleProgress(options, LOAD_FRACTION, 1));
      return compute(track, activityType, edits, task);
    },
  });
}
