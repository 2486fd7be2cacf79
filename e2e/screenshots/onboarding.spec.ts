import { test } from "./fixtures";

const FIRST_LAUNCH = { data: "fresh", onboarded: "", access: "" };

test("first launch", async ({ app }) => {
  await app.launch(FIRST_LAUNCH);
  await app.captureScrolling("00-onboarding");
  await app.pressButton("Skip");
  await app.capture("01-files-empty");
  await app.openTab("Repair");
  await app.capture("02-repairs-empty");
  await app.pressButton("Start a repair");
  await app.captureScrolling("03-setup-empty");
  await app.pressButton("Choose a file");
  await app.capture("03-setup-picker-no-files");
  await app.dismissSheet();
  await app.pressButton(/^Workout\./);
  await app.capture("03-setup-picker-no-access");
  await app.dismissSheet();
  await app.pressButton("Back");
  await app.openTab("Workouts");
  await app.capture("04-workouts-no-access");
  await app.pressButton("Grant access");
  await app.capturePending("04-workouts-prompt");
  await app.pressButton("Don't Allow");
  await app.capture("05-workouts-read-denied");
});

test("no health store", async ({ app }) => {
  await app.launch({ ...FIRST_LAUNCH, store: "none" });
  await app.capture("06-onboarding-no-store");
  await app.pressButton("Get started");
  await app.openTab("Workouts");
  await app.capture("07-workouts-no-store");
});

test("failed launch", async ({ app, page }) => {
  await page.route("**/*.wasm", (route) => route.abort());
  await app.launch(FIRST_LAUNCH);
  await app.waitForText("Routemend hit a problem");
  await app.capture("08-fatal-error");
});
