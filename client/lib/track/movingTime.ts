import clamp from "lodash/clamp";

import { forEachChunk, type TaskContext } from "../task";
import type { ActivityType } from "./model";
import { measureDistanceM, type Steps } from "./steps";

/** Below this share of the median speed, kept within the two limits below, the athlete stands. */
const MOVING_SPEED_RATIO = 0.25;
const MIN_MOVING_SPEED_MPS = 0.2;
const MAX_STOPPED_SPEED_MPS: Record<ActivityType, number> = {
  run: 0.5,
  ride: 0.8,
  walk: 0.3,
  other: 0.5,
};

/** Speed is taken over several short steps, so that jitter and repeated positions average out. */
const MAX_WINDOW_SEC = 5;

/** Returns the seconds of each step that were spent moving. */
export async function measureMovingTime(
  steps: Steps,
  activityType: ActivityType,
  task: TaskContext,
): Promise<Float64Array> {
  const { track, recordIndexes, durationSec } = steps;
  const minSpeedMps = clamp(
    MOVING_SPEED_RATIO * (steps.medianSpeedMps || 0),
    MIN_MOVING_SPEED_MPS,
    MAX_STOPPED_SPEED_MPS[activityType],
  );
  const movingSec = new Float64Array(recordIndexes.length);
  let windowStartIndex = 0;
  let windowSec = 0;

  await forEachChunk(task, recordIndexes.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (durationSec[index] >= 0) {
        windowSec += durationSec[index];
        const nextSec = durationSec[index + 1];
        if (nextSec >= 0 && windowSec + nextSec <= MAX_WINDOW_SEC) continue;
        const distanceM = measureDistanceM(
          track,
          steps.hasPositions,
          recordIndexes[windowStartIndex],
          recordIndexes[index],
        );
        if (distanceM >= minSpeedMps * windowSec) {
          for (let step = windowStartIndex + 1; step <= index; step++)
            movingSec[step] = durationSec[step];
        }
      }
      windowStartIndex = index;
      windowSec = 0;
    }
  });
  return movingSec;
}
