import { createFormatter, joinCaption, type FormatterOptions } from "@/locales/formatter";

/** In the device's time zone, whichever that is. */
const EVENING_MS = new Date(2024, 5, 1, 18, 5).getTime();
const MIDNIGHT_MS = new Date(2024, 5, 1, 0, 5).getTime();

function getFormatter(options?: Partial<FormatterOptions>) {
  return createFormatter({
    units: "metric",
    languageTag: "en-US",
    uses24HourClock: null,
    ...options,
  });
}

/** Replaces no-break spaces, which vary between ICU versions. */
function normalizeSpaces(text: string): string {
  return text.replace(/\s/g, " ");
}

test.each([
  ["metric", 42, "42 m"],
  ["metric", 28_590, "28.59 km"],
  ["metric", 615_240, "615.2 km"],
  ["metric", 1_234_000, "1,234 km"],
  ["imperial", 30.48, "100 ft"],
  ["imperial", 42_195, "26.22 mi"],
] as const)("in %s units, %d m is %s", (units, meters, expected) => {
  expect(normalizeSpaces(getFormatter({ units }).formatDistance(meters).text)).toBe(expected);
});

test.each([
  ["metric", "run", 1000 / 300, "5:00 /km"],
  ["metric", "run", 1000 / 299.7, "5:00 /km"],
  ["metric", "walk", 0, "– /km"],
  ["metric", "ride", 10, "36.0 km/h"],
  ["metric", "ride", 0, "0.0 km/h"],
  ["imperial", "run", 1000 / 300, "8:03 /mi"],
  ["imperial", "ride", 10, "22.4 mph"],
] as const)("in %s units, a %s at %d m/s is %s", (units, activityType, speedMps, expected) => {
  const { text } = getFormatter({ units }).formatSpeed(speedMps, activityType);
  expect(normalizeSpaces(text)).toBe(expected);
});

test("a value and its unit do not break across lines", () => {
  expect(getFormatter().formatPower(210.4).text).toBe("210\u00A0W");
});

test("cadence is in steps on foot and in revolutions on a bike", () => {
  const { formatCadence } = getFormatter();
  expect([formatCadence(170, "run").unit, formatCadence(90, "ride").unit]).toEqual(["spm", "rpm"]);
});

test("numbers use the locale's separators", () => {
  const { formatDistance, formatInteger } = getFormatter({ languageTag: "de-DE" });
  expect([formatDistance(28_590).value, formatInteger(3790)]).toEqual(["28,59", "3.790"]);
});

test("a small negative value is not shown as -0", () => {
  expect(getFormatter().formatInteger(-0.2)).toBe("0");
});

test.each([
  [59.6, "1:00"],
  [3790, "1:03:10"],
  [108_000, "30:00:00"],
  [442_800, "5\u00A0d 3\u00A0h"],
])("%d s on a clock is %s", (seconds, expected) => {
  expect(getFormatter().formatElapsedTime(seconds)).toBe(expected);
});

test.each([
  [0, "0 s"],
  [75, "+75 s"],
  [306, "+5 min 6 s"],
  [-7200, "−2 h"],
  [20_700, "+5 h 45 min"],
])("a shift of %d s is %s", (seconds, expected) => {
  expect(normalizeSpaces(getFormatter().formatShift(seconds))).toBe(expected);
});

test.each([
  ["en-US", null, "6:05 PM"],
  ["en-US", true, "18:05"],
  ["de-DE", null, "18:05"],
  ["en-GB", false, "6:05 pm"],
])("in %s with uses24HourClock %s, the time is %s", (languageTag, uses24HourClock, expected) => {
  const { formatTime } = getFormatter({ languageTag, uses24HourClock });
  expect(normalizeSpaces(formatTime(EVENING_MS))).toBe(expected);
});

test.each([
  [true, "00:05"],
  [false, "12:05 AM"],
])("with uses24HourClock %s, five past midnight is %s", (uses24HourClock, expected) => {
  expect(normalizeSpaces(getFormatter({ uses24HourClock }).formatTime(MIDNIGHT_MS))).toBe(expected);
});

test.each([
  ["en-US", 2024, "Sat, Jun 1"],
  ["en-US", 2025, "Jun 1, 2024"],
  ["de-DE", 2025, "1. Juni 2024"],
])("in %s in the year %d, the date is %s", (languageTag, currentYear, expected) => {
  jest.setSystemTime(new Date(currentYear, 8, 1));
  expect(getFormatter({ languageTag }).formatDate(EVENING_MS)).toBe(expected);
});

test("a caption leaves out its absent parts", () => {
  expect(joinCaption("Run", null, false, undefined, "5 km")).toBe("Run · 5 km");
});
