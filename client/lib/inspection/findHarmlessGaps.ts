import type { Gap, TrackAnalysis } from "../track/types";

/** The stops, pauses, sparse stretches and segment breaks: gaps that no problem reports. */
export function findHarmlessGaps({ gaps, problems }: TrackAnalysis): Gap[] {
  const problemIndexes = new Set(problems.map((problem) => problem.startIndex));
  return gaps.filter(
    (gap) =>
      gap.kind === "segmentBreak" || (gap.kind === "timeGap" && !problemIndexes.has(gap.fromIndex)),
  );
}
