import maxBy from "lodash/maxBy";
import minBy from "lodash/minBy";
import range from "lodash/range";
import sortBy from "lodash/sortBy";

import type { TaskContext } from "../../task";
import { MAX_OFFSET_SEC } from "../types";
import type { Fit, MeasureFit } from "./fit";

/** The cost of a search is bounded by these counts, whatever the workout's duration. */
const COARSE_SAMPLE_COUNT = 600;
const FINE_SAMPLE_COUNT = 6000;
const COARSE_STEP_SEC = 8;
const CANDIDATE_COUNT = 4;
/** Optima closer than this belong to one peak. */
const PEAK_WIDTH_SEC = 60;
const MIN_OVERLAP_SEC = 120;
const MIN_OVERLAP_FRACTION = 0.4;
/** Residuals this far apart in time count as independent. */
const INDEPENDENT_INTERVAL_SEC = 30;
/** Log-likelihood ratios: about two standard errors, and well beyond chance among all offsets. */
const MIN_DISTINCTION = 4;
const MIN_SIGNIFICANCE = 16;
/** No sensor is exact, so smaller residuals do not tell offsets apart. */
const RESIDUAL_FLOOR = 1e-4;

export interface SearchLimits {
  maxResidual: number;
  /** The delay that the two sensors may have against each other with correct clocks. */
  sensorDelaySec: number;
}

interface Candidate extends Fit {
  offsetSec: number;
}

/** Returns null without a confident match, and 0 if the best offset is within its uncertainty. */
export async function searchOffset(
  measureFit: MeasureFit,
  durationSec: number,
  { maxResidual, sensorDelaySec }: SearchLimits,
  task: TaskContext,
): Promise<number | null> {
  const measureOffsets = async (
    offsetsSec: number[],
    sampleCount: number,
  ): Promise<Candidate[]> => {
    const strideSec = Math.ceil(durationSec / sampleCount);
    const candidates: Candidate[] = [];
    for (const offsetSec of offsetsSec) {
      candidates.push({ offsetSec, ...measureFit(offsetSec, strideSec) });
      await task.yieldIfDue();
    }
    return candidates;
  };
  const coarse = await measureOffsets(
    listOffsets(0, MAX_OFFSET_SEC, COARSE_STEP_SEC),
    COARSE_SAMPLE_COUNT,
  );
  const peaks: Candidate[] = [];
  for (const { offsetSec } of findPeaks(coarse)) {
    const fine = await measureOffsets(
      listOffsets(offsetSec, COARSE_STEP_SEC * 1.5, 1),
      FINE_SAMPLE_COUNT,
    );
    peaks.push(minBy(fine, (candidate) => candidate.residual) as Candidate);
  }

  const [best, ...rivals] = sortBy(peaks, (peak) => -computeSignificance(peak));
  if (!best || best.residual > maxResidual || computeSignificance(best) < MIN_SIGNIFICANCE)
    return null;
  const isAsGoodAsBest = (other: Candidate): boolean =>
    computeSignificance(best) - computeSignificance({ ...other, overlapSec: best.overlapSec }) <
    MIN_DISTINCTION;
  const [unshifted] = await measureOffsets([0], FINE_SAMPLE_COUNT);
  if (Math.abs(best.offsetSec) <= sensorDelaySec || isAsGoodAsBest(unshifted)) return 0;
  // Repeated intervals or laps can match equally well at several offsets.
  const isAmbiguous = rivals.some(
    (rival) => computeSignificance(best) - computeSignificance(rival) < MIN_DISTINCTION,
  );
  return isAmbiguous ? null : best.offsetSec;
}

function listOffsets(centerSec: number, radiusSec: number, stepSec: number): number[] {
  const offsetsSec = range(centerSec - radiusSec, centerSec + radiusSec + 1, stepSec);
  return offsetsSec.filter((offsetSec) => Math.abs(offsetSec) <= MAX_OFFSET_SEC);
}

/** The log-likelihood ratio against unrelated signals; it grows with both fit and overlap. */
function computeSignificance({ residual, overlapSec }: Fit): number {
  return (-Math.log(Math.max(residual, RESIDUAL_FLOOR)) * overlapSec) / INDEPENDENT_INTERVAL_SEC;
}

function findPeaks(candidates: Candidate[]): Candidate[] {
  const maxOverlapSec = maxBy(candidates, (candidate) => candidate.overlapSec)?.overlapSec ?? 0;
  const minOverlapSec = Math.max(MIN_OVERLAP_SEC, MIN_OVERLAP_FRACTION * maxOverlapSec);
  const overlapping = candidates.filter((candidate) => candidate.overlapSec >= minOverlapSec);
  const peaks: Candidate[] = [];
  for (const candidate of sortBy(overlapping, (other) => -computeSignificance(other))) {
    const isSeparate = peaks.every(
      (peak) => Math.abs(peak.offsetSec - candidate.offsetSec) > PEAK_WIDTH_SEC,
    );
    if (isSeparate && peaks.length < CANDIDATE_COUNT) peaks.push(candidate);
  }
  return peaks;
}
