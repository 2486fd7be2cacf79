import { forEachChunk, type TaskContext } from "../task";
import { inferCadenceFactor } from "../track/cadence";
import { getRecordCount, type ActivityType, type Track } from "../track/model";
import { getQuantile } from "../track/quantile";
import { accumulateValues, measureSteps, type Steps } from "../track/steps";
import { buildSeries, mapColumn, type ChartAxis, type ChartSeries } from "./chartSeries";
import { computeSpeeds } from "./speed";

/** Below this speed the athlete is standing, and pace is undefined. */
const MIN_PACE_SPEED_MPS = 0.3;
/** The pace axis ends at this multiple of the median pace, so that stops do not flatten it. */
const MAX_PACE_MEDIAN_FACTOR = 1.8;

/** A series is null where the track has no data for it. */
export interface TrackSeries {
  /** m/s */
  speed: ChartSeries | null;
  /** s/m */
  pace: ChartSeries | null;
  power: ChartSeries | null;
  heartRate: ChartSeries | null;
  /** Steps per minute on foot, revolutions per minute otherwise. */
  cadence: ChartSeries | null;
  elevation: ChartSeries | null;
}

interface AxisColumn {
  axis: ChartAxis;
  /** The position of each record on the axis, or NaN. */
  x: Float64Array;
}

async function buildTimeAxis({ timeMs }: Track, task: TaskContext): Promise<AxisColumn | null> {
  let [startMs, endMs] = [Infinity, -Infinity];
  await forEachChunk(task, timeMs.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (timeMs[index] < startMs) startMs = timeMs[index];
      if (timeMs[index] > endMs) endMs = timeMs[index];
    }
  });
  if (endMs <= startMs) return null;
  return {
    axis: { kind: "time", length: (endMs - startMs) / 1000 },
    x: await mapColumn(timeMs, (value) => (value - startMs) / 1000, task),
  };
}

async function buildDistanceAxis(steps: Steps, task: TaskContext): Promise<AxisColumn> {
  const totalsM = await accumulateValues(steps.distanceM, task);
  const x = new Float64Array(getRecordCount(steps.track)).fill(NaN);
  await forEachChunk(task, totalsM.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      x[steps.recordIndexes[index]] = totalsM[index];
    }
  });
  return { axis: { kind: "distance", length: totalsM[totalsM.length - 1] ?? 0 }, x };
}

function convertSpeedToPace(speedMps: number): number {
  return speedMps >= MIN_PACE_SPEED_MPS ? 1 / speedMps : NaN;
}

function limitPaceAxis(pace: ChartSeries): ChartSeries {
  const paces = Float64Array.from(pace.lines.flat(), ({ value }) => value).sort();
  const medianPace = getQuantile(paces, 0.5);
  return { ...pace, maxValue: Math.min(pace.maxValue, medianPace * MAX_PACE_MEDIAN_FACTOR) };
}

/** Charts `track` over elapsed time, or over distance if its timestamps span no time. */
export async function buildTrackSeries(
  track: Track,
  activityType: ActivityType,
  task: TaskContext,
): Promise<TrackSeries> {
  const steps = await measureSteps(track, task);
  const speeds = await computeSpeeds(steps, activityType, task);
  const cadenceFactor = await inferCadenceFactor(steps, activityType, task);
  const { axis, x } = (await buildTimeAxis(track, task)) ?? (await buildDistanceAxis(steps, task));
  const buildColumnSeries = (values: Float64Array): Promise<ChartSeries | null> =>
    buildSeries(axis, { x, values }, task);

  const pace = await buildColumnSeries(await mapColumn(speeds, convertSpeedToPace, task));
  const cadences = await mapColumn(track.cadence, (cadence) => cadence * cadenceFactor, task);
  return {
    speed: await buildColumnSeries(speeds),
    pace: pace && limitPaceAxis(pace),
    power: await buildColumnSeries(track.power),
    heartRate: await buildColumnSeries(track.heartRate),
    cadence: await buildColumnSeries(cadences),
    elevation: await buildColumnSeries(track.elevationM),
  };
}
