import { SAMPLE_TYPES } from "@/lib/workout/model";
import type { SqlDatabase } from "@/services/database/sqlDatabase";
import { getDataRecordType } from "@/services/health/healthConnect/recordTypes";
import { MAX_ROUTE_POINT_COUNT } from "@/services/health/healthConnect/route";

import type { FakeHealthStore, FakeHealthStoreOptions } from "../fakeHealthStore";
import type { PromptKind } from "../health/fakePermissions";
import { openPersistentStore } from "../health/persistentStore";
import { DATASETS } from "../samples/datasets";
import { devActions } from "./devActions";
import type { Scenario, StoreKind } from "./scenario";
import { showSystemDialog } from "./systemDialog";

const STORE_OPTIONS: Record<StoreKind, FakeHealthStoreOptions> = {
  appleHealth: { name: "appleHealth" },
  healthConnect: {
    name: "healthConnect",
    requiresRouteConsent: true,
    capabilities: {
      maxRoutePointCount: MAX_ROUTE_POINT_COUNT,
      sampleTypes: SAMPLE_TYPES.filter((type) => getDataRecordType("run", type)),
    },
  },
  installRequired: { name: "healthConnect", availability: "installRequired" },
  none: { name: "appleHealth", availability: "unavailable" },
};

const PROMPT_MESSAGES: Record<PromptKind, string> = {
  read: "“Routemend” would like to read your workouts, routes and heart rate.",
  write: "“Routemend” would like to save workouts, with their routes and samples.",
  routeConsent: "Share this workout’s route with “Routemend”?",
};

/** What the user can do on each system screen that the app opens. */
const SYSTEM_SCREENS = {
  healthApp: {
    title: "Health app",
    message: "Delete every workout that Routemend has written a replacement for?",
    confirmLabel: "Delete Originals",
    confirm: () => devActions.removeOriginals(),
  },
  accessSettings: {
    title: "System settings",
    message: "Let Routemend read and save all health data?",
    confirmLabel: "Turn On All",
    confirm: () => devActions.grantAccess(),
  },
  installPage: {
    title: "App store",
    message: "Install Health Connect?",
    confirmLabel: "Install",
    confirm: () => devActions.switchStore("healthConnect"),
  },
};

function showPrompt(kind: PromptKind): Promise<boolean> {
  return showSystemDialog({
    title: "Health Access",
    message: PROMPT_MESSAGES[kind],
    cancelLabel: "Don't Allow",
    confirmLabel: "Allow",
  });
}

async function visitSystemScreen(name: keyof typeof SYSTEM_SCREENS): Promise<void> {
  const { confirm, ...dialog } = SYSTEM_SCREENS[name];
  if (await showSystemDialog({ ...dialog, cancelLabel: "Go Back" })) await confirm();
}

export async function openDevHealthStore(
  database: SqlDatabase,
  scenario: Scenario,
  todayMs: number,
): Promise<FakeHealthStore> {
  const recordings = await DATASETS[scenario.data].createWorkouts(todayMs);
  const store = await openPersistentStore(database, recordings, {
    ...STORE_OPTIONS[scenario.store],
    showPrompt,
    // As on a phone, the call resolves when the screen opens, not when the user returns.
    openSystemScreen: async (name) =>
      void visitSystemScreen(scenario.store === "installRequired" ? "installPage" : name),
  });
  store.setBehavior(scenario.health);
  return store;
}
