import { findRoundDistance } from "@/lib/drawing/roundDistance";

test.each([
  [730, "metric", 500, "length"],
  [2400, "metric", 2, "distance"],
  [0.2, "metric", 1, "length"],
  [730, "imperial", 2000, "length"],
  [9000, "imperial", 5, "distance"],
] as const)("%d m in %s units rounds down to %i", (maxMeters, units, count, unit) => {
  expect(findRoundDistance(maxMeters, units)).toMatchObject({ count, unit });
});
