import { screen } from "@testing-library/react-native";

import { NO_EDITS } from "@/lib/track/types";
import { saveFileEdits } from "@/services/files/editFile";
import { type TestServices } from "@test/createTestServices";
import { createOnboardedInstall, launchApp } from "@test/launchApp";
import { buildSpikedTrack, buildTwoSegmentTrack, readSharedTrack } from "@test/screenFixtures";
import { importTrack } from "@test/serviceFixtures";
import { buildTrack, getElapsedSeconds } from "@test/trackBuilders";
import {
  expectLabel,
  expectNoText,
  expectText,
  moveSlider,
  pressButtons,
  replaceText,
  selectOption,
} from "@test/userActions";
import { buildWorkoutTrack } from "@test/workoutBuilders";

async function openFile(track = buildWorkoutTrack(), edits = NO_EDITS): Promise<TestServices> {
  const services = await createOnboardedInstall();
  await saveFileEdits(services, (await importTrack(services, track)).id, edits);
  await launchApp(services);
  await pressButtons("Loop");
  return services;
}

test("an intact file shows its statistics and no problem", async () => {
  await openFile(buildWorkoutTrack({ power: 210 }));
  await expectText("No problems found");
  await expectLabel("Distance: 1.80 km");
  await expectLabel("Duration: 10:00");
  await expectLabel("Avg power: 210 W");
});

test("a new name appears in the list", async () => {
  await openFile();
  await pressButtons("More actions", "Rename");
  await replaceText("Name", "Tom's <b>run</b>");
  await pressButtons("Save", "Back");
  await expectLabel(/^Tom's <b>run<\/b>\. Run/);
});

test("a blank name is refused beside the field", async () => {
  await openFile();
  await pressButtons("More actions", "Rename");
  await replaceText("Name", "  ");
  await pressButtons("Save");
  await expectText("Enter a name.");
});

test("changing the activity type to Ride shows speed in place of pace", async () => {
  await openFile();
  await pressButtons("More actions", "Activity type");
  await selectOption("Ride");
  await expectLabel("Speed: 10.8 km/h");
});

describe("trim", () => {
  test("the sliders update the numbers before saving", async () => {
    await openFile();
    await pressButtons("More actions", "Trim start and end");
    await moveSlider("Start", 100);
    await moveSlider("End", 500);
    await expectLabel("Distance: 1.20 km");
    await expectLabel("Points: 401");
  });

  test("a saved trim changes the file's distance", async () => {
    await openFile();
    await pressButtons("More actions", "Trim start and end");
    await moveSlider("Start", 100);
    await pressButtons("Save trim");
    await expectText("Trimmed");
    await expectLabel("Distance: 1.50 km");
  });

  test("Undo restores the whole file", async () => {
    await openFile(undefined, { ...NO_EDITS, trim: { startIndex: 100, endIndex: 601 } });
    await pressButtons("Undo: Trimmed");
    await expectLabel("Distance: 1.80 km");
  });
});

describe("spikes", () => {
  test("a spike is listed with its time and effect", async () => {
    await openFile(buildSpikedTrack());
    await expectLabel("GPS spike at 1:40. Adds 0.59 km");
  });

  test("removing one spike leaves the other", async () => {
    await openFile(buildSpikedTrack());
    await pressButtons("Remove: GPS spike at 1:40");
    await expectText("1 problem found");
    await expectText("GPS spike at 6:40");
  });

  test("removing all spikes restores the true distance", async () => {
    await openFile(buildSpikedTrack());
    await pressButtons("Remove all spikes");
    await expectLabel("Distance: 1.80 km");
  });

  test("Undo brings the spikes back", async () => {
    await openFile(buildSpikedTrack());
    await pressButtons("Remove all spikes", "Undo: 2 spikes removed");
    await expectText("2 problems found");
  });
});

describe("segments", () => {
  test("a dropped segment leaves the totals until it is restored", async () => {
    await openFile(buildTwoSegmentTrack());
    await pressButtons("Drop: Segment 1");
    await expectLabel("Distance: 0.90 km");
    await pressButtons("Restore: Segment 1");
    await expectLabel("Distance: 1.80 km");
  });

  test("the last remaining segment cannot be dropped", async () => {
    await openFile(buildTwoSegmentTrack(), { ...NO_EDITS, excludedSegmentIndexes: [0] });
    await expectText("Restore");
    await expectNoText("Drop");
  });

  test("Segment Detail charts each series that the file has", async () => {
    await openFile(buildWorkoutTrack({ power: 210, cadence: 170, elevationM: 400 }));
    await pressButtons(/^Segment 1\./);
    const charts = await screen.findAllByRole("img", { name: /chart over/ });
    const titles = charts.map((chart) => chart.props["aria-label"].split(" ")[0]);
    expect(titles).toEqual(["Pace", "Power", "Cadence", "Elevation"]);
  });
});

test("an export can hide 200 m at the start and at the finish", async () => {
  const services = await openFile();
  await pressButtons("More actions", "Export GPX");
  await selectOption("200 m");
  await pressButtons("Export");
  const seconds = getElapsedSeconds(await readSharedTrack(services));
  expect([seconds[0], seconds.at(-1)]).toEqual([67, 533]);
});

test("an export that would hide the whole route says so", async () => {
  await openFile(buildTrack());
  await pressButtons("More actions", "Export GPX");
  await selectOption("500 m");
  await pressButtons("Export");
  await expectText(/Nothing is left of the route/);
});
