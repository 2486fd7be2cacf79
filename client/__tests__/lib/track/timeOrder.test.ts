import * as fc from "fast-check";

import { sortByTime } from "@/lib/track/timeOrder";
import { task } from "@test/task";
import { buildTrack } from "@test/trackBuilders";

/** Returns the source index of each remaining record, carried in the power column. */
async function sortIndexes(elapsedSec: number[], segmentStartIndexes = [0]): Promise<number[]> {
  const track = buildTrack({ elapsedSec, segmentStartIndexes, power: (index) => index });
  return Array.from((await sortByTime(track, task)).power);
}

test.each([
  ["a missing time", [0, NaN, 2], [0, 2]],
  ["the second of two equal times", [0, 1, 1, 3], [0, 1, 3]],
  ["a time in the same millisecond", [0, 0.0004, 1], [0, 2]],
  ["a time in the past", [10, 11, 2, 13, 14], [0, 1, 3, 4]],
  ["a time in the future", [0, 1, 500, 3, 4], [0, 1, 3, 4]],
  ["a first time from an unset clock", [-1e9, 1, 2, 3], [1, 2, 3]],
])("drops the record with %s", async (_, elapsedSec, expected) => {
  expect(await sortIndexes(elapsedSec)).toEqual(expected);
});

test("puts whole segments in time order", async () => {
  expect(await sortIndexes([50, 51, 0, 1], [0, 2])).toEqual([2, 3, 0, 1]);
});

test("keeps the longer of two segments with the same times", async () => {
  expect(await sortIndexes([0, 1, 0, 1, 2, 3], [0, 2])).toEqual([2, 3, 4, 5]);
});

test("reverses a segment that lists its newest record first", async () => {
  expect(await sortIndexes([4, 3, 2, 1, 0])).toEqual([4, 3, 2, 1, 0]);
});

test("gives increasing integer times for any input", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.double({ min: 0, max: 30 })), async (elapsedSec) => {
      const { timeMs } = await sortByTime(buildTrack({ elapsedSec }), task);
      return timeMs.every(
        (time, index) => Number.isInteger(time) && (index === 0 || time > timeMs[index - 1]),
      );
    }),
  );
});
