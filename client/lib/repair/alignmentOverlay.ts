import range from "lodash/range";
import sortBy from "lodash/sortBy";

import type { TimeRange } from "../ranges";
import type { TaskContext } from "../task";
import { createAlignmentPair, readSignals } from "./matching/evidence";
import { EVIDENCE_KINDS } from "./matching/evidenceKinds";
import { smoothSignal } from "./matching/filters";
import type { AlignmentEvidence, AlignmentOverlay, OverlaySeries, RepairSources } from "./types";

const MAX_OVERLAY_VALUE_COUNT = 600;

/**
 * Returns the series behind `evidence`, or else the best pair that the sources have; null if they
 * have none. The result does not depend on the offset, so a drag only has to move the file's series.
 */
export async function buildAlignmentOverlay(
  sources: RepairSources,
  timeZoneShiftSec: number,
  evidence: AlignmentEvidence | null,
  task: TaskContext,
): Promise<AlignmentOverlay | null> {
  const pair = await createAlignmentPair(sources, timeZoneShiftSec, task);
  if (!pair) return null;
  // An indoor platform's positions are virtual, so speed stands for position only on request.
  const kinds = EVIDENCE_KINDS.filter(
    (kind) => kind.evidence !== "position" || evidence === "position",
  );
  for (const kind of sortBy(kinds, (other) => other.evidence !== evidence)) {
    const signals = await readSignals(pair, kind, task);
    if (!signals) continue;
    const file = await downsampleSignal(signals.file, pair.fileWindow, pair.fileRange, task);
    const workout = await downsampleSignal(
      signals.workout,
      pair.workoutWindow,
      pair.workoutWindow,
      task,
    );
    return {
      file: { metric: kind.fileMetric, ...file },
      workout: { metric: kind.workoutMetric, ...workout },
    };
  }
  return null;
}

/** `signal` covers `window`; the result covers the part of it that is within `recordedRange`. */
async function downsampleSignal(
  signal: Float64Array,
  window: TimeRange,
  recordedRange: TimeRange,
  task: TaskContext,
): Promise<Omit<OverlaySeries, "metric">> {
  const startSec = Math.max(0, Math.ceil((recordedRange.startMs - window.startMs) / 1000));
  const endSec = Math.min(
    signal.length,
    Math.floor((recordedRange.endMs - window.startMs) / 1000) + 1,
  );
  const stepSec = Math.max(1, Math.ceil((endSec - startSec) / MAX_OVERLAY_VALUE_COUNT));
  const means = await smoothSignal(signal, Math.floor(stepSec / 2), task);
  return {
    startMs: window.startMs + startSec * 1000,
    stepMs: stepSec * 1000,
    values: range(startSec, endSec, stepSec).map((second) => means[second]),
  };
}
