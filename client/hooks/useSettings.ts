import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { useServices } from "@/context/ServicesContext";
import type { Settings } from "@/services/settings/settingsStore";
import { updateSettings, type SettingsChanges } from "@/services/settings/updateSettings";

export function useSettings(): Settings {
  const { settings } = useServices();
  return useSyncExternalStore(settings.subscribe, settings.getSnapshot);
}

export function useUpdateSettings(): UseMutationResult<void, Error, SettingsChanges> {
  const services = useServices();
  return useMutation({ mutationFn: (changes) => updateSettings(services, changes) });
}
