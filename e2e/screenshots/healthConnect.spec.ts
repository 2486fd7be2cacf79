import { WORKOUT_ROWS } from "../support/sampleRows";
import { test } from "./fixtures";

test("installation and denied access", async ({ app }) => {
  await app.launch({ data: "fresh", store: "installRequired" });
  await app.openTab("Workouts");
  await app.capture("70-health-connect-install");
  await app.launch({ data: "fresh", store: "healthConnect", health: "denyRead" });
  await app.openTab("Workouts");
  await app.capture("71-health-connect-denied");
  await app.openTab("Settings");
  await app.capture("72-health-connect-settings");
});

test("route consent", async ({ app }) => {
  await app.launch({ data: "fresh", store: "healthConnect" });
  await app.openTab("Workouts");
  await app.capture("73-health-connect-workouts");
  await app.pressButton("Export routes");
  await app.selectOption("30 days");
  await app.pressButton("Export");
  await app.waitForText(/routes left out/);
  await app.capture("74-health-connect-export-skipped");
  await app.pressButton("Done", WORKOUT_ROWS.spikedRun);
  await app.capture("75-health-connect-consent");
  await app.pressButton("Repair with GPX");
  await app.captureScrolling("76-health-connect-setup-consent");
  await app.pressButton("Show the route", "Allow", "Preview");
  await app.capture("77-health-connect-preview");
  await app.pressButton("Write to Health Connect");
  await app.waitForText("Remove the original");
  await app.captureScrolling("78-health-connect-result");
});
