export const UNIT_SYSTEMS = ["metric", "imperial"] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** Meters per unit. `length` is meters or feet, and `distance` is kilometers or miles. */
export const UNIT_LENGTHS_M: Record<UnitSystem, { length: number; distance: number }> = {
  metric: { length: 1, distance: 1000 },
  imperial: { length: 0.3048, distance: 1609.344 },
};
