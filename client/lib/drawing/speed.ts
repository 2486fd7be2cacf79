import { forEachChunk, type TaskContext } from "../task";
import { JUMP_SPEED_MPS } from "../track/gaps";
import { getRecordCount, type ActivityType } from "../track/model";
import { accumulateValues, hasSpeed, type Steps } from "../track/steps";
import { getGapLength, MIN_GAP_SEC } from "./downsample";

/** Speed is averaged over this long on either side of a point, which hides GPS jitter. */
const SMOOTHING_RADIUS_SEC = 15;

/** Returns the smoothed speed in m/s at each record; NaN where time or distance is missing. */
export async function computeSpeeds(
  steps: Steps,
  activityType: ActivityType,
  task: TaskContext,
): Promise<Float64Array> {
  const { track, recordIndexes, distanceM, durationSec } = steps;
  const speeds = new Float64Array(getRecordCount(track)).fill(NaN);
  if (!hasSpeed(steps)) return speeds;

  const totalsM = await accumulateValues(distanceM, task);
  const totalsSec = await accumulateValues(durationSec, task);
  const gapSec = getGapLength(MIN_GAP_SEC, steps.medianIntervalSec);
  const getSpanSec = (first: number, last: number): number => totalsSec[last] - totalsSec[first];
  const isContinuous = (step: number): boolean =>
    durationSec[step] >= 0 &&
    durationSec[step] <= gapSec &&
    distanceM[step] <= JUMP_SPEED_MPS[activityType] * Math.max(1, durationSec[step]);

  // The window [first, last] never spans a gap, a jump or a backwards timestamp.
  let first = 0;
  let last = 0;
  await forEachChunk(task, recordIndexes.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (index > last) first = last = index;
      while (first < index && getSpanSec(first + 1, index) >= SMOOTHING_RADIUS_SEC) first++;
      while (isContinuous(last + 1) && getSpanSec(index, last) < SMOOTHING_RADIUS_SEC) last++;
      const spanSec = getSpanSec(first, last);
      if (spanSec > 0) speeds[recordIndexes[index]] = (totalsM[last] - totalsM[first]) / spanSec;
    }
  });
  return speeds;
}
