import { expect } from "@playwright/test";

import { createIndoorRidePair } from "@dev/samples/pairs";

import { parseTrack, readDownload, test } from "./fixtures";

const FILE_RECORD_COUNT = 3541;

test.beforeEach(async ({ app }) => {
  await app.pressButton("Connect Health", "Allow");
  await app.importFiles((await createIndoorRidePair(Date.now())).file);
  await app.getByRole("button", "Use in repair").waitFor();
});

test("a swipe deletes a file after confirmation", async ({ app }) => {
  await app.pressButton("Back");

  await app.drag(app.getByRole("button", /^Hill repeats/), [0.8, 0.2]);
  await app.getByText("Delete").click();
  await app.pressButton("Delete file");

  await expect(app.getByText("No GPX files yet")).toBeVisible();
});

test("a swipe with a mouse reveals Delete and does not open the file", async ({ app, page }) => {
  await app.pressButton("Back");
  const { x, y, width } = (await app.getByRole("button", /^Hill repeats/).boundingBox())!;

  await page.mouse.move(x + width * 0.8, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.2, y + 20, { steps: 12 });
  await expect(app.getByRole("button", /^Hill repeats/)).toBeDisabled();
  await page.mouse.up();
  await app.getByText("Delete").click();

  await expect(app.getByText("Delete this file?")).toBeVisible();
});

test("dragging the trim sliders keeps the part between them", async ({ app }) => {
  await app.pressButton("More actions", /Trim start/);

  await app.drag(app.getByRole("slider", "Start"), [0.02, 0.25]);
  await app.drag(app.getByRole("slider", "End"), [0.98, 0.75]);
  await app.pressButton("Save trim", "More actions", /Export GPX/);

  const { timeMs } = await parseTrack(await readDownload(await app.confirmExport()));
  // Slightly more than half, because the thumb's radius insets each end of a slider's scale.
  expect(timeMs.length / FILE_RECORD_COUNT).toBeCloseTo(0.54, 1);
});

test("dragging the offset slider to its end moves the file off the workout", async ({ app }) => {
  await app.pressButton("Use in repair");

  await app.drag(app.getByRole("slider", "Time offset"), [0.5, 1]);
  await app.pressButton("Preview");

  await expect(app.getByText("The file and the workout don’t overlap")).toBeVisible();
});

test("scrubbing a chart shows the value and the position until release", async ({ app }) => {
  await app.pressButton(/Segment 1/);
  const chart = app.getByRole("img", /^Power chart/);
  const marker = app.page.getByTestId("route-marker");

  await app.drag(chart, [0.3, 0.6], async () => {
    await expect(chart.getByText(/^\d+\sW$/)).toBeVisible();
    await expect(marker).toBeVisible();
  });

  await expect(chart.getByText(/^avg /)).toBeVisible();
  await expect(marker).toBeHidden();
});
