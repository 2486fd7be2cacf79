import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { z } from "zod";
import { create } from "zustand";

import { readStoredObject } from "@/services/readStoredObject";

import { FAKE_BEHAVIORS } from "../health/fakeBehavior";
import { DATASET_NAMES } from "../samples/datasets";

const SCENARIO_KEY = "devScenario";

const STORE_KINDS = ["appleHealth", "healthConnect", "installRequired", "none"] as const;
export type StoreKind = (typeof STORE_KINDS)[number];

/** The field names are also the URL's query parameters. */
const scenarioSchema = z.object({
  data: z.enum(DATASET_NAMES).default("samples"),
  store: z.enum(STORE_KINDS).default("appleHealth"),
  health: z.enum(FAKE_BEHAVIORS).default("normal"),
  control: z.enum(["visible", "hidden"]).default("visible"),
  insets: z.enum(["auto", "phone"]).default("auto"),
  /** The "today" of the installed data. Null makes the next launch erase and install it. */
  installedAtMs: z.number().nullable().default(null),
});
export type Scenario = z.infer<typeof scenarioSchema>;

/** Query parameters that act once, at launch. */
const shortcutsSchema = z.object({
  onboarded: z.literal("1").optional(),
  access: z.literal("granted").optional(),
  units: z.enum(["metric", "imperial"]).optional(),
});
export type LaunchShortcuts = z.infer<typeof shortcutsSchema>;

/** Removes the query from the address, so that a reload keeps the data. */
function consumeUrlQuery(): Record<string, string> {
  if (Platform.OS !== "web") return {};
  const query = Object.fromEntries(new URLSearchParams(location.search));
  history.replaceState(null, "", location.pathname);
  return query;
}

export const useScenario = create<Scenario>(() => scenarioSchema.parse({ control: "hidden" }));

/** Set by the control itself and not persisted, because a phone has no URL to show it again. */
export const useIsControlHidden = create(() => false);

export async function saveScenario(changes: Partial<Scenario>): Promise<void> {
  useScenario.setState(changes);
  await AsyncStorage.setItem(SCENARIO_KEY, JSON.stringify(useScenario.getState()));
}

/** Applies the URL's query to the stored scenario. A `data` parameter starts from the defaults. */
export async function loadScenario(): Promise<Scenario & LaunchShortcuts> {
  const query = consumeUrlQuery();
  const stored = query.data ? {} : await readStoredObject(AsyncStorage, SCENARIO_KEY);
  const scenario = scenarioSchema.parse({ ...stored, ...query });
  await saveScenario(scenario);
  return { ...scenario, ...shortcutsSchema.parse(query) };
}
