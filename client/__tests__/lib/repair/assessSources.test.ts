import { assessSources } from "@/lib/repair/assessSources";
import type { Track } from "@/lib/track/model";
import type { WorkoutRecording } from "@/lib/workout/model";
import { task } from "@test/task";
import { buildTrack, displacePoints, removeRecords } from "@test/trackBuilders";
import { buildRecording, buildSeries, buildWorkoutTrack } from "@test/workoutBuilders";

const intact = buildWorkoutTrack();
const plan = buildTrack({ timeMs: NaN });
const withDropout = buildRecording({
  route: removeRecords(intact, { startIndex: 100, endIndex: 300 }),
});
const withSpike = buildRecording({
  route: displacePoints(intact, { startIndex: 9, endIndex: 10 }, 800),
});
const withDropoutAndSpike = buildRecording({
  route: displacePoints(withDropout.route!, { startIndex: 9, endIndex: 10 }, 800),
});
const withIntactRoute = buildRecording({ route: intact });

function assessPair(track: Track | null, recording: WorkoutRecording | null) {
  return assessSources({ file: track && { track, activityType: "run" }, recording }, task);
}

test.each([
  ["merge", "a workout without a route", intact, buildRecording()],
  ["merge", "a file that adds power", buildWorkoutTrack({ power: 200 }), withIntactRoute],
  ["fillGaps", "a dropout and a file", intact, withDropout],
  ["fillGaps", "a dropout and a planned route", plan, withDropout],
  ["fillGaps", "a dropout, a spike and no file", null, withDropoutAndSpike],
  ["removeSpikes", "a spike and no file", null, withSpike],
  ["replaceRoute", "a spike and a file", intact, withSpike],
  ["replaceRoute", "a planned route and no route", plan, buildRecording()],
  ["newFromGpx", "no workout", intact, null],
  ["replaceRoute", "a planned route and no workout", plan, null],
])("recommends %s for %s", async (mode, _, track, recording) => {
  expect((await assessPair(track, recording)).recommendedMode).toBe(mode);
});

test("gives the reason for each impossible mode", async () => {
  expect((await assessPair(plan, withIntactRoute)).modes).toMatchObject({
    merge: { blocker: "fileHasNoTimes" },
    newFromGpx: { blocker: "fileHasNoTimes" },
    fillGaps: { blocker: "noGapsToFill" },
    removeSpikes: { blocker: "noSpikesFound" },
    replaceRoute: { blocker: null },
  });
});

test("allows fillGaps when the file runs well past the workout", async () => {
  const { modes } = await assessPair(buildTrack({ recordCount: 1200 }), withIntactRoute);
  expect(modes.fillGaps.blocker).toBeNull();
});

test("defaults each metric to the source that has it", async () => {
  const recording = buildRecording({ samples: { power: buildSeries(200) } });
  const { modes } = await assessPair(buildWorkoutTrack({ heartRate: 140 }), recording);
  expect(modes.merge.defaultMetricSources).toEqual({
    route: "gpx",
    distance: "gpx",
    power: "workout",
    cadence: "none",
    heartRate: "gpx",
    energy: "none",
  });
});

test("gives the reason for each impossible source", async () => {
  const { modes } = await assessPair(intact, buildRecording());
  expect(modes.merge.sourceBlockers.power).toEqual({
    gpx: "missingInFile",
    workout: "missingInWorkout",
    none: null,
  });
  expect(modes.replaceRoute.sourceBlockers.heartRate).toEqual({
    gpx: "fixedByMode",
    workout: null,
    none: "fixedByMode",
  });
});

test("keeps the watch's distance in removeSpikes when the route lacks a part of it", async () => {
  const route = removeRecords(intact, { startIndex: 300, endIndex: 601 });
  const { modes } = await assessPair(null, buildRecording({ route, distanceM: 1800 }));
  expect(modes.removeSpikes.defaultMetricSources.distance).toBe("workout");
});
