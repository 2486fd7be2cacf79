import type { TaskContext } from "../task";
import { createAlignmentPair, createFitMeasures } from "./matching/evidence";
import { EVIDENCE_KINDS } from "./matching/evidenceKinds";
import { searchOffset } from "./matching/searchOffset";
import { findBestOverlapOffset } from "./overlap";
import type { Alignment, RepairSources } from "./types";

/**
 * Returns the offset from the first evidence that matches confidently, or else the best overlap.
 * The offset is 0 if a source is missing or the file has no times.
 */
export async function findAlignment(
  sources: RepairSources,
  timeZoneShiftSec: number,
  task: TaskContext,
): Promise<Alignment> {
  const pair = await createAlignmentPair(sources, timeZoneShiftSec, task);
  if (!pair) return { offsetSec: 0, evidence: "overlap" };
  for (const kind of EVIDENCE_KINDS) {
    const measures = await createFitMeasures(pair, kind, task);
    const offsetSec = measures && (await searchOffset(measures, kind, task));
    if (offsetSec !== null) return { offsetSec, evidence: kind.evidence };
  }
  return {
    offsetSec: findBestOverlapOffset(pair.fileRange, pair.recording.workout),
    evidence: "overlap",
  };
}
