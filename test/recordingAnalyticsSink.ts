import type { AnalyticsEventName, AnalyticsSink } from "@/services/analytics/analyticsSink";

export interface RecordingAnalyticsSink extends AnalyticsSink {
  /** The events tracked since the last `clear`, oldest first. */
  readonly eventNames: AnalyticsEventName[];
}

export function createRecordingAnalyticsSink(): RecordingAnalyticsSink {
  const eventNames: AnalyticsEventName[] = [];
  return {
    eventNames,
    track: (name) => void eventNames.push(name),
    flush: () => Promise.resolve(),
    clear: async () => void eventNames.splice(0),
  };
}
