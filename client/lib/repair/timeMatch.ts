import sortBy from "lodash/sortBy";

import type { TimeRange } from "../ranges";
import { getContainedFraction } from "./overlap";

const MIN_MATCH_FRACTION = 0.5;

export interface TimeMatch<Candidate> {
  candidate: Candidate;
  /** Whether the candidate plausibly records the same activity. */
  isMatch: boolean;
}

export function isTimeMatch(first: TimeRange, second: TimeRange): boolean {
  return getContainedFraction(first, second) >= MIN_MATCH_FRACTION;
}

/** Returns the distance between the starts plus the distance between the ends. */
export function getMismatchMs(first: TimeRange, second: TimeRange): number {
  return Math.abs(first.startMs - second.startMs) + Math.abs(first.endMs - second.endMs);
}

/** Puts matches first, then the nearest in time. Candidates without times keep their order, last. */
export function rankByTimeMatch<Candidate>(
  range: TimeRange | null,
  candidates: readonly Candidate[],
  getRange: (candidate: Candidate) => TimeRange | null,
): TimeMatch<Candidate>[] {
  const scored = candidates.map((candidate) => {
    const candidateRange = getRange(candidate);
    if (!range || !candidateRange) return { candidate, isMatch: false, mismatchMs: Infinity };
    const isMatch = isTimeMatch(range, candidateRange);
    return { candidate, isMatch, mismatchMs: getMismatchMs(range, candidateRange) };
  });
  return sortBy(scored, [({ isMatch }) => !isMatch, ({ mismatchMs }) => mismatchMs]).map(
    ({ candidate, isMatch }) => ({ candidate, isMatch }),
  );
}
