import { forEachChunk, type TaskContext } from "../task";
import { computeStepDistanceM } from "./distance";
import type { ActivityType, Track } from "./model";
import { isSegmentStart, measureSteps, type Steps } from "./steps";
import type { Gap, GapKind, TimeGapCause } from "./types";

const TIME_GAP_SEC = 10;
export const JUMP_SPEED_MPS: Record<ActivityType, number> = {
  run: 30,
  walk: 30,
  ride: 40,
  other: 40,
};

/** A watch needs up to this long for its first fix, and the athlete to end the workout. */
export const MAX_UNRECORDED_END_SEC = 60;

const MAX_SPARSE_INTERVAL_SEC = 30;
const MAX_SPARSE_INTERVAL_RATIO = 5;
/** Position error, plus the movement until a device resumes after a stop. */
const STOP_RADIUS_M = 50;
/** An athlete who pauses the recording may move this far, at a fraction of the median speed. */
const MAX_PAUSE_DISTANCE_M = 300;
const MAX_PAUSE_SPEED_RATIO = 0.25;
/** Beyond this, slow progress is a recording that was resumed elsewhere, whatever the distance. */
const MAX_SLOW_SIGNAL_LOSS_SEC = 2 * 3600;
/** At this share of the median speed the athlete did not stop, however short the step is. */
const MIN_STEADY_SPEED_RATIO = 0.5;
const GAP_CHUNK_SIZE = 512;

/** Returns the gaps in document order. One step can be both a `timeGap` and a `jump`. */
export async function findGaps(
  track: Track,
  activityType: ActivityType,
  task: TaskContext,
): Promise<Gap[]> {
  return findGapsInSteps(await measureSteps(track, task), activityType, task);
}

export async function findGapsInSteps(
  steps: Steps,
  activityType: ActivityType,
  task: TaskContext,
): Promise<Gap[]> {
  if (!steps.hasPositions) return [];
  const { track, recordIndexes, distanceM, durationSec } = steps;
  const gaps: Gap[] = [];
  let noTimeGap: Gap | null = null;

  const appendGaps = (startIndex: number, endIndex: number): void => {
    for (let index = startIndex; index < endIndex; index++) {
      if (index > 0 && isSegmentStart(steps, index))
        gaps.push(createGap(steps, index, "segmentBreak"));
      if (durationSec[index] > TIME_GAP_SEC) gaps.push(createGap(steps, index, "timeGap"));
      if (isJump(steps, index, activityType)) gaps.push(createGap(steps, index, "jump"));

      const recordIndex = recordIndexes[index];
      if (!Number.isNaN(track.timeMs[recordIndex])) {
        noTimeGap = null;
      } else if (noTimeGap) {
        noTimeGap.toIndex = recordIndex;
        noTimeGap.meters = (noTimeGap.meters ?? 0) + (distanceM[index] || 0);
      } else {
        noTimeGap = {
          kind: "noTime",
          cause: null,
          fromIndex: recordIndex,
          toIndex: recordIndex,
          seconds: null,
          meters: 0,
        };
        gaps.push(noTimeGap);
      }
    }
  };
  await forEachChunk(task, recordIndexes.length, appendGaps, GAP_CHUNK_SIZE);
  return gaps;
}

/** A step in which time does not advance is taken to last the median interval. */
function isJump(steps: Steps, index: number, activityType: ActivityType): boolean {
  const durationSec = steps.durationSec[index];
  const seconds = durationSec <= 0 ? Math.max(1, steps.medianIntervalSec) : durationSec;
  return steps.distanceM[index] > JUMP_SPEED_MPS[activityType] * seconds;
}

function createGap(steps: Steps, index: number, kind: GapKind): Gap {
  const { track, recordIndexes } = steps;
  const fromIndex = recordIndexes[index - 1];
  const toIndex = recordIndexes[index];
  const seconds = (track.timeMs[toIndex] - track.timeMs[fromIndex]) / 1000;
  const meters = computeStepDistanceM(track, fromIndex, toIndex);
  return {
    kind,
    cause: kind === "jump" ? null : inferCause(steps, seconds, meters),
    fromIndex,
    toIndex,
    seconds: seconds >= 0 ? seconds : null,
    meters,
  };
}

/** Whether a device that records normally leaves an interval of `seconds`. */
export function isSparseInterval(steps: Steps, seconds: number): boolean {
  return (
    seconds <= MAX_SPARSE_INTERVAL_SEC ||
    seconds <= MAX_SPARSE_INTERVAL_RATIO * steps.medianIntervalSec
  );
}

function inferCause(steps: Steps, seconds: number, meters: number): TimeGapCause {
  if (!(seconds > 0)) return "stop";
  const expectedM = steps.medianSpeedMps * seconds;
  const isSlow = meters < MAX_PAUSE_SPEED_RATIO * expectedM;
  if (isSlow && (meters <= MAX_PAUSE_DISTANCE_M || seconds > MAX_SLOW_SIGNAL_LOSS_SEC))
    return "stop";
  if (isSparseInterval(steps, seconds)) return "sparseRecording";
  if (meters > STOP_RADIUS_M) return "signalLoss";
  return meters >= MIN_STEADY_SPEED_RATIO * expectedM ? "sparseRecording" : "stop";
}
