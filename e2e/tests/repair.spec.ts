import { expect } from "@playwright/test";

import { findGaps } from "@/lib/track/gaps";
import { findSpikes } from "@/lib/track/spikes";
import { createBrokenRunPair, createIndoorRidePair } from "@dev/samples/pairs";
import { task } from "@test/task";

import { WORKOUT_ROWS } from "../support/sampleRows";
import { parseTrack, readReplacement, readStoredRecording, test } from "./fixtures";

test.beforeEach(({ app }) => app.pressButton("Connect Health", "Allow"));

test("merges a trainer file into the watch's indoor ride", async ({ app, page }) => {
  const { file } = await createIndoorRidePair(Date.now());
  const fileTrack = await parseTrack(Buffer.from(file.text));
  const original = (await readStoredRecording(page, "indoor-ride"))!;

  await app.importFiles(file);
  await app.pressButton("Use in repair", "Auto-align");
  await app.waitForText("Matched the file’s power to your heart rate.");
  await app.pressButton("Preview", "Write to Health", "Allow");
  await app.waitForText("Remove the original");

  const { workout, route, samples } = await readReplacement(page, "indoor-ride");
  const { startMs, endMs, energyKcal } = original.workout;
  expect(workout).toMatchObject({ startMs, endMs, energyKcal });
  expect(workout.distanceM! / 1000).toBeCloseTo(29.3, 0);
  // The trainer's clock error is 47 s. Without alignment, that many records would be clipped.
  expect(route!.timeMs.length).toBeGreaterThan(fileTrack.timeMs.length - 20);
  expect(fileTrack.power.join()).toContain(samples.power!.values.join());
  expect(fileTrack.cadence.join()).toContain(samples.cadence!.values.join());
  expect(samples.heartRate!.values).toEqual(original.samples.heartRate!.values);
  expect(await readStoredRecording(page, "indoor-ride")).toEqual(original);
});

test("repairs the dropout and spikes of a run from a phone's file", async ({ app, page }) => {
  const { file } = await createBrokenRunPair(Date.now());
  const original = (await readStoredRecording(page, "broken-run"))!;

  await app.openTab("Workouts");
  await app.pressButton(WORKOUT_ROWS.brokenRun);
  await app.waitForText("3 problems found");
  await app.pressButton("Repair with GPX");
  await app.selectOption(/^Fill gaps only/);
  await app.pressButton("Choose a file");
  await app.importFiles(file);
  await app.pressButton("Preview", "Write to Health", "Allow");
  await app.waitForText("Remove the original");

  const { workout, route, samples } = await readReplacement(page, "broken-run");
  expect(await findGaps(route!, "run", task)).toEqual([]);
  expect(await findSpikes(route!, "run", task)).toEqual([]);
  expect(workout.distanceM! / 1000).toBeCloseTo(9.9, 0);
  expect(samples.heartRate!.values).toEqual(original.samples.heartRate!.values);
  expect(await readStoredRecording(page, "broken-run")).toEqual(original);
});
