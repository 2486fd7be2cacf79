import clamp from "lodash/clamp";

import type { ChartSeries } from "./chartSeries";

/** A null `height` breaks the line. */
export type ChartRow = { x: number; height: number | null };

/** Maps `value` to 0 at the plot's bottom and 1 at its top. A constant series is centered. */
export function getHeightFraction(series: ChartSeries, value: number, isInverted: boolean): number {
  const span = series.maxValue - series.minValue;
  const fraction = span > 0 ? clamp((value - series.minValue) / span, 0, 1) : 0.5;
  return isInverted ? 1 - fraction : fraction;
}

/** Returns the rows of a line chart whose x values span the whole axis. */
export function buildChartRows(series: ChartSeries, isInverted: boolean): ChartRow[] {
  const rows = series.lines.flatMap((line): ChartRow[] => {
    // A path needs two points to show a dot.
    const points = line.length === 1 ? [line[0], line[0]] : line;
    return [
      ...points.map(({ x, value }) => ({
        x,
        height: getHeightFraction(series, value, isInverted),
      })),
      { x: line[line.length - 1].x, height: null },
    ];
  });
  return [{ x: 0, height: null }, ...rows, { x: series.axis.length, height: null }];
}
