import { CodedError } from "@/lib/errors";
import type { TimeRange } from "@/lib/ranges";
import type { TaskContext } from "@/lib/task";
import type { Track } from "@/lib/track/model";
import type {
  SampleSeries,
  SampleType,
  StoreCapabilities,
  Workout,
  WorkoutAttributes,
  WorkoutDraft,
} from "@/lib/workout/model";

export type HealthStoreName = "appleHealth" | "healthConnect";

export type HealthAvailability = "available" | "installRequired" | "unavailable";

export interface HealthAccess {
  availability: HealthAvailability;
  /** "requested": the prompt was answered, and the store does not report the answer. */
  read: "notRequested" | "requested" | "granted" | "denied";
  write: "notRequested" | "granted" | "partial" | "denied";
  /** Health Connect hides what is more than 30 days older than the first grant. Absent: false. */
  isHistoryLimited?: boolean;
}

export type WritePermission = "workout" | "route" | "elevationGain" | SampleType;

export interface WorkoutPage {
  /** Newest first. `energyKcal` and `elevationGainM` can be null here and set in `getWorkout`. */
  workouts: Workout[];
  /** Null on the last page. */
  nextPageToken: string | null;
}

export type RouteResult =
  | { status: "available"; track: Track }
  | { status: "none" }
  /** Health Connect has a route from another app and needs `requestRouteConsent` to release it. */
  | { status: "consentRequired" };

export type HealthErrorCode =
  | "healthUnavailable"
  /** `details.missingPermissions`, if present, lists the SampleType values that were refused. */
  | "readDenied"
  /** `details.missingPermissions` lists WritePermission values. */
  | "writeDenied"
  | "routeConsentDenied"
  | "deviceLocked"
  | "rateLimited"
  | "workoutNotFound"
  | "invalidDraft"
  | "storeFailure";

export class HealthError extends CodedError<HealthErrorCode> {}

/** The system health store. Methods reject with HealthError or CancellationError. */
export interface HealthStore {
  readonly name: HealthStoreName;

  /** Never shows a prompt. */
  getAccess(): Promise<HealthAccess>;
  requestRead(): Promise<void>;
  /** Shows the prompt if needed. Returns the permissions that `draft` needs and still lacks. */
  requestWrite(draft: WorkoutDraft): Promise<WritePermission[]>;
  /** `workout` is the original, or the ActivityType alone for a workout from a file. */
  getCapabilities(
    workout: Pick<WorkoutAttributes, "activityType"> & Partial<WorkoutAttributes>,
  ): StoreCapabilities;

  /** Lists the workouts that start in [fromMs, toMs). `pageToken` is null for the first page. */
  listWorkouts(fromMs: number, toMs: number, pageToken: string | null): Promise<WorkoutPage>;
  /** Returns null if the store has no such workout. */
  getWorkout(uuid: string): Promise<Workout | null>;
  /** Joins every route of the workout in time order. Never shows a prompt. */
  getRoute(uuid: string, task: TaskContext): Promise<RouteResult>;
  /** Shows the store's consent prompt; after consent, `getRoute` returns the route. */
  requestRouteConsent(uuid: string): Promise<void>;
  /** Returns the workout's own samples only, or null if it has none of `type`. */
  getSamples(uuid: string, type: SampleType, task: TaskContext): Promise<SampleSeries | null>;

  /**
   * Replaces whatever is tagged with `draft.repairJobId` by the draft and returns the workout's
   * uuid. Rolls back on failure or cancellation, unless the original was deleted during the write.
   */
  saveWorkout(draft: WorkoutDraft, task: TaskContext): Promise<string>;
  /**
   * Deletes the workout, route and samples tagged with `repairJobId`. Idempotent. Health Connect
   * needs `writtenRange` to find the samples of a workout that the user has deleted.
   */
  deleteRepair(repairJobId: string, writtenRange?: TimeRange): Promise<void>;

  openHealthApp(): Promise<void>;
  /** Opens the screen that changes this app's access, or the store's install page. */
  openAccessSettings(): Promise<void>;
}
