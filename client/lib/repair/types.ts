import type { IndexRange, TimeRange } from "../ranges";
import type { ActivityType, Track } from "../track/model";
import type {
  SampleType,
  StoreCapabilities,
  WorkoutDetail,
  WorkoutDraft,
  WorkoutRecording,
} from "../workout/model";

export const REPAIR_MODES = [
  "merge",
  "fillGaps",
  "removeSpikes",
  "replaceRoute",
  "newFromGpx",
] as const;
export type RepairMode = (typeof REPAIR_MODES)[number];

export const METRICS = ["route", "distance", "power", "cadence", "heartRate", "energy"] as const;
export type Metric = (typeof METRICS)[number];

/** In `fillGaps` and `removeSpikes`, "gpx" as the source of distance means the repaired route. */
export type MetricSource = "gpx" | "workout" | "none";
export type MetricSources = Record<Metric, MetricSource>;

/** Why a metric cannot be taken from a source. */
export type SourceBlocker = "fixedByMode" | "missingInFile" | "missingInWorkout" | "fileHasNoTimes";

/** Null for a source that the metric can take. */
export type SourceBlockers = Record<Metric, Record<MetricSource, SourceBlocker | null>>;

export const MAX_OFFSET_SEC = 3600;

export interface RepairOptions {
  mode: RepairMode;
  /** Added to the file's times; at most MAX_OFFSET_SEC in either direction. */
  offsetSec: number;
  /** Added to the file's times as well, to correct local time that was saved as UTC. */
  timeZoneShiftSec: number;
  metricSources: MetricSources;
  shouldRemoveSpikes: boolean;
  /** Widens the workout's bounds to the file's. */
  shouldExtendToFile: boolean;
}

/** An imported file with its edits applied. */
export interface RepairFile {
  track: Track;
  activityType: ActivityType;
}

export interface RepairSources {
  file: RepairFile | null;
  recording: WorkoutRecording | null;
}

export interface RepairInput extends RepairSources {
  repairJobId: string;
  options: RepairOptions;
  capabilities: StoreCapabilities;
}

/** Why nothing can be written. */
export type RepairBlocker =
  | "fileRequired"
  | "workoutRequired"
  | "noOverlap"
  | "fileHasNoTimes"
  | "fileHasNoRoute"
  | "fileIsEmpty"
  | "workoutHasNoRoute"
  | "noGapsToFill"
  | "fileDoesNotCoverGaps"
  | "noSpikesFound";

/** Something that makes the result doubtful or incomplete. */
export type RepairWarning =
  | { code: "lowOverlap"; overlapFraction: number }
  | { code: "activityTypeMismatch"; fileActivityType: ActivityType }
  | { code: "distanceMismatch"; routeDistanceM: number; workoutDistanceM: number }
  | { code: "routeLengthMismatch"; routeDistanceM: number; workoutDistanceM: number }
  | { code: "unfilledGaps"; count: number }
  /** Runs of points are left out because their times are missing or repeat earlier ones. */
  | { code: "untimedRoute"; distanceM: number }
  /** The distance is the file's, and the watch measured this much while the file recorded none. */
  | { code: "uncoveredDistance"; distanceM: number }
  | { code: "unsupportedData"; items: (SampleType | WorkoutDetail)[] };

/** Something that the repair did, for information. */
export type RepairNote =
  | { code: "clippedPoints"; count: number }
  | { code: "pausedPoints"; count: number }
  /** Points of a timed recording that have no time, or the time of another point. */
  | { code: "untimedPoints"; count: number }
  | { code: "removedSpikes"; count: number }
  | { code: "filledGaps"; count: number }
  | { code: "estimatedTimes" }
  | { code: "reducedRoute"; pointCount: number };

export interface WorkoutSummary extends TimeRange {
  /** Without pauses. */
  durationSec: number;
  distanceM: number | null;
  energyKcal: number | null;
  elevationGainM: number | null;
  routePointCount: number;
  sampleCounts: Partial<Record<SampleType, number>>;
}

export interface RepairTimelines {
  /** After the offset and the time zone shift. */
  file: TimeRange | null;
  workout: TimeRange | null;
  /** Overlap as a fraction of the workout's elapsed time. */
  overlapFraction: number | null;
}

export interface BlockedRepair {
  status: "blocked";
  blocker: RepairBlocker;
  timelines: RepairTimelines;
}

export interface ReadyRepair {
  status: "ready";
  draft: WorkoutDraft;
  timelines: RepairTimelines;
  before: WorkoutSummary | null;
  after: WorkoutSummary;
  /** The parts of `draft.route` that `fillGaps` took from the file. */
  filledRanges: IndexRange[];
  warnings: RepairWarning[];
  notes: RepairNote[];
}

export type RepairPlan = BlockedRepair | ReadyRepair;

export interface ModeAssessment {
  /** Null if the mode is possible. Overlap is not checked, because the offset changes it. */
  blocker: RepairBlocker | null;
  /** The mode's defaults, adapted to what the file and the workout contain. */
  defaultMetricSources: MetricSources;
  sourceBlockers: SourceBlockers;
}

export interface SourceAssessment {
  recommendedMode: RepairMode;
  modes: Record<RepairMode, ModeAssessment>;
  /** Before any offset. Null without a file or for a file without times. */
  fileRange: TimeRange | null;
}

export type AlignmentEvidence =
  "position" | "heartRate" | "power" | "cadence" | "speed" | "powerAgainstHeartRate" | "overlap";

export interface Alignment {
  offsetSec: number;
  evidence: AlignmentEvidence;
}

/** Evenly spaced values, NaN where there is no reading. */
export interface OverlaySeries {
  metric: "heartRate" | "power" | "cadence" | "speed";
  /** The time of the first value. */
  startMs: number;
  stepMs: number;
  values: number[];
}

/** The file's times include the time zone shift; the offset is still to be added. */
export interface AlignmentOverlay {
  file: OverlaySeries;
  workout: OverlaySeries;
}

export type RepairJobState = "draft" | "previewed" | "writing" | "written" | "failed";
