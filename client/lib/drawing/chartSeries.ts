import minBy from "lodash/minBy";

import { getDurationSec, type TimeRange } from "../ranges";
import { forEachChunk, type TaskContext } from "../task";
import type { SampleSeries } from "../workout/model";
import { downsampleColumns, MIN_GAP_SEC, type ChartColumns, type ChartPoint } from "./downsample";

const MIN_GAP_M = 1000;
/** A series that varies by less than this fraction is constant, apart from rounding error. */
const MIN_RELATIVE_SPAN = 1e-4;

export interface ChartAxis {
  /** `time` is in seconds from the start, `distance` in meters. */
  kind: "time" | "distance";
  length: number;
}

export interface ChartSeries {
  axis: ChartAxis;
  /** The stretches between gaps, ascending by `x`. None is empty. */
  lines: ChartPoint[][];
  /** The value axis. A value outside it is drawn at its edge. */
  minValue: number;
  maxValue: number;
}

/** Returns null without values, or for an axis of no length. */
export async function buildSeries(
  axis: ChartAxis,
  columns: ChartColumns,
  task: TaskContext,
): Promise<ChartSeries | null> {
  if (!(axis.length > 0)) return null;
  const minGapLength = axis.kind === "time" ? MIN_GAP_SEC : MIN_GAP_M;
  const lines = await downsampleColumns(columns, axis.length, minGapLength, task);
  const values = lines.flat().map(({ value }) => value);
  if (values.length === 0) return null;
  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];
  const isConstant = maxValue - minValue < Math.abs(maxValue) * MIN_RELATIVE_SPAN;
  return { axis, lines, minValue: isConstant ? maxValue : minValue, maxValue };
}

/** Returns `transform` of each value, computed in chunks. */
export async function mapColumn(
  column: Float64Array,
  transform: (value: number) => number,
  task: TaskContext,
): Promise<Float64Array> {
  const result = new Float64Array(column.length);
  await forEachChunk(task, column.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++)
      result[index] = transform(column[index]);
  });
  return result;
}

/** Charts the `samples` that start within `timeRange`. `recordIndex` is the sample's index. */
export async function buildSampleSeries(
  samples: SampleSeries,
  timeRange: TimeRange,
  task: TaskContext,
): Promise<ChartSeries | null> {
  const x = await mapColumn(samples.startMs, (timeMs) => (timeMs - timeRange.startMs) / 1000, task);
  const axis: ChartAxis = { kind: "time", length: getDurationSec(timeRange) };
  return buildSeries(axis, { x, values: samples.values }, task);
}

export function findNearestPoint(series: ChartSeries, x: number): ChartPoint {
  return minBy(series.lines.flat(), (point) => Math.abs(point.x - x)) ?? series.lines[0][0];
}
