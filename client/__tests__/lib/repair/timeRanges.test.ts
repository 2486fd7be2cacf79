import { findBestOverlapOffset, getFileOverrunSec } from "@/lib/repair/overlap";
import { rankByTimeMatch } from "@/lib/repair/timeMatch";
import { findTimeZoneShift } from "@/lib/repair/timeZoneShift";
import { buildTimeRange } from "@test/workoutBuilders";

const HOUR_SEC = 3600;
const workout = buildTimeRange(0, HOUR_SEC);

test.each([
  ["inside the workout", 100, 3000, 0],
  ["around the workout", -100, 4000, 0],
  ["late", 500, 4000, -400],
  ["early", -500, 3000, 500],
  ["beyond the largest offset", 5000, 8600, -3600],
  ["out of reach", 9000, 12_000, 0],
])("findBestOverlapOffset for a file that is %s", (_, startSec, endSec, offsetSec) => {
  expect(findBestOverlapOffset(buildTimeRange(startSec, endSec), workout)).toBe(offsetSec);
});

test.each([
  ["runs 20 minutes longer", 0, 4800, 1200],
  ["runs a minute longer", 0, 3660, 0],
  ["starts after the workout", 4000, 9000, 0],
])("getFileOverrunSec for a file that %s", (_, startSec, endSec, overrunSec) => {
  expect(getFileOverrunSec(buildTimeRange(startSec, endSec), workout)).toBe(overrunSec);
});

describe("findTimeZoneShift", () => {
  test.each([2, -8, 5.5, 5.75, 14])("undoes a zone offset of %d h", (hours) => {
    const file = buildTimeRange(hours * HOUR_SEC + 90, (hours + 1) * HOUR_SEC - 40);
    expect(findTimeZoneShift(file, workout)).toBe(-hours * HOUR_SEC);
  });

  test("finds the shift of a long ride that still overlaps", () => {
    expect(
      findTimeZoneShift(buildTimeRange(HOUR_SEC, 5 * HOUR_SEC), buildTimeRange(0, 4 * HOUR_SEC)),
    ).toBe(-HOUR_SEC);
  });

  test.each([
    ["fits", 120, 3700],
    ["outlasts the workout by an hour", -30, 7200],
    ["is a day late", 86_400, 90_000],
    ["is 90 minutes late, which is no zone's offset", 5400, 9000],
  ])("offers nothing for a file that %s", (_, startSec, endSec) => {
    expect(findTimeZoneShift(buildTimeRange(startSec, endSec), workout)).toBeNull();
  });
});

test("rankByTimeMatch orders matches, then other candidates by distance, then untimed ones", () => {
  const ranges = {
    untimed: null,
    yesterday: buildTimeRange(-86_400, -82_800),
    next: buildTimeRange(3500, 7000),
    wholeDay: buildTimeRange(-20_000, 40_000),
    same: buildTimeRange(20, 3580),
  };
  const ranked = rankByTimeMatch(workout, Object.entries(ranges), ([, range]) => range);
  expect(ranked.map(({ candidate: [name], isMatch }) => [name, isMatch])).toEqual([
    ["same", true],
    ["wholeDay", true],
    ["next", false],
    ["yesterday", false],
    ["untimed", false],
  ]);
});
