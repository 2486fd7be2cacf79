import { reloadAppAsync } from "expo";
import { Platform } from "react-native";

import { readActivityFile } from "@/lib/formats/readActivityFile";
import type { Workout, WorkoutRecording } from "@/lib/workout/model";
import type { FileSource } from "@/services/files/fileAccess";

import { blockingTask } from "../blockingTask";
import type { FakeHealthStore } from "../fakeHealthStore";
import type { FakeBehavior } from "../health/fakeBehavior";
import type { DatasetName } from "../samples/datasets";
import { toFileSource, type SampleFile } from "../samples/sampleFile";
import { createWatchRecording } from "../watchRecording";
import type { DevFileAccess } from "./devFileAccess";
import { saveScenario, useIsControlHidden, type Scenario, type StoreKind } from "./scenario";

interface StandIns {
  healthStore: FakeHealthStore;
  fileAccess: DevFileAccess;
}

let standIns: StandIns | null = null;

function getStandIns(): StandIns {
  if (!standIns)
    throw new Error("connectDevActions has not been called: the app is still loading.");
  return standIns;
}

/** The app rereads the health store when it returns to the foreground. */
function simulateForeground(): void {
  if (Platform.OS !== "web") return;
  // Only a change counts, so an own property shadows the browser's value for one event.
  Object.defineProperty(document, "visibilityState", { value: "hidden", configurable: true });
  document.dispatchEvent(new Event("visibilitychange"));
  Reflect.deleteProperty(document, "visibilityState");
  document.dispatchEvent(new Event("visibilitychange"));
}

async function relaunchApp(changes: Partial<Scenario>): Promise<void> {
  await saveScenario(changes);
  await reloadAppAsync();
}

/** Opens the picker unless `file` is given. */
async function getSources(file?: SampleFile): Promise<FileSource[]> {
  return file ? [toFileSource(file)] : getStandIns().fileAccess.pickFiles();
}

/** What the dev control does. In a browser it is also `window.routemendDev`, for Playwright. */
export const devActions = {
  installDataset: (data: DatasetName): Promise<void> => relaunchApp({ data, installedAtMs: null }),

  switchStore: (store: StoreKind): Promise<void> => relaunchApp({ store }),

  async setBehavior(health: FakeBehavior): Promise<void> {
    getStandIns().healthStore.setBehavior(health);
    await saveScenario({ health });
    simulateForeground();
  },

  async grantAccess(): Promise<void> {
    await getStandIns().healthStore.setPermissions({ read: "granted", write: "granted" });
    await devActions.setBehavior("normal");
  },

  async addWatchWorkout(hasRoute: boolean, file?: SampleFile): Promise<void> {
    for (const source of await getSources(file)) {
      const bytes = await source.readBytes().finally(() => source.release());
      const parsedFile = await readActivityFile(bytes, blockingTask);
      const uuid = `picked-${Date.now()}-${source.name}`;
      const recording = await createWatchRecording(parsedFile, { hasRoute, uuid });
      await getStandIns().healthStore.addRecording(recording);
    }
    simulateForeground();
  },

  /** Deletes each workout that has a replacement, as Result tells the user to. */
  async removeOriginals(): Promise<void> {
    const { healthStore } = getStandIns();
    for (const { originalUuid } of healthStore.getStoredWorkouts()) {
      if (originalUuid) await healthStore.removeWorkout(originalUuid);
    }
    simulateForeground();
  },

  /** Simulates "Open in Routemend". */
  async openFile(file?: SampleFile): Promise<void> {
    for (const source of await getSources(file)) getStandIns().fileAccess.openFile(source);
  },

  /** Lasts until the next launch. */
  hideControl: async (): Promise<void> => useIsControlHidden.setState(true),

  getStoredWorkouts: (): Workout[] => getStandIns().healthStore.getStoredWorkouts(),

  getStoredRecording: (uuid: string): Promise<WorkoutRecording | null> =>
    getStandIns().healthStore.getStoredRecording(uuid),
};

declare global {
  interface Window {
    routemendDev: typeof devActions;
  }
}

export function connectDevActions(connectedStandIns: StandIns): void {
  standIns = connectedStandIns;
  if (Platform.OS === "web") window.routemendDev = devActions;
}
