import { forEachChunk, type TaskContext } from "../task";
import { computeStepDistanceM } from "./distance";
import type { ActivityType, Track } from "./model";
import { isSegmentStart, measureSteps, type Steps } from "./steps";
import type { Spike } from "./types";

const MAX_BURST_POINT_COUNT = 30;

export async function findSpikes(
  track: Track,
  activityType: ActivityType,
  task: TaskContext,
): Promise<Spike[]> {
  return findSpikesInSteps(await measureSteps(track, task), activityType, task);
}

export async function findSpikesInSteps(
  steps: Steps,
  _activityType: ActivityType,
  task: TaskContext,
): Promise<Spike[]> {
  const { track, recordIndexes, distanceM, durationSec } = steps;
  const spikes: Spike[] = [];
  const isExcessive = (index: number): boolean =>
    distanceM[index] > 35 + 3 * steps.medianSpeedMps * Math.max(1, durationSec[index]);
  let nextIndex = 0;
  await forEachChunk(
    task,
    steps.hasPositions ? recordIndexes.length : 0,
    (startIndex, endIndex) => {
      for (let entry = startIndex; entry < endIndex; entry++) {
        if (entry < nextIndex || !isExcessive(entry)) continue;
        let pathM = distanceM[entry];
        for (let exit = entry + 1; exit <= entry + MAX_BURST_POINT_COUNT; exit++) {
          if (isSegmentStart(steps, exit)) break;
          pathM += distanceM[exit];
          if (!isExcessive(exit)) continue;
          const addedDistanceM =
            pathM - computeStepDistanceM(track, recordIndexes[entry - 1], recordIndexes[exit]);
          if (addedDistanceM < distanceM[entry]) continue;
          spikes.push({
            startIndex: recordIndexes[entry],
            endIndex: recordIndexes[exit - 1] + 1,
            addedDistanceM,
          });
          nextIndex = exit + 1;
          break;
        }
      }
    },
  );
  return spikes;
}
