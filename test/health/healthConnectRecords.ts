import { requireThat } from "./nativeCalls";

/** A record crosses the bridge as an untyped map. */
export type Fields = Record<string, any>; // eslint-disable-line @typescript-eslint/no-explicit-any

const MAX_RECORD_BYTES = 1_000_000;
const BYTES_PER_LOCATION = 80;

const RESULT_FIELDS: Fields = {
  meters: "inMeters",
  kilocalories: "inKilocalories",
  watts: "inWatts",
  metersPerSecond: "inMetersPerSecond",
};

/** Field, unit or "long" or "double", minimum, maximum. */
const VALUE_RULES: Record<string, [string, string, number, number]> = {
  Distance: ["distance", "meters", 0, 1e6],
  ElevationGained: ["elevation", "meters", -1e6, 1e6],
  ActiveCaloriesBurned: ["energy", "kilocalories", 0, 1e6],
  TotalCaloriesBurned: ["energy", "kilocalories", 0, 1e6],
  Steps: ["count", "long", 1, 1e6],
  HeartRate: ["beatsPerMinute", "long", 1, 300],
  Power: ["power", "watts", 0, 1e5],
  Speed: ["speed", "metersPerSecond", 0, 1e6],
  CyclingPedalingCadence: ["revolutionsPerMinute", "double", 0, 1e4],
  StepsCadence: ["rate", "double", 0, 1e4],
};

export function isSeriesType(recordType: string) {
  return /HeartRate|Power|Speed|Cadence/.test(recordType);
}

export function createNativeError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}

export function requireArgument(condition: unknown, message: string): asserts condition {
  requireThat(condition, () => createNativeError("ARGUMENT_VALIDATION_ERROR", message));
}

/** Returns the fields of `value` as the library takes them. */
export function createValueFields(recordType: string, value: number) {
  const [field, unit] = VALUE_RULES[recordType];
  return { [field]: RESULT_FIELDS[unit] ? { value, unit } : value };
}

function parseValue(recordType: string, fields: Fields) {
  const [field, unit, minValue, maxValue] = VALUE_RULES[recordType];
  const resultField = RESULT_FIELDS[unit];
  requireArgument(!resultField || fields[field]?.unit === unit, `${field} is not in ${unit}`);
  const rawValue = resultField ? fields[field].value : fields[field];
  const value = unit === "long" ? Math.trunc(rawValue) : rawValue;
  requireArgument(value >= minValue && value <= maxValue, `${field} is out of range`);
  return { [field]: resultField ? { [resultField]: value } : value };
}

function parseLength(length: Fields | null | undefined) {
  return length ? { inMeters: length.value } : null;
}

function requireDisjoint(name: string, parts: Fields[], session: Fields) {
  parts.forEach(({ startTime, endTime }, index) => {
    const earliestTime = parts[index - 1]?.endTime ?? session.startTime;
    const isValid = earliestTime <= startTime && startTime < endTime && endTime <= session.endTime;
    requireArgument(isValid, `${name} overlap or are out of the parent time range`);
  });
}

function parseSession(session: Fields) {
  const { segments = [], laps = [] } = session;
  const locations: Fields[] = session.exerciseRoute?.route ?? [];
  requireDisjoint("segments", segments, session);
  requireDisjoint("laps", laps, session);
  requireArgument(
    locations.length * BYTES_PER_LOCATION < MAX_RECORD_BYTES,
    "single record size limit",
  );
  locations.forEach(({ time }, index) => {
    const isInOrder = index === 0 ? time >= session.startTime : time > locations[index - 1].time;
    requireArgument(isInOrder && time < session.endTime, "route is out of the parent time range");
  });
  return {
    exerciseType: session.exerciseType,
    title: session.title ?? null,
    notes: session.notes ?? null,
    startZoneOffset: session.startZoneOffset ?? null,
    endZoneOffset: session.endZoneOffset ?? null,
    segments,
    laps: laps.map((lap: Fields) => ({ ...lap, length: parseLength(lap.length) })),
    locations: locations.map((location) => ({
      ...location,
      altitude: parseLength(location.altitude),
    })),
  };
}

/** Validates a record as the patched Kotlin and Health Connect do, and returns its read form. */
export function parseRecord(record: Fields): Fields {
  const { recordType, startTime, endTime } = record;
  requireArgument(startTime < endTime, "startTime must be before endTime");
  const common = { recordType, startTime, endTime };
  if (recordType === "ExerciseSession") return { ...common, ...parseSession(record) };
  if (!isSeriesType(recordType)) return { ...common, ...parseValue(recordType, record) };
  const samples = record.samples.map((sample: Fields) => {
    requireArgument(startTime <= sample.time && sample.time <= endTime, "sample is out of range");
    return { time: sample.time, ...parseValue(recordType, sample) };
  });
  return { ...common, samples };
}
