import type { TimeRange } from "../ranges";
import { forEachChunk, type TaskContext } from "../task";
import { getRecordCount, type Track } from "../track/model";
import { SAMPLE_TYPES, type SampleType, type WorkoutDraft, type WorkoutRecording } from "./model";
import { getSampleCount, mapSeries, sumSeries } from "./series";

/** HealthKit stores times as floating-point seconds. */
const TIME_TOLERANCE_MS = 1;
/** About 1 cm. */
const COORDINATE_TOLERANCE_DEGREES = 1e-7;
/** Covers unit conversion and single-precision storage. */
const RELATIVE_TOLERANCE = 1e-6;
/** HealthKit computes its own totals, and may prorate a sample that touches a pause. */
const STORE_TOTAL_TOLERANCE = 0.01;
/** Health Connect stores these as integers. */
const INTEGER_SAMPLE_TYPES: readonly SampleType[] = ["heartRate", "steps"];

/** Returns a technical description of each difference; empty if the store holds the draft. */
export async function compareWithDraft(
  draft: WorkoutDraft,
  { workout, route, samples }: WorkoutRecording,
  task: TaskContext,
): Promise<string[]> {
  const differences = [
    workout.sport === draft.sport ? null : describeDifference("sport", draft.sport, workout.sport),
    compareTimeRanges("bounds", [draft], [workout]),
    compareTimeRanges("pauses", draft.pauses, workout.pauses),
    compareTimeRanges("laps", draft.laps, workout.laps),
    compareStoreTotals("distanceM", draft.distanceM ?? 0, workout.distanceM ?? 0),
    compareStoreTotals("energyKcal", draft.energyKcal ?? 0, workout.energyKcal ?? 0),
    await compareRoutes(draft.route, route, task),
  ];
  for (const type of SAMPLE_TYPES) {
    differences.push(await compareSamples(type, draft.samples, samples, task));
  }
  return differences.filter((difference) => difference !== null);
}

function describeDifference(name: string, expected: unknown, actual: unknown): string {
  return `${name}: expected ${expected}, found ${actual}`;
}

function compareCounts(name: string, expected: number, actual: number): string | null {
  return expected === actual ? null : describeDifference(`${name} count`, expected, actual);
}

function compareTotals(
  name: string,
  expected: number,
  actual: number,
  roundingError = 0,
): string | null {
  const isEqual =
    Math.abs(actual - expected) <= Math.abs(expected) * RELATIVE_TOLERANCE + roundingError;
  return isEqual ? null : describeDifference(name, expected, actual);
}

function compareStoreTotals(name: string, expected: number, actual: number): string | null {
  return compareTotals(name, expected, actual, expected * STORE_TOTAL_TOLERANCE);
}

function isSameTime(expectedMs: number, actualMs: number): boolean {
  return Math.abs(actualMs - expectedMs) <= TIME_TOLERANCE_MS;
}

function compareTimeRanges(
  name: string,
  expected: TimeRange[],
  actual: TimeRange[],
): string | null {
  if (expected.length !== actual.length) return compareCounts(name, expected.length, actual.length);
  const index = expected.findIndex(
    ({ startMs, endMs }, rangeIndex) =>
      !isSameTime(startMs, actual[rangeIndex].startMs) ||
      !isSameTime(endMs, actual[rangeIndex].endMs),
  );
  if (index < 0) return null;
  const formatRange = ({ startMs, endMs }: TimeRange): string => `${startMs} to ${endMs} ms`;
  return describeDifference(name, formatRange(expected[index]), formatRange(actual[index]));
}

async function compareSamples(
  type: SampleType,
  { [type]: expected }: WorkoutDraft["samples"],
  { [type]: actual }: WorkoutDraft["samples"],
  task: TaskContext,
): Promise<string | null> {
  const roundingErrors = INTEGER_SAMPLE_TYPES.includes(type)
    ? await mapSeries(expected, (value) => Math.abs(value - Math.round(value)), task)
    : undefined;
  return (
    compareCounts(`${type} sample`, getSampleCount(expected), getSampleCount(actual)) ??
    compareTotals(
      `${type} sample sum`,
      await sumSeries(expected, task),
      await sumSeries(actual, task),
      await sumSeries(roundingErrors, task),
    )
  );
}

async function compareRoutes(
  expected: Track | null,
  actual: Track | null,
  task: TaskContext,
): Promise<string | null> {
  const expectedCount = expected ? getRecordCount(expected) : 0;
  const actualCount = actual ? getRecordCount(actual) : 0;
  if (!expected || !actual || expectedCount !== actualCount) {
    return compareCounts("route point", expectedCount, actualCount);
  }
  let changedCount = 0;
  await forEachChunk(task, expectedCount, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (!isSamePoint(expected, actual, index)) changedCount++;
    }
  });
  return compareCounts("changed route point", 0, changedCount);
}

function isSamePoint(expected: Track, actual: Track, index: number): boolean {
  return (
    isSameTime(expected.timeMs[index], actual.timeMs[index]) &&
    Math.abs(actual.latitude[index] - expected.latitude[index]) <= COORDINATE_TOLERANCE_DEGREES &&
    Math.abs(actual.longitude[index] - expected.longitude[index]) <= COORDINATE_TOLERANCE_DEGREES
  );
}
