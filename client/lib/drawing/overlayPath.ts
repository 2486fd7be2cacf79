import clamp from "lodash/clamp";
import mean from "lodash/mean";

import type { OverlaySeries } from "../repair/types";
import { getQuantile } from "../track/quantile";
import { buildPathData } from "./pathData";
import type { Point, Size } from "./projection";

/** The share of values at each extreme that may not stretch the scale. */
const OUTLIER_FRACTION = 0.02;
/** Nor may values this many interquartile ranges above the upper quartile, such as GPS spikes. */
const OUTLIER_RANGE_FACTOR = 3;
/** The share of the width that is left free on either side of the reference series. */
const MARGIN_FRACTION = 0.06;
/** The share of the height that is left free above and below, for the stroke. */
const INSET_FRACTION = 0.08;

/** Values are averaged over this many display points on either side, so that shapes show. */
const SMOOTHING_RADIUS_PT = 3;
const MAX_SMOOTHING_RADIUS = 20;

export interface OverlayLayout {
  /** SVG path data with x = 0 at the series' start; translate it by `left`. */
  path: string;
  left: number;
  pointsPerSec: number;
}

function smoothValues(values: number[], radius: number): number[] {
  return values.map((value, index) => {
    if (Number.isNaN(value)) return NaN;
    return mean(
      values.slice(Math.max(0, index - radius), index + radius + 1).filter(Number.isFinite),
    );
  });
}

/** Lays out `series`, normalized to the height of `size`, on the time axis of `reference`. */
export function layoutOverlaySeries(
  series: OverlaySeries,
  reference: OverlaySeries,
  { width, height }: Size,
): OverlayLayout {
  const referenceMs = Math.max(1, reference.values.length - 1) * reference.stepMs;
  const pointsPerMs = (width * (1 - 2 * MARGIN_FRACTION)) / referenceMs;
  const pointsPerStep = series.stepMs * pointsPerMs;
  const radius = Math.min(MAX_SMOOTHING_RADIUS, Math.floor(SMOOTHING_RADIUS_PT / pointsPerStep));
  const values = smoothValues(series.values, radius);
  const sortedValues = Float64Array.from(values.filter(Number.isFinite)).sort();
  const low = getQuantile(sortedValues, OUTLIER_FRACTION);
  const upperQuartile = getQuantile(sortedValues, 0.75);
  const upperFence =
    upperQuartile + OUTLIER_RANGE_FACTOR * (upperQuartile - getQuantile(sortedValues, 0.25));
  const high = Math.min(upperFence, getQuantile(sortedValues, 1 - OUTLIER_FRACTION));

  const lines: Point[][] = [[]];
  values.forEach((value, index) => {
    if (Number.isNaN(value)) {
      lines.push([]);
      return;
    }
    const fraction = high > low ? clamp((value - low) / (high - low), 0, 1) : 0.5;
    lines[lines.length - 1].push({
      x: index * pointsPerStep,
      y: height * (1 - INSET_FRACTION - fraction * (1 - 2 * INSET_FRACTION)),
    });
  });
  return {
    path: buildPathData(lines, { width: Infinity, height }),
    left: width * MARGIN_FRACTION + (series.startMs - reference.startMs) * pointsPerMs,
    pointsPerSec: pointsPerMs * 1000,
  };
}
