import type { TrackColumn } from "../track/model";

/** Inclusive limits. Devices write values beyond them, such as 255 or -32768, for "no reading". */
const VALUE_RANGES: Record<TrackColumn, { min: number; max: number }> = {
  latitude: { min: -90, max: 90 },
  longitude: { min: -180, max: 180 },
  elevationM: { min: -12_000, max: 50_000 },
  timeMs: { min: Date.parse("0001-01-01T00:00:00Z"), max: Date.parse("9999-12-31T23:59:59Z") },
  heartRate: { min: 1, max: 254 },
  cadence: { min: 0, max: 254 },
  power: { min: 0, max: 65_534 },
  recordedDistanceM: { min: 0, max: 40_000_000 },
};

const UTC_TIMESTAMP = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;
const ISO_TIMESTAMP =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:[.,](\d+))? ?(?:Z|UTC|GMT)?(?:([+-]\d\d):?(\d\d)?)?$/i;

/** Returns `value`, or NaN if `column` cannot hold it. */
export function validateValue(column: TrackColumn, value: number): number {
  const range = VALUE_RANGES[column];
  return value >= range.min && value <= range.max ? value : NaN;
}

/** Returns NaN for missing or non-numeric `text`. Accepts the decimal comma of localized exporters. */
export function parseDecimal(text: string | undefined): number {
  if (!text) return NaN;
  const value = Number(text);
  return Number.isNaN(value) ? Number(text.replace(",", ".")) : value;
}

/** Reads an ISO 8601 timestamp, truncated to milliseconds; one without a zone is UTC. Else NaN. */
export function parseTimestampMs(text: string): number {
  if (UTC_TIMESTAMP.test(text)) return Date.parse(text);
  const match = ISO_TIMESTAMP.exec(text);
  if (!match) return NaN;
  const [, date, time, seconds = ":00", fraction = "", zoneHours = "+00", zoneMinutes = "00"] =
    match;
  const milliseconds = fraction.padEnd(3, "0").slice(0, 3);
  return Date.parse(`${date}T${time}${seconds}.${milliseconds}${zoneHours}:${zoneMinutes}`);
}
