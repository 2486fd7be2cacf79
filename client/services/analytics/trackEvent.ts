import type { Services } from "../services";
import type { AnalyticsEventName } from "./analyticsSink";

/** Drops the event while analytics is off. */
export function trackEvent(services: Services, name: AnalyticsEventName): void {
  if (services.settings.getSnapshot().analyticsEnabled) services.analytics.track(name);
}
