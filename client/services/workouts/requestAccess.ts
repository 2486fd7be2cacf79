import { trackEvent } from "../analytics/trackEvent";
import { deleteNegativeRouteSummaries } from "../database/workoutRefTable";
import type { Services } from "../services";

/** Shows the read prompt. Routes that were unreadable before are read again. */
export async function requestReadAccess(services: Services): Promise<void> {
  trackEvent(services, "healthAccessRequested");
  await services.healthStore.requestRead();
  await deleteNegativeRouteSummaries(services.database);
}

/** Shows the consent prompt, whose answer can cover other routes too. Rejects on a denial. */
export async function requestRouteConsent(services: Services, uuid: string): Promise<void> {
  await services.healthStore.requestRouteConsent(uuid);
  await deleteNegativeRouteSummaries(services.database);
}
