import type { KeyValueStore } from "../platform";
import type { HealthStore } from "./healthStore";

/** Metro picks the .ios or .android file, so each bundle holds only its own native library. */
export function createDeviceHealthStore(keyValueStore: KeyValueStore): Promise<HealthStore>;
