import { expect } from "@playwright/test";
import { unzipSync } from "fflate";
import moment from "moment";

import type { Track } from "@/lib/track/model";
import { createBrokenFile } from "@dev/samples/files";

import { WORKOUT_ROWS } from "../support/sampleRows";
import { parseTrack, readDownload, readStoredRecording, test } from "./fixtures";

test.beforeEach(({ app }) => app.pressButton("Connect Health", "Allow"));

test("exports a file without its dropped segment", async ({ app }) => {
  const file = await createBrokenFile(Date.now());
  const { latitude, timeMs, segmentStartIndexes } = await parseTrack(Buffer.from(file.text));

  await app.importFiles(file);
  await app.pressButton("Drop: Segment 3");
  await app.getByRole("button", "Restore: Segment 3").waitFor();
  await app.pressButton("More actions", /Export GPX/);
  const download = await app.confirmExport();

  const track = await parseTrack(await readDownload(download));
  expect(download.suggestedFilename()).toBe(
    `Ridge trail-${moment(timeMs[0]).format("YYYYMMDD")}.gpx`,
  );
  expect(track.latitude).toEqual(latitude.slice(0, segmentStartIndexes[2]));
  expect(track.timeMs).toEqual(timeMs.slice(0, segmentStartIndexes[2]));
});

test("exports a workout's route with its heart rate", async ({ app, page }) => {
  const { route, samples } = (await readStoredRecording(page, "spiked-run"))!;

  await app.openTab("Workouts");
  await app.pressButton(WORKOUT_ROWS.spikedRun, "Export route as GPX");
  const track = await parseTrack(await readDownload(await app.confirmExport()));

  expect(track.timeMs).toEqual(route!.timeMs);
  expect(track.heartRate[0]).toBe(samples.heartRate!.values[0]);
  expect(track.heartRate.some(Number.isNaN)).toBe(false);
});

test("exports every route of a period as a ZIP archive", async ({ app, page }) => {
  await app.openTab("Workouts");
  await app.pressButton("Export routes");
  await app.selectOption("30 days");
  const entries = unzipSync(await readDownload(await app.confirmExport()));

  const periodStartMs = moment().subtract(30, "days").startOf("day").valueOf();
  const workouts = await page.evaluate(() => window.routemendDev.getStoredWorkouts());
  const recordings = await Promise.all(
    workouts
      .filter(({ startMs }) => startMs >= periodStartMs)
      .map(({ uuid }) => readStoredRecording(page, uuid)),
  );
  const routes = recordings.flatMap((recording) => recording!.route ?? []);
  const tracks = await Promise.all(Object.values(entries).map(parseTrack));
  expect(routes.length).toBeGreaterThan(10);
  expect(tracks.map(describeTrack).sort()).toEqual(routes.map(describeTrack).sort());
});

function describeTrack({ timeMs }: Track): string {
  return `${timeMs.length} points from ${timeMs[0]}`;
}
