import { UNIT_LENGTHS_M, type UnitSystem } from "../units";

const ROUND_MULTIPLES = [5, 2, 1];

/** `count` whole units: `length` is meters or feet, `distance` is kilometers or miles. */
export interface RoundDistance {
  count: number;
  unit: "length" | "distance";
  meters: number;
}

/** Returns the longest round distance up to `maxMeters`, and one meter or foot at least. */
export function findRoundDistance(maxMeters: number, units: UnitSystem): RoundDistance {
  const unit = maxMeters >= UNIT_LENGTHS_M[units].distance ? "distance" : "length";
  const unitM = UNIT_LENGTHS_M[units][unit];
  const maxCount = Math.max(1, maxMeters / unitM);
  const magnitude = 10 ** Math.floor(Math.log10(maxCount));
  const multiple = ROUND_MULTIPLES.find((candidate) => candidate * magnitude <= maxCount) ?? 1;
  const count = multiple * magnitude;
  return { count, unit, meters: count * unitM };
}
