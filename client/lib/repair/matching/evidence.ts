import type { TimeRange } from "../../ranges";
import type { TaskContext } from "../../task";
import { wrapLongitude } from "../../track/distance";
import type { Track } from "../../track/model";
import type { WorkoutRecording } from "../../workout/model";
import { mapSeries } from "../../workout/series";
import { buildReadings } from "../fileSamples";
import { prepareFile } from "../prepareTrack";
import { MAX_OFFSET_SEC, type RepairSources } from "../types";
import type { EvidenceKind } from "./evidenceKinds";
import { extractChanges, modelHeartRateResponse } from "./filters";
import {
  createCorrelationFit,
  createPositionFit,
  type FitMeasures,
  type PositionSignal,
} from "./fit";
import { readTrackSeries, readWorkoutSeries, resampleToSeconds } from "./signals";

/** Bounds the memory of the signals; a longer workout is matched on its first part. */
const MAX_WINDOW_MS = 48 * 3_600_000;

/** A timed file and a workout, with the windows over which their signals are compared. */
export interface AlignmentPair {
  track: Track;
  fileRange: TimeRange;
  recording: WorkoutRecording;
  fileWindow: TimeRange;
  workoutWindow: TimeRange;
}

/** Returns null if a source is missing or the file has no times. */
export async function createAlignmentPair(
  sources: RepairSources,
  timeZoneShiftSec: number,
  task: TaskContext,
): Promise<AlignmentPair | null> {
  const { recording } = sources;
  const file = await prepareFile(
    sources,
    { offsetSec: 0, timeZoneShiftSec, shouldRemoveSpikes: false },
    task,
  );
  if (!file?.timeRange || !recording) return null;
  const { startMs } = recording.workout;
  const endMs = Math.min(recording.workout.endMs, startMs + MAX_WINDOW_MS);
  const marginMs = MAX_OFFSET_SEC * 1000;
  return {
    track: file.track,
    fileRange: file.timeRange,
    recording,
    fileWindow: { startMs: startMs - marginMs, endMs: endMs + marginMs },
    workoutWindow: { startMs, endMs },
  };
}

/**
 * Returns one value a second over each source's window, or null if a source lacks its metric. Power
 * that is compared with heart rate is given the heart's lag.
 */
export async function readSignals(
  { track, recording, fileWindow, workoutWindow }: AlignmentPair,
  { evidence, fileMetric, workoutMetric }: EvidenceKind,
  task: TaskContext,
): Promise<{ file: Float64Array; workout: Float64Array } | null> {
  const workoutSeries = await readWorkoutSeries(recording, workoutMetric, task);
  const fileSeries = workoutSeries && (await readTrackSeries(track, fileMetric, task));
  if (!workoutSeries || !fileSeries) return null;
  const file = await resampleToSeconds(fileSeries, fileWindow, task);
  return {
    file: evidence === "powerAgainstHeartRate" ? await modelHeartRateResponse(file, task) : file,
    workout: await resampleToSeconds(workoutSeries, workoutWindow, task),
  };
}

/** Returns null if a source lacks what `kind` compares. */
export async function createFitMeasures(
  pair: AlignmentPair,
  kind: EvidenceKind,
  task: TaskContext,
): Promise<FitMeasures | null> {
  if (kind.evidence === "position") return createRouteFitMeasures(pair, task);
  const signals = await readSignals(pair, kind, task);
  if (!signals) return null;

  const measureRobustFit = createCorrelationFit(
    await extractChanges(signals.file, task),
    await extractChanges(signals.workout, task),
  );
  // Heart rate drifts against power, so only their changes are comparable.
  const measurePreciseFit =
    kind.evidence === "powerAgainstHeartRate"
      ? measureRobustFit
      : createCorrelationFit(signals.file, signals.workout);
  return { measureRobustFit, measurePreciseFit };
}

async function createRouteFitMeasures(
  { track, recording: { route }, fileWindow, workoutWindow }: AlignmentPair,
  task: TaskContext,
): Promise<FitMeasures | null> {
  if (!route) return null;
  // The first fix of a route is the one most likely to be wrong.
  const originIndex = Math.floor(route.timeMs.length / 2);
  const readPositions = async (
    source: Track,
    window: TimeRange,
  ): Promise<PositionSignal | null> => {
    const sampling = { intervals: [window] };
    const latitudes = await buildReadings(source, "latitude", sampling, task);
    const longitudes = await mapSeries(
      await buildReadings(source, "longitude", sampling, task),
      (longitude) => wrapLongitude(longitude - route.longitude[originIndex]),
      task,
    );
    if (!latitudes || !longitudes) return null;
    return {
      latitude: await resampleToSeconds(latitudes, window, task),
      longitude: await resampleToSeconds(longitudes, window, task),
    };
  };
  const file = await readPositions(track, fileWindow);
  const workout = await readPositions(route, workoutWindow);
  if (!file || !workout) return null;
  const measureFit = createPositionFit(file, workout, route.latitude[originIndex]);
  return { measureRobustFit: measureFit, measurePreciseFit: measureFit };
}
