import { findAxisTicks } from "@/lib/drawing/axisTicks";

test("time ticks fall on round minutes", () => {
  expect(findAxisTicks({ kind: "time", length: 2361 }, 520, "metric")).toEqual([
    0, 600, 1200, 1800,
  ]);
});

test("an axis of years has few ticks", () => {
  expect(findAxisTicks({ kind: "time", length: 1e9 }, 2.2e8, "metric")).toHaveLength(5);
});

test("distance ticks fall on whole miles", () => {
  const ticks = findAxisTicks({ kind: "distance", length: 4000 }, 900, "imperial");
  expect(ticks).toEqual([0, 1609.344, 3218.688]);
});
