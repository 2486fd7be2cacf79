import { openSettingsStore, SETTINGS_KEY } from "@/services/settings/settingsStore";
import { createMemoryKeyValueStore } from "@dev/memoryKeyValueStore";

const DEFAULTS = { units: "imperial", installId: "first" } as const;

async function openWithStoredText(text: string) {
  const keyValueStore = createMemoryKeyValueStore();
  await keyValueStore.setItem(SETTINGS_KEY, text);
  return openSettingsStore(keyValueStore, DEFAULTS);
}

test.each(["{}", "{broken", "null", "[1]"])("starts with the defaults from %s", async (text) => {
  expect((await openWithStoredText(text)).getSnapshot()).toEqual({
    ...DEFAULTS,
    defaultActivity: "run",
    appearance: "system",
    analyticsEnabled: true,
    onboardingDone: false,
  });
});

test("resets only the invalid field", async () => {
  const store = await openWithStoredText('{"units":"furlongs","analyticsEnabled":false}');
  expect(store.getSnapshot()).toMatchObject({ units: "imperial", analyticsEnabled: false });
});

test("keeps installId across launches", async () => {
  const keyValueStore = createMemoryKeyValueStore();
  await openSettingsStore(keyValueStore, DEFAULTS);
  const store = await openSettingsStore(keyValueStore, { ...DEFAULTS, installId: "second" });
  expect(store.getSnapshot().installId).toBe("first");
});

test("persists concurrent changes to different fields", async () => {
  const keyValueStore = createMemoryKeyValueStore();
  const store = await openSettingsStore(keyValueStore, DEFAULTS);
  await Promise.all([store.save({ units: "metric" }), store.save({ appearance: "dark" })]);
  const settings = (await openSettingsStore(keyValueStore, DEFAULTS)).getSnapshot();
  expect(settings).toMatchObject({ units: "metric", appearance: "dark" });
});

test("notifies a subscriber after a change", async () => {
  const store = await openWithStoredText("{}");
  const appearances: string[] = [];
  store.subscribe(() => appearances.push(store.getSnapshot().appearance));
  await store.save({ appearance: "light" });
  expect(appearances).toEqual(["light"]);
});

test("changes nothing if the write fails", async () => {
  const keyValueStore = createMemoryKeyValueStore();
  const store = await openSettingsStore(keyValueStore, DEFAULTS);
  keyValueStore.setItem = () => Promise.reject(new Error("database or disk is full"));
  await expect(store.save({ units: "metric" })).rejects.toMatchObject({ code: "storageFull" });
  expect(store.getSnapshot().units).toBe("imperial");
});
