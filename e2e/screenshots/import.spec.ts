import { createEdgeCaseFiles } from "@dev/samples/edgeCases";
import { createBrokenFile, createIntactFile } from "@dev/samples/files";

import { test } from "./fixtures";

const TEXT_FILE = { fileName: "Notes.gpx", text: "Intervals on Tuesday" };
const WEB_PAGE = { fileName: "Activity.gpx", text: "<!DOCTYPE html><html><body></body></html>" };
const WAYPOINT_FILE = { fileName: "Cafés.gpx", text: '<gpx><wpt lat="1" lon="2"/></gpx>' };

test("import errors and results", async ({ app }) => {
  const intactFile = await createIntactFile(Date.now());
  const { text } = await createBrokenFile(Date.now());
  const truncatedFile = { fileName: "Truncated.gpx", text: text.slice(0, text.length / 2) };
  await app.launch({ data: "fresh" });
  await app.importFiles(TEXT_FILE);
  await app.waitForText("Couldn’t import this file");
  await app.capture("20-import-failed");
  await app.pressButton("Done");
  await app.importFiles(intactFile, truncatedFile, WEB_PAGE, WAYPOINT_FILE);
  await app.waitForText("Imported 2 of 4");
  await app.captureScrolling("21-import-results");
  await app.pressButton(/Ridge trail/);
  await app.captureScrolling("22-file-truncated");
  await app.pressButton("Back");
  await app.importFiles(intactFile);
  await app.waitForText("Already imported");
  await app.capture("23-import-duplicate");
});

test("import progress", async ({ app }) => {
  await app.launch({ data: "fresh" });
  await app.importFiles(...(await createEdgeCaseFiles(Date.now())));
  await app.waitForText("Importing 8 files");
  await app.capturePending("24-import-progress");
});
