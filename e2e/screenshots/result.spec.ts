import { WORKOUT_ROWS } from "../support/sampleRows";
import { test } from "./fixtures";

test("written merge", async ({ app }) => {
  await app.launch();
  await app.pressButton(/^Hill repeats/, "Use in repair", "Auto-align");
  await app.waitForText(/^Matched/);
  await app.pressButton("Preview");
  await app.captureScrolling("60-preview-merge");
  await app.setStoreBehavior("delay");
  await app.pressButton("Write to Health");
  await app.capturePending("61-writing");
  await app.setStoreBehavior("normal");
  await app.waitForText("Remove the original");
  await app.captureScrolling("62-result-written");
  await app.pressButton("Undo this repair");
  await app.capture("63-result-undo");
  await app.pressButton("Cancel", "Back");
  await app.openTab("Workouts");
  await app.capture("64-workouts-repaired");
  await app.pressButton(/Replaced$/);
  await app.capture("64-workout-replaced");
  await app.pressButton("Back");
  await app.openTab("Repair");
  await app.capture("65-repairs-history");
  await app.pressButton(/Written$/, "Open Health", "Delete Originals");
  await app.waitForText("All done");
  await app.captureScrolling("66-result-original-removed");
  await app.pressButton("Undo this repair");
  await app.capture("67-result-only-copy");
});

test("failed writes", async ({ app }) => {
  await app.launch({ data: "fresh", health: "denyWrite" });
  await app.openTab("Workouts");
  await app.pressButton(WORKOUT_ROWS.spikedRun, "Repair with GPX", "Preview", "Write to Health");
  await app.waitForText("Not saved");
  await app.captureScrolling("68-result-write-denied");
  await app.setStoreBehavior("denyPartial");
  await app.pressButton("Retry");
  await app.waitForText(/Turn on: route, heart rate/);
  await app.capture("68-result-partly-denied");
  await app.setStoreBehavior("throwOnWrite");
  await app.pressButton("Retry");
  await app.waitForText(/didn’t respond as expected/);
  await app.capture("69-result-store-failure");
  await app.pressButton("Back");
  await app.openTab("Repair");
  await app.capture("69-repairs-failed");
});

test("replacement that leaves data out", async ({ app }) => {
  await app.launch();
  await app.pressButton(/^Hill repeats/, "Use in repair");
  await app.selectOption(/^New workout/);
  await app.pressButton("Preview");
  await app.waitForText("This may count twice");
  await app.capture("60-preview-overlapping-workout");
  await app.pressButton("Back");
  await app.selectOption(/^Merge GPX/);
  await app.pressButton(/^Data sources/);
  await app.getByRole("radiogroup", "Heart rate").getByRole("radio", { name: "None" }).click();
  await app.pressButton("Done", "Preview");
  await app.waitForText("You are leaving data out");
  await app.capture("60-preview-omitted-data");
  await app.pressButton("Write to Health");
  await app.waitForText("The new workout lacks something");
  await app.capture("62-result-lost-data");
});
