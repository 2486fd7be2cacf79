import { forEachChunk, type TaskContext } from "../task";
import { estimatePositiveMedian } from "./quantile";
import { accumulateValues, isSegmentStart, sumValues, type Steps } from "./steps";

/** Terrain is close to linear over this distance, so deviations from its mean are noise. */
const NOISE_RADIUS_M = 30;
/** A barometer (0.1 m of noise) is hardly smoothed; a phone's GPS (1 m) over 60 m each way. */
const SMOOTHING_RADIUS_TO_NOISE_RATIO = 60;
const MAX_SMOOTHING_RADIUS_M = 300;
/** A smaller change does not begin a climb or a descent. */
const HYSTERESIS_M = 1.5;

/** Running totals by point, from which a mean over any window takes constant time. */
interface ElevationTotals {
  elevationM: Float64Array;
  sumsM: Float64Array;
  counts: Float64Array;
}

/** Returns the elevation gained in each step; null if no point has an elevation. */
export async function measureElevationGain(
  steps: Steps,
  task: TaskContext,
): Promise<Float64Array | null> {
  const totals = await accumulateElevations(steps, task);
  const elevationCount = totals.counts[totals.counts.length - 1] ?? 0;
  if (elevationCount === 0) return null;

  const stepM = (await estimatePositiveMedian(steps.distanceM, task)) || Infinity;
  const localMeansM = await smoothElevations(
    steps,
    totals,
    Math.round(NOISE_RADIUS_M / stepM),
    task,
  );
  const deviationsM = await computeDeviations(totals.elevationM, localMeansM, task);
  const noiseM = (await sumValues(deviationsM, task)) / elevationCount;
  const radiusM = Math.min(MAX_SMOOTHING_RADIUS_M, SMOOTHING_RADIUS_TO_NOISE_RATIO * noiseM);
  const smoothedM = await smoothElevations(steps, totals, Math.round(radiusM / stepM), task);
  return measureClimbs(steps, smoothedM, task);
}

async function accumulateElevations(
  { track, recordIndexes }: Steps,
  task: TaskContext,
): Promise<ElevationTotals> {
  const elevationM = new Float64Array(recordIndexes.length);
  const presence = new Float64Array(recordIndexes.length);
  await forEachChunk(task, recordIndexes.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      elevationM[index] = track.elevationM[recordIndexes[index]];
      presence[index] = Number.isNaN(elevationM[index]) ? 0 : 1;
    }
  });
  return {
    elevationM,
    sumsM: await accumulateValues(elevationM, task),
    counts: await accumulateValues(presence, task),
  };
}

/** The mean over `radius` points on each side, within the segment; NaN without an elevation. */
async function smoothElevations(
  { segmentStarts }: Steps,
  { elevationM, sumsM, counts }: ElevationTotals,
  radius: number,
  task: TaskContext,
): Promise<Float64Array> {
  if (radius === 0) return elevationM;
  const meansM = elevationM.slice();
  let segmentIndex = 0;
  await forEachChunk(task, meansM.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (index === segmentStarts[segmentIndex + 1]) segmentIndex++;
      if (Number.isNaN(meansM[index])) continue;
      const before = Math.max(segmentStarts[segmentIndex], index - radius) - 1;
      const last = Math.min((segmentStarts[segmentIndex + 1] ?? meansM.length) - 1, index + radius);
      meansM[index] = (sumsM[last] - (sumsM[before] ?? 0)) / (counts[last] - (counts[before] ?? 0));
    }
  });
  return meansM;
}

async function computeDeviations(
  values: Float64Array,
  means: Float64Array,
  task: TaskContext,
): Promise<Float64Array> {
  const deviations = new Float64Array(values.length);
  await forEachChunk(task, values.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++)
      deviations[index] = Math.abs(values[index] - means[index]);
  });
  return deviations;
}

/** Counts each climb from its lowest to its highest point, within segments. */
async function measureClimbs(
  steps: Steps,
  elevationM: Float64Array,
  task: TaskContext,
): Promise<Float64Array> {
  const gainM = new Float64Array(elevationM.length);
  let extremumM = NaN;
  let isClimbing = false;
  await forEachChunk(task, elevationM.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (isSegmentStart(steps, index)) {
        extremumM = NaN;
        isClimbing = false;
      }
      if (Number.isNaN(elevationM[index])) continue;
      const changeM = elevationM[index] - extremumM;
      if (Math.abs(changeM) > HYSTERESIS_M) isClimbing = changeM > 0;
      if (isClimbing ? changeM < 0 : changeM > 0) continue;
      if (isClimbing) gainM[index] = changeM;
      extremumM = elevationM[index];
    }
  });
  return gainM;
}
