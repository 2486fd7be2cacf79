import { test } from "./fixtures";

test("settings and miles", async ({ app }) => {
  await app.launch();
  await app.openTab("Settings");
  await app.captureScrolling("80-settings");
  await app.pressButton(/Privacy/);
  await app.captureScrolling("81-privacy");
  await app.pressButton("Back");
  await app.selectOption("Miles");
  await app.openTab("Files");
  await app.capture("82-miles-files");
  await app.pressButton(/^Harbour loop/);
  await app.capture("82-miles-file");
  await app.pressButton("Use in repair", "Preview");
  await app.captureScrolling("82-miles-preview");
  await app.pressButton("Back", "Back", "Back");
  await app.openTab("Settings");
  await app.pressButton(/Delete all local data/);
  await app.capture("83-settings-delete");
  await app.pressButton("Delete everything");
  await app.waitForText("All local data deleted");
  await app.capture("84-settings-deleted");
});
