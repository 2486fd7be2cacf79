import { WORKOUT_ROWS } from "../support/sampleRows";
import { test } from "./fixtures";

test("workout list and detail", async ({ app }) => {
  await app.launch({ data: "fresh" });
  await app.openTab("Workouts");
  await app.pressButton(WORKOUT_ROWS.brokenRun);
  await app.captureScrolling("31-workout-broken");
  await app.pressButton("Export route as GPX");
  await app.capture("32-workout-export");
  await app.dismissSheet();
  await app.pressButton("Back", WORKOUT_ROWS.indoorRide);
  await app.captureScrolling("33-workout-indoor");
  await app.pressButton("Back");
  await app.capture("30-workouts");
  await app.pressButton(WORKOUT_ROWS.pausedHike);
  await app.captureScrolling("34-workout-intact");
  await app.pressButton("Back");
  await app.selectOption("No route");
  await app.captureScrolling("35-workouts-filtered");
  await app.pressButton("Export routes");
  await app.capture("36-period-export");
  await app.setStoreBehavior("throw");
  await app.pressButton("Export");
  await app.waitForText("Couldn’t export");
  await app.capture("36-period-export-failed");
  await app.setStoreBehavior("delay");
  await app.pressButton("Export");
  await app.capturePending("36-period-export-progress");
});

test("slow and failing store", async ({ app }) => {
  await app.launch({ data: "fresh", health: "delay" });
  await app.openTab("Workouts");
  await app.capturePending("37-workouts-loading");
  await app.pressButton(WORKOUT_ROWS.pausedHike);
  await app.capturePending("37-workout-loading");
  await app.setStoreBehavior("throw");
  await app.waitForText("Couldn’t open this workout");
  await app.capture("38-workout-error");
  await app.launch({ data: "fresh", health: "throw" });
  await app.openTab("Workouts");
  await app.waitForText("Couldn’t load your workouts");
  await app.capture("38-workouts-error");
});
