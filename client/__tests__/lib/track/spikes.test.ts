import * as fc from "fast-check";

import { discardPositions } from "@/lib/track/edits";
import type { Track } from "@/lib/track/model";
import { findSpikes } from "@/lib/track/spikes";
import { computeStatistics } from "@/lib/track/statistics";
import { task } from "@test/task";
import { buildTrack, displacePoints, type TrackOptions } from "@test/trackBuilders";

async function findRanges(track: Track): Promise<number[][]> {
  return (await findSpikes(track, "run", task)).map((spike) => [spike.startIndex, spike.endIndex]);
}

async function removeSpikes(track: Track): Promise<Track> {
  return discardPositions(track, await findSpikes(track, "run", task), task);
}

function displaceRange(startIndex: number, endIndex: number, meters: number) {
  return (index: number) => (index >= startIndex && index < endIndex ? meters : 0);
}

const SCATTER_M = [0, 0, 0, 0, 0, 0, 400, -900, 150, 2000, -70, 0, 0, 0, 0, 0, 0, 0, 0, 0];

test.each<[string, TrackOptions, number[][]]>([
  ["one point", { eastM: displaceRange(40, 41, 60) }, [[40, 41]]],
  ["a burst", { eastM: displaceRange(40, 65, 300) }, [[40, 65]]],
  ["a scattered burst", { eastM: SCATTER_M }, [[6, 11]]],
  [
    "two spikes around a good point",
    { eastM: (index) => (index === 40 || index === 42 ? 300 : 0) },
    [
      [40, 41],
      [42, 43],
    ],
  ],
  ["a spike in a track of five points", { eastM: [0, 0, 2000, 0, 0] }, [[2, 3]]],
  ["a spike slower than a jump", { intervalSec: 8, eastM: displaceRange(40, 42, 70) }, [[40, 42]]],
  ["a bad first fix", { eastM: displaceRange(0, 3, 400) }, [[0, 3]]],
  ["a bad last fix", { eastM: displaceRange(99, 100, 400) }, [[99, 100]]],
  [
    "a bad first fix of a later segment",
    { eastM: displaceRange(50, 51, 400), segmentStartIndexes: [0, 50] },
    [[50, 51]],
  ],
  [
    "a bad fix after a pause",
    { elapsedSec: (index) => index + (index >= 40 ? 300 : 0), eastM: displaceRange(40, 42, 80) },
    [[40, 42]],
  ],
  ["a spike without times", { elapsedSec: NaN, eastM: displaceRange(40, 41, 200) }, [[40, 41]]],
  ["a spike among equal times", { elapsedSec: 0, eastM: displaceRange(40, 41, 200) }, [[40, 41]]],
  [
    "a spike with a backwards time",
    { elapsedSec: (index) => (index === 40 ? -900 : index), eastM: displaceRange(40, 41, 200) },
    [[40, 41]],
  ],
  [
    "0/0 points, however many",
    { latitude: (index) => (index < 80 ? 0 : 47), longitude: 0 },
    [[0, 80]],
  ],
])("finds %s", async (_, options, expected) => {
  expect(await findRanges(buildTrack(options))).toEqual(expected);
});

test.each<[string, TrackOptions]>([
  ["a route through 0/0", { latitude: (index) => (index - 50) * 3e-5, longitude: 0 }],
  [
    "a turnaround in a sparse recording",
    { intervalSec: 20, northM: (index) => 60 * Math.abs(index - 50) },
  ],
  ["a jump that never returns", { eastM: displaceRange(50, 100, 400) }],
  ["a fast stretch", { northM: (index) => 3 * index + 40 * Math.min(20, Math.max(0, index - 40)) }],
  [
    "a dropout near the start",
    { elapsedSec: (index) => (index < 3 ? index : index + 300), eastM: displaceRange(3, 100, 900) },
  ],
  [
    "a side trip of a planned route",
    {
      elapsedSec: NaN,
      northM: (index) => 20 * index + 300 * Math.floor(index / 8),
      eastM: displaceRange(43, 44, 400),
    },
  ],
])("leaves %s intact", async (_, options) => {
  expect(await findRanges(buildTrack(options))).toEqual([]);
});

test("reports the distance that removal takes off", async () => {
  const track = buildTrack({ eastM: displaceRange(40, 43, 500) });
  const [spike] = await findSpikes(track, "run", task);
  expect(
    (await computeStatistics(track, "run", task)).distanceM - spike.addedDistanceM,
  ).toBeCloseTo(297);
});

describe("on a winding route with bursts", () => {
  const burstArbitrary = fc.record({
    offset: fc.nat(20),
    pointCount: fc.integer({ min: 1, max: 8 }),
    meters: fc.integer({ min: 60, max: 3000 }),
    bearingDeg: fc.nat(359),
  });
  const caseArbitrary = fc
    .tuple(
      fc.integer({ min: 1, max: 3 }),
      fc.integer({ min: 1, max: 5 }),
      fc.array(burstArbitrary, { maxLength: 5 }),
    )
    .map(([intervalSec, speedMps, bursts]) => {
      const eastM = (index: number) => 5 * speedMps * Math.sin(index / 9) + Math.sin(index * index);
      const intact = buildTrack({ recordCount: 220, intervalSec, speedMps, eastM, heartRate: 150 });
      let damaged = intact;
      const ranges = bursts.map(({ offset, pointCount, meters, bearingDeg }, index) => {
        const range = {
          startIndex: index * 40 + offset,
          endIndex: index * 40 + offset + pointCount,
        };
        const bearing = (bearingDeg * Math.PI) / 180;
        damaged = displacePoints(
          damaged,
          range,
          meters * Math.sin(bearing),
          meters * Math.cos(bearing),
        );
        return range;
      });
      return { intact, damaged, ranges };
    });

  test("removal discards the displaced positions and alters nothing else", async () => {
    await fc.assert(
      fc.asyncProperty(caseArbitrary, async ({ intact, damaged, ranges }) => {
        expect(await removeSpikes(damaged)).toEqual(await discardPositions(intact, ranges, task));
      }),
    );
  });

  test("removal is idempotent", async () => {
    await fc.assert(
      fc.asyncProperty(caseArbitrary, async ({ damaged }) => {
        expect(await findRanges(await removeSpikes(damaged))).toEqual([]);
      }),
    );
  });
});
