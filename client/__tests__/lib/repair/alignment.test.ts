import * as fc from "fast-check";

import { findAlignment } from "@/lib/repair/alignment";
import { buildAlignmentOverlay } from "@/lib/repair/alignmentOverlay";
import type { RepairSources } from "@/lib/repair/types";
import { task } from "@test/task";
import { buildTrack, START_MS, type TrackOptions } from "@test/trackBuilders";
import {
  buildRecording,
  buildSeries,
  buildTimeRange,
  type RecordingOptions,
} from "@test/workoutBuilders";

const DURATION_SEC = 2400;
/** The file starts this long after the workout, so best overlap cannot find the offset. */
const FILE_START_SEC = 170;

function generateEfforts(seed: number): number[] {
  const effort = fc.tuple(fc.integer({ min: 80, max: 340 }), fc.integer({ min: 20, max: 110 }));
  return fc
    .sample(effort, { seed, numRuns: 150, unbiased: true })
    .flatMap(([watts, seconds]) => Array<number>(seconds).fill(watts));
}

const power = generateEfforts(1);
const noise = fc.sample(fc.integer({ min: -3, max: 3 }), { numRuns: DURATION_SEC, unbiased: true });
let response = 130;
const heartRate = power.map(
  (watts, second) => (response += (90 + watts / 4 + second / 200 - response) / 45),
);
let distanceM = 0;
const northM = power.map((watts) => (distanceM += Math.cbrt(watts)));
const watchHeartRate = buildSeries((second) => heartRate[second] + noise[second], {
  count: DURATION_SEC / 5,
});

function createSources(
  offsetSec: number,
  file: TrackOptions,
  watch: RecordingOptions = {},
): RepairSources {
  const startMs = START_MS + (FILE_START_SEC - offsetSec) * 1000;
  return {
    file: {
      track: buildTrack({ recordCount: 2000, startMs, latitude: NaN, ...file }),
      activityType: "ride",
    },
    recording: buildRecording({
      ...buildTimeRange(0, DURATION_SEC),
      activityType: "ride",
      samples: { heartRate: watchHeartRate },
      ...watch,
    }),
  };
}

function readFromFileStart(values: number[]): (index: number) => number {
  return (index) => values[index + FILE_START_SEC];
}

const route = buildTrack({ northM: northM.slice(0, DURATION_SEC) });
const fileLatitudes = { latitude: readFromFileStart([...route.latitude]), eastM: 6 };
const fileHeartRate = { heartRate: readFromFileStart(heartRate) };
const filePower = { power: readFromFileStart(power) };
const watchPower = {
  samples: {
    power: buildSeries((second) => power[second], { count: DURATION_SEC, intervalSec: 1 }),
  },
};

describe.each([
  ["position", 0, { ...fileLatitudes, ...fileHeartRate }, { route }],
  ["power", 0, filePower, watchPower],
  ["heartRate", 2, { ...fileHeartRate, ...filePower }, {}],
  ["powerAgainstHeartRate", 10, filePower, {}],
])("on %s", (evidence, toleranceSec, file, watch) => {
  test.each([-2900, 437])("finds an offset of %d s", async (offsetSec) => {
    const alignment = await findAlignment(createSources(offsetSec, file, watch), 0, task);
    expect(alignment.evidence).toBe(evidence);
    expect(Math.abs(alignment.offsetSec - offsetSec)).toBeLessThanOrEqual(toleranceSec);
  });

  test("keeps a correct clock", async () => {
    expect(await findAlignment(createSources(0, file, watch), 0, task)).toEqual({
      offsetSec: 0,
      evidence,
    });
  });
});

test("passes over virtual positions that do not match", async () => {
  const sources = createSources(
    300,
    { latitude: (index) => -11 + index / 10_000, ...fileHeartRate },
    { route },
  );
  expect((await findAlignment(sources, 0, task)).evidence).toBe("heartRate");
});

test("searches around the time zone shift", async () => {
  const sources = createSources(-7200 + 45, filePower, watchPower);
  expect((await findAlignment(sources, -7200, task)).offsetSec).toBe(45);
});

test.each([
  ["is constant", { power: 200, heartRate: 140 }],
  ["is from another ride", { power: readFromFileStart(generateEfforts(2)) }],
])("uses best overlap when the file %s", async (_, file) => {
  expect(await findAlignment(createSources(500, file), 0, task)).toEqual({
    offsetSec: 330,
    evidence: "overlap",
  });
});

test("finds the offset of a short file whose readings equal the watch's", async () => {
  const sources = createSources(300, { recordCount: 400, ...fileHeartRate });
  const { offsetSec } = await findAlignment(sources, 0, task);
  expect(Math.abs(offsetSec - 300)).toBeLessThanOrEqual(2);
});

test("uses best overlap when repeated intervals match at several offsets", async () => {
  const getWatts = (second: number) => (second % 200 < 60 ? 300 : 120);
  const samples = { power: buildSeries(getWatts, { count: DURATION_SEC, intervalSec: 1 }) };
  const sources = createSources(
    90,
    { recordCount: 1000, power: (index) => getWatts(index + FILE_START_SEC) },
    { samples },
  );
  expect((await findAlignment(sources, 0, task)).evidence).toBe("overlap");
});

describe("buildAlignmentOverlay", () => {
  test("returns bounded series that start where their sources do", async () => {
    const overlay = await buildAlignmentOverlay(createSources(0, filePower), 0, null, task);
    expect(overlay).toMatchObject({
      file: { metric: "power", startMs: START_MS + FILE_START_SEC * 1000, stepMs: 4000 },
      workout: { metric: "heartRate", startMs: START_MS },
    });
    expect(overlay?.file.values).toHaveLength(500);
  });

  test("prefers the series of the evidence", async () => {
    const sources = createSources(0, { ...filePower, ...fileHeartRate });
    const overlay = await buildAlignmentOverlay(sources, 0, "powerAgainstHeartRate", task);
    expect(overlay?.file.metric).toBe("power");
  });

  test("draws speed for a match on position, also without distance samples", async () => {
    const overlay = await buildAlignmentOverlay(
      createSources(0, fileLatitudes, { route }),
      0,
      "position",
      task,
    );
    expect(overlay?.workout.metric).toBe("speed");
  });

  test("returns null when the sources have nothing comparable", async () => {
    expect(
      await buildAlignmentOverlay(createSources(0, { cadence: 90 }), 0, null, task),
    ).toBeNull();
  });
});
