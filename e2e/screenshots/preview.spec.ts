import { WORKOUT_ROWS } from "../support/sampleRows";
import { test } from "./fixtures";

test("previews and drafts", async ({ app }) => {
  await app.launch();
  await app.pressButton(/^Harbour loop/, "Use in repair");
  await app.captureScrolling("50-setup-fill-gaps");
  await app.pressButton("Preview");
  await app.selectOption("Before");
  await app.capture("51-preview-fill-gaps-before");
  await app.selectOption("After");
  await app.captureScrolling("51-preview-fill-gaps");
  await app.pressButton("Back", "Back", "Back", /^River path/, "Use in repair");
  await app.selectOption(/^Replace route only/);
  await app.pressButton("Choose a workout", WORKOUT_ROWS.routelessRun, "Preview");
  await app.captureScrolling("52-preview-planned-route");
  await app.pressButton("Back", "Back", "Back", /^Club ride/, "Use in repair");
  await app.selectOption(/^New workout/);
  await app.pressButton("Preview");
  await app.captureScrolling("53-preview-new-workout");
  await app.pressButton("More actions");
  await app.capture("54-preview-menu");
  await app.pressButton(/Delete draft/);
  await app.capture("54-preview-delete-draft");
  await app.pressButton("Cancel", "Back", "Back", "Back");
  await app.captureScrolling("55-files-with-draft");
  await app.openTab("Repair");
  await app.capture("56-repairs-drafts");
  await app.openTab("Files");
  await app.pressButton(/^Harbour loop/, "More actions", /Delete file/);
  await app.capture("57-file-delete-with-draft");
});

test("preview without a file", async ({ app }) => {
  await app.launch({ data: "fresh" });
  await app.openTab("Workouts");
  await app.pressButton(WORKOUT_ROWS.spikedRun, "Repair with GPX");
  await app.captureScrolling("58-setup-remove-spikes");
  await app.pressButton("Preview");
  await app.captureScrolling("59-preview-remove-spikes");
});
