import type { IndexRange, TimeRange } from "../ranges";

/** A value is null where the track has no data for it; none is NaN or infinite. */
export interface TrackStatistics {
  /** Records with a position. */
  pointCount: number;
  /** Summed within segments. The recorded distance for a track without positions. */
  distanceM: number;
  /** Minimum and maximum timestamp. */
  timeRange: TimeRange | null;
  movingTimeSec: number | null;
  elevationGainM: number | null;
  averageHeartRate: number | null;
  averagePowerW: number | null;
  /** Steps per minute on foot, revolutions per minute otherwise. */
  averageCadence: number | null;
  heartRateCount: number;
  cadenceCount: number;
  powerCount: number;
}

export interface Segment extends IndexRange {
  index: number;
  timeRange: TimeRange | null;
  pointCount: number;
  distanceM: number;
}

export type GapKind = "timeGap" | "jump" | "noTime" | "segmentBreak";
export type TimeGapCause = "stop" | "sparseRecording" | "signalLoss";

export interface Gap {
  kind: GapKind;
  /** Set for `timeGap` and `segmentBreak`. */
  cause: TimeGapCause | null;
  /** The records on either side of the gap; for `noTime`, the first and last untimed record. */
  fromIndex: number;
  toIndex: number;
  seconds: number | null;
  meters: number | null;
}

/** Consecutive displaced points. */
export interface Spike extends IndexRange {
  addedDistanceM: number;
}

export type ProblemKind =
  | "spike"
  | "signalLoss"
  | "jump"
  | "missingTimes"
  | "backwardsTime"
  | "overlappingSegments"
  | "missingStart"
  | "missingEnd";

/** A defect to show to the athlete. The index range is the part of the route to highlight. */
export interface Problem extends IndexRange {
  kind: ProblemKind;
  /** Seconds from the start of the recording. */
  elapsedSec: number | null;
  seconds: number | null;
  /** Distance added by a spike or jump, or spanned by a signal loss. */
  meters: number | null;
  /** Occurrences that this entry stands for, such as the number of backwards timestamps. */
  count: number;
  /** For `overlappingSegments`, the segment whose exclusion resolves the overlap. */
  segmentIndex: number | null;
}

export interface TrackAnalysis {
  statistics: TrackStatistics;
  segments: Segment[];
  /** In document order. */
  gaps: Gap[];
  spikes: Spike[];
  /** Worst first. Empty for an intact recording. */
  problems: Problem[];
}

/** Reversible edits, stored beside the unchanged track. Indexes refer to that track. */
export interface TrackEdits {
  /** The records to keep. */
  trim: IndexRange | null;
  excludedSegmentIndexes: number[];
  /** Records whose position is discarded; their time and sensor values stay. */
  removedSpikes: IndexRange[];
}

export const NO_EDITS: TrackEdits = { trim: null, excludedSegmentIndexes: [], removedSpikes: [] };

/** The bounds of a workout and its ascending, disjoint pauses. */
export interface WorkoutTimes extends TimeRange {
  pauses: TimeRange[];
}
