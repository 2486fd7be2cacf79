import { trackEvent } from "../analytics/trackEvent";
import type { Services } from "../services";
import type { Settings } from "./settingsStore";

export type SettingsChanges = Partial<Omit<Settings, "installId">>;

export async function updateSettings(services: Services, changes: SettingsChanges): Promise<void> {
  await services.settings.save(changes);
  if (changes.analyticsEnabled === false) await services.analytics.clear();
  if (changes.onboardingDone) trackEvent(services, "onboardingCompleted");
}
