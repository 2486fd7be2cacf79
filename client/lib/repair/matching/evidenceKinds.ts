import type { AlignmentEvidence } from "../types";
import type { SearchLimits } from "./searchOffset";
import type { SignalMetric } from "./signals";

export interface EvidenceKind extends SearchLimits {
  evidence: AlignmentEvidence;
  /** What is correlated and drawn. Positions are drawn as speed. */
  fileMetric: SignalMetric;
  workoutMetric: SignalMetric;
}

function defineSharedSeries(metric: SignalMetric, limits: SearchLimits): EvidenceKind {
  return { evidence: metric, fileMetric: metric, workoutMetric: metric, ...limits };
}

/** Most precise first. */
export const EVIDENCE_KINDS: EvidenceKind[] = [
  {
    evidence: "position",
    fileMetric: "speed",
    workoutMetric: "speed",
    maxResidual: 0.15,
    sensorDelaySec: 2,
  },
  defineSharedSeries("power", { maxResidual: 0.7, sensorDelaySec: 2 }),
  // One sensor that both devices received.
  defineSharedSeries("heartRate", { maxResidual: 0.65, sensorDelaySec: 2 }),
  defineSharedSeries("cadence", { maxResidual: 0.7, sensorDelaySec: 5 }),
  defineSharedSeries("speed", { maxResidual: 0.7, sensorDelaySec: 5 }),
  // Two sensors: an optical one lags a chest strap, and agrees with it only roughly.
  defineSharedSeries("heartRate", { maxResidual: 0.85, sensorDelaySec: 30 }),
  {
    evidence: "powerAgainstHeartRate",
    fileMetric: "power",
    workoutMetric: "heartRate",
    maxResidual: 0.85,
    sensorDelaySec: 20,
  },
];
