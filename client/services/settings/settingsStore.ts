import pLimit from "p-limit";
import { z } from "zod";
import { ACTIVITY_TYPES, type ActivityType } from "@/lib/track/model";
import { UNIT_SYSTEMS, type UnitSystem } from "@/lib/units";
import { mapStorageErrors } from "../database/storageError";
import type { KeyValueStore } from "../platform";
import { readStoredObject } from "../readStoredObject";

export const SETTINGS_KEY = "settings";

export const APPEARANCES = ["system", "dark", "light"] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  units: UnitSystem;
  defaultActivity: ActivityType;
  appearance: Appearance;
  analyticsEnabled: boolean;
  installId: string;
  onboardingDone: boolean;
}

/** `getSnapshot` and `subscribe` fit React's `useSyncExternalStore`. */
export interface SettingsStore {
  getSnapshot(): Settings;
  subscribe(listener: () => void): () => void;
  /** Persists first, so a failed write changes nothing. Screens call `updateSettings` instead. */
  save(changes: Partial<Settings>): Promise<void>;
}

/** A missing or invalid field takes its default and leaves the other fields alone. */
function parseSettings(stored: object, units: UnitSystem, installId: string): Settings {
  return z
    .object({
      units: z.enum(UNIT_SYSTEMS).catch(units),
      defaultActivity: z.enum(ACTIVITY_TYPES).catch("run"),
      appearance: z.enum(APPEARANCES).catch("system"),
      analyticsEnabled: z.boolean().catch(true),
      installId: z.string().min(1).catch(installId),
      onboardingDone: z.boolean().catch(false),
    })
    .parse(stored);
}

export async function openSettingsStore(
  keyValueStore: KeyValueStore,
  defaults: Pick<Settings, "units" | "installId">,
): Promise<SettingsStore> {
  const stored = await mapStorageErrors(() => readStoredObject(keyValueStore, SETTINGS_KEY));
  let settings = parseSettings(stored, defaults.units, defaults.installId);
  const listeners = new Set<() => void>();
  const queue = pLimit(1);

  async function saveChanges(changes: Partial<Settings>): Promise<void> {
    const nextSettings = { ...settings, ...changes };
    await mapStorageErrors(() => keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(nextSettings)));
    settings = nextSettings;
    listeners.forEach((listener) => listener());
  }

  if (stored.installId !== settings.installId) await saveChanges({});
  return {
    getSnapshot: () => settings,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    save: (changes) => queue(saveChanges, changes),
  };
}
