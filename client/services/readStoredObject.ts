import attempt from "lodash/attempt";
import isPlainObject from "lodash/isPlainObject";
import type { KeyValueStore } from "./platform";

/** Returns an empty object if the value of `key` is missing or is not a JSON object. */
export async function readStoredObject(
  keyValueStore: KeyValueStore,
  key: string,
): Promise<Record<string, unknown>> {
  const value: unknown = attempt(JSON.parse, await keyValueStore.getItem(key));
  return isPlainObject(value) ? (value as Record<string, unknown>) : {};
}
