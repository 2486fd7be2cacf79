import { buildThumbnail } from "@/lib/drawing/thumbnail";
import { createSubtask, type TaskContext } from "@/lib/task";
import { analyzeTrack } from "@/lib/track/analyzeTrack";
import type { ActivityType, Track } from "@/lib/track/model";
import type { FileSummary } from "./model";

export async function summarizeFile(
  track: Track,
  activityType: ActivityType,
  task: TaskContext,
): Promise<FileSummary> {
  const { statistics, spikes, problems } = await analyzeTrack(
    track,
    activityType,
    createSubtask(task, 0, 0.7),
  );
  task.reportProgress(0.7);
  return {
    pointCount: statistics.pointCount,
    distanceM: statistics.distanceM,
    timeRange: statistics.timeRange,
    hasHeartRate: statistics.heartRateCount > 0,
    hasCadence: statistics.cadenceCount > 0,
    hasPower: statistics.powerCount > 0,
    problemCount: problems.length,
    thumbnail: await buildThumbnail(track, spikes, createSubtask(task, 0.7, 1)),
  };
}
