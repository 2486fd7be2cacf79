import type { IndexRange } from "../ranges";
import { forEachChunk, type TaskContext } from "../task";
import { computeStepDistanceM } from "./distance";
import { discardPositions } from "./edits";
import { hasPosition, type ActivityType, type Track } from "./model";
import { findBursts } from "./spikes/bursts";
import { findZeroPositions } from "./spikes/zeroPositions";
import { measureSteps, type Steps } from "./steps";
import type { Spike } from "./types";

/** Removing a spike can expose another beside it. The limit keeps the time linear. */
const MAX_PASS_COUNT = 5;
const POINT_CHUNK_SIZE = 1024;

/** Returns the displaced points as ascending, disjoint ranges of record indexes. */
export async function findSpikes(
  track: Track,
  activityType: ActivityType,
  task: TaskContext,
): Promise<Spike[]> {
  const steps = await measureSteps(track, task);
  return listSpikes(steps, await despikeSteps(steps, activityType, task), task);
}

/** Returns the steps of the track without its spikes; `steps` itself if it has none. */
export async function despikeSteps(
  steps: Steps,
  activityType: ActivityType,
  task: TaskContext,
): Promise<Steps> {
  let despikedSteps = await discardPoints(steps, await findZeroPositions(steps, task), task);
  for (let pass = 0; pass < MAX_PASS_COUNT && despikedSteps.hasPositions; pass++) {
    const bursts = await findBursts(despikedSteps, activityType, task);
    if (bursts.length === 0) break;
    despikedSteps = await discardPoints(despikedSteps, bursts, task);
  }
  return despikedSteps;
}

/** Returns the runs of points that `steps` has and `despikedSteps` lacks. */
export async function listSpikes(
  steps: Steps,
  despikedSteps: Steps,
  task: TaskContext,
): Promise<Spike[]> {
  if (despikedSteps === steps) return [];
  const { track, recordIndexes, distanceM } = steps;
  const isDiscarded = (index: number): boolean =>
    index < recordIndexes.length && !hasPosition(despikedSteps.track, recordIndexes[index]);
  const spikes: Spike[] = [];
  let runStartIndex = 0;
  let pathM = 0;
  let isBridged = true;

  const appendSpikes = (startIndex: number, endIndex: number): void => {
    for (let index = startIndex; index < endIndex; index++) {
      pathM += distanceM[index] || 0;
      isBridged &&= distanceM[index] >= 0;
      if (isDiscarded(index)) continue;
      if (runStartIndex < index) {
        const bridgeM = isBridged
          ? computeStepDistanceM(track, recordIndexes[runStartIndex - 1], recordIndexes[index])
          : 0;
        spikes.push({
          ...toRecordRange(steps, { startIndex: runStartIndex, endIndex: index }),
          addedDistanceM: pathM - bridgeM,
        });
      }
      runStartIndex = index + 1;
      pathM = 0;
      isBridged = true;
    }
  };
  // One index past the last point closes a run at the end of the track.
  await forEachChunk(task, recordIndexes.length + 1, appendSpikes, POINT_CHUNK_SIZE);
  return spikes;
}

async function discardPoints(
  steps: Steps,
  pointRanges: IndexRange[],
  task: TaskContext,
): Promise<Steps> {
  if (pointRanges.length === 0) return steps;
  const recordRanges: IndexRange[] = [];
  await forEachChunk(task, pointRanges.length, (startIndex, endIndex) => {
    for (const range of pointRanges.slice(startIndex, endIndex))
      recordRanges.push(toRecordRange(steps, range));
  });
  return measureSteps(await discardPositions(steps.track, recordRanges, task), task);
}

function toRecordRange({ recordIndexes }: Steps, pointRange: IndexRange): IndexRange {
  return {
    startIndex: recordIndexes[pointRange.startIndex],
    endIndex: recordIndexes[pointRange.endIndex - 1] + 1,
  };
}
