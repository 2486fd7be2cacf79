import { createIndoorRidePair } from "@dev/samples/pairs";

import { WORKOUT_ROWS } from "../support/sampleRows";
import { test } from "./fixtures";

test("setup of a merge", async ({ app }) => {
  await app.launch();
  await app.pressButton(/^Hill repeats/, "Use in repair");
  await app.captureScrolling("40-setup-merge");
  await app.pressButton("Auto-align");
  await app.waitForText(/^Matched/);
  await app.capture("41-setup-aligned");
  await app.pressButton(/Data sources/);
  await app.captureScrolling("42-setup-metric-sources");
  await app.dismissSheet();
  await app.pressButton(/^Hill repeats.*File$/);
  await app.capture("43-setup-file-picker");
  await app.dismissSheet();
  await app.pressButton(WORKOUT_ROWS.indoorRide);
  await app.capture("43-setup-workout-picker");
  await app.dismissSheet();
  await app.pressButton(/Type a value/);
  await app.submitText("9000");
  await app.capture("44-setup-offset-invalid");
  await app.submitText("2400");
  await app.captureScrolling("44-setup-overrun");
  await app.pressButton("Preview");
  await app.waitForText("Little overlap");
  await app.captureScrolling("45-preview-warning");
});

test("file in the wrong time zone", async ({ app }) => {
  const { file } = await createIndoorRidePair(Date.now(), -3 * 3600);
  await app.launch({ data: "fresh" });
  await app.openTab("Workouts");
  await app.pressButton(WORKOUT_ROWS.indoorRide, "Repair with GPX", "Choose a file");
  await app.importFiles(file);
  await app.waitForText("Correct the time zone");
  await app.captureScrolling("46-setup-time-zone");
  await app.pressButton("Preview");
  await app.captureScrolling("47-preview-blocked");
});
