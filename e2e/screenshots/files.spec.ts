import { test } from "./fixtures";

test("file list and detail", async ({ app }) => {
  await app.launch();
  await app.captureScrolling("10-files");
  await app.drag(app.getByRole("button", /^Ridge trail/), [0.8, 0.2]);
  await app.capture("10-files-swiped");
  await app.pressButton(/^Club ride/);
  await app.captureScrolling("11-file-intact");
  await app.pressButton(/Segment 1/);
  await app.captureScrolling("12-segment");
  await app.drag(app.getByRole("img", /^Power chart/), [0.3, 0.6], () =>
    app.capture("12-segment-scrubbing"),
  );
  await app.pressButton("Back", "Back", /^River path/);
  await app.captureScrolling("13-file-without-times");
});

test("file edits", async ({ app }) => {
  await app.launch();
  await app.pressButton(/^Ridge trail/);
  await app.captureScrolling("14-file-broken");
  await app.pressButton(/Signal lost/);
  await app.capture("14-file-problem-selected");
  await app.pressButton("Show route full screen");
  await app.capture("15-route-full-screen");
  await app.pressButton("Zoom in");
  await app.capture("15-route-zoomed");
  await app.pressButton("Close", /^Remove/, "Drop: Segment 3", /Segment 3.*Left out/);
  await app.capture("16-segment-excluded");
  await app.pressButton("Back", "More actions", /Trim start/);
  await app.capture("17-trim");
  await app.drag(app.getByRole("slider", "Start"), [0.02, 0.2]);
  await app.captureScrolling("17-trim-changed");
  await app.pressButton("Save trim");
  await app.captureScrolling("18-file-edited");
});

test("file sheets", async ({ app }) => {
  await app.launch();
  await app.pressButton(/^Ridge trail/, "More actions");
  await app.capture("19-file-menu");
  await app.pressButton(/Rename/);
  await app.capture("19-file-rename");
  await app.submitText("");
  await app.capture("19-file-rename-invalid");
  await app.pressButton("Cancel", "More actions", /Activity type/);
  await app.capture("19-file-activity-type");
  await app.dismissSheet();
  await app.pressButton("More actions", /Export GPX/);
  await app.capture("19-file-export");
  await app.dismissSheet();
  await app.pressButton("More actions", /Delete file/);
  await app.capture("19-file-delete");
});
