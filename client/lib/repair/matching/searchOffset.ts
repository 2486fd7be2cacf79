import maxBy from "lodash/maxBy";
import range from "lodash/range";
import sortBy from "lodash/sortBy";

import type { TaskContext } from "../../task";
import { MAX_OFFSET_SEC } from "../types";
import type { Fit, FitMeasures, MeasureFit } from "./fit";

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
/** A correlation spends this many observations on its means and scale. */
const FITTED_PARAMETER_COUNT = 3;
/** A difference in significance of about two standard errors. */
const MIN_DISTINCTION = 4;
/** Unrelated recordings rarely reach this at any offset. */
const MIN_SIGNIFICANCE = 15;
/** Less is needed for a match that keeps the clocks, or whose levels agree as well as its changes. */
const MIN_CORROBORATED_SIGNIFICANCE = 8;
const MAX_CORROBORATING_RESIDUAL = 0.15;
/** Large clock errors are rare, so each such span of offset needs one more unit of significance. */
const OFFSET_SEC_PER_SIGNIFICANCE = 300;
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
  { measureRobustFit, measurePreciseFit }: FitMeasures,
  { maxResidual, sensorDelaySec }: SearchLimits,
  task: TaskContext,
): Promise<number | null> {
  const coarseOffsetsSec = listOffsets(0, MAX_OFFSET_SEC, COARSE_STEP_SEC);
  const coarse = await measureOffsets(
    measureRobustFit,
    coarseOffsetsSec,
    COARSE_SAMPLE_COUNT,
    task,
  );
  const peaks: Candidate[] = [];
  for (const peak of findPeaks(coarse))
    peaks.push(await refineOffset(measureRobustFit, peak.offsetSec, task));
  const [best, ...rivals] = sortBy(peaks, (peak) => -computeSignificance(peak));
  if (!best || best.residual > maxResidual) return null;

  const significance = computeSignificance(best);
  const precise = await refineOffset(measurePreciseFit, best.offsetSec, task);
  if (precise.residual > maxResidual) return null;
  // Repeated intervals or laps can match equally well at several offsets.
  const isUnique = rivals.every((rival) => isDistinctlyBetter(best, rival));
  if (Math.abs(precise.offsetSec) <= sensorDelaySec) {
    return significance >= (isUnique ? MIN_CORROBORATED_SIGNIFICANCE : MIN_SIGNIFICANCE) ? 0 : null;
  }
  if (significance < getMinSignificance(precise)) return null;
  if (
    !isBetterThanZeroOffset(best, measureRobustFit) &&
    !isBetterThanZeroOffset(precise, measurePreciseFit)
  )
    return 0;
  return isUnique ? precise.offsetSec : null;
}

function getMinSignificance({ residual, offsetSec }: Candidate): number {
  const isCorroborated = residual <= MAX_CORROBORATING_RESIDUAL;
  const baseSignificance = isCorroborated ? MIN_CORROBORATED_SIGNIFICANCE : MIN_SIGNIFICANCE;
  return baseSignificance + Math.abs(offsetSec) / OFFSET_SEC_PER_SIGNIFICANCE;
}

async function measureOffsets(
  measureFit: MeasureFit,
  offsetsSec: number[],
  sampleCount: number,
  task: TaskContext,
): Promise<Candidate[]> {
  const candidates: Candidate[] = [];
  for (const offsetSec of offsetsSec) {
    candidates.push({ offsetSec, ...measureFit(offsetSec, sampleCount) });
    await task.yieldIfDue();
  }
  return candidates;
}

async function refineOffset(
  measureFit: MeasureFit,
  offsetSec: number,
  task: TaskContext,
): Promise<Candidate> {
  const offsetsSec = listOffsets(offsetSec, COARSE_STEP_SEC, 1);
  const candidates = await measureOffsets(measureFit, offsetsSec, FINE_SAMPLE_COUNT, task);
  return sortBy(candidates, (candidate) => candidate.residual)[0];
}

/** Compares residuals only: a longer overlap is no reason to move a clock. */
function isBetterThanZeroOffset(fit: Fit, measureFit: MeasureFit): boolean {
  const { residual } = measureFit(0, FINE_SAMPLE_COUNT);
  return isDistinctlyBetter(fit, { residual, overlapSec: fit.overlapSec });
}

function isDistinctlyBetter(fit: Fit, other: Fit): boolean {
  return computeSignificance(fit) - computeSignificance(other) >= MIN_DISTINCTION;
}

function listOffsets(centerSec: number, radiusSec: number, stepSec: number): number[] {
  const offsetsSec = range(centerSec - radiusSec, centerSec + radiusSec + 1, stepSec);
  return offsetsSec.filter((offsetSec) => Math.abs(offsetSec) <= MAX_OFFSET_SEC);
}

/** The log-likelihood ratio against unrelated signals; it grows with both fit and overlap. */
function computeSignificance({ residual, overlapSec }: Fit): number {
  const observationCount = overlapSec / INDEPENDENT_INTERVAL_SEC - FITTED_PARAMETER_COUNT;
  return -Math.log(Math.max(residual, RESIDUAL_FLOOR)) * observationCount;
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
