export type AnalyticsEventName =
  | "appOpened"
  | "onboardingCompleted"
  | "healthAccessRequested"
  | "fileImported"
  | "importFailed"
  | "fileEdited"
  | "fileDeleted"
  | "fileExported"
  | "workoutExported"
  | "periodExported"
  | "repairCreated"
  | "repairPreviewed"
  | "repairWritten"
  | "repairFailed"
  | "repairCancelled"
  | "repairUndone";

/** An event is its name and nothing else, so no health, file or route content can enter. */
export interface AnalyticsSink {
  /** Never throws and never delays the caller. */
  track(name: AnalyticsEventName): void;
  /** Resolves when every earlier event is stored. */
  flush(): Promise<void>;
  /** Deletes every earlier event. */
  clear(): Promise<void>;
}
