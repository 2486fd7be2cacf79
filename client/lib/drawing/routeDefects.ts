import uniqBy from "lodash/uniqBy";

import type { IndexRange } from "../ranges";
import type { RouteBreak } from "./breaks";
import { isInside } from "./pathData";
import type { Point } from "./projection";
import type { RouteGeometry } from "./routeGeometry";
import { buildLinePath, buildRecordPath, isBreakVisible } from "./routeLine";
import { locateRecord, type Viewport } from "./viewport";

/** Markers closer than this would overlap, so one per grid cell is drawn. */
const MARKER_CELL_PT = 12;
export const MAX_MARKER_COUNT = 40;

/** SVG path data and marker centers for the gaps and spikes in a view. */
export interface DefectLayout {
  /** Every gap, problem or not. */
  gapPath: string;
  problemGapPath: string;
  gapEnds: Point[];
  spikePath: string;
  spikeTips: Point[];
}

/** Joins adjacent gaps, so that their dash pattern is continuous. */
function joinGaps(gaps: RouteBreak[]): number[][] {
  const lines: number[][] = [];
  gaps.forEach(({ fromIndex, toIndex }, position) => {
    if (gaps[position - 1]?.toIndex !== fromIndex) lines.push([fromIndex]);
    lines[lines.length - 1].push(toIndex);
  });
  return lines;
}

function selectMarkers(points: Point[], viewport: Viewport): Point[] {
  return uniqBy(
    points.filter((point) => isInside(point, viewport)),
    ({ x, y }) => `${Math.round(x / MARKER_CELL_PT)} ${Math.round(y / MARKER_CELL_PT)}`,
  ).slice(0, MAX_MARKER_COUNT);
}

function isIndexInRanges(ranges: readonly IndexRange[], index: number): boolean {
  return ranges.some(({ startIndex, endIndex }) => startIndex <= index && index < endIndex);
}

/** Lays out the gaps and spikes that lie within `ranges`. */
export function layoutDefects(
  geometry: RouteGeometry,
  viewport: Viewport,
  ranges: readonly IndexRange[],
): DefectLayout {
  const gaps = geometry.breaks.filter(
    (gap) =>
      gap.kind !== "segmentBreak" &&
      isBreakVisible(geometry, viewport, gap) &&
      isIndexInRanges(ranges, gap.fromIndex) &&
      isIndexInRanges(ranges, gap.toIndex),
  );
  const problemLines = joinGaps(gaps.filter(({ kind }) => kind === "problemGap"));
  const gapEnds = problemLines
    .flatMap((line) => [line[0], line[line.length - 1]])
    .map((index) => locateRecord(geometry.projection, viewport, index));
  const spikes = geometry.spikeLines.filter(({ tipIndex }) => isIndexInRanges(ranges, tipIndex));
  const minorLines = joinGaps(gaps.filter(({ kind }) => kind === "minorGap"));
  return {
    gapPath: buildRecordPath(geometry, viewport, [...minorLines, ...problemLines]),
    problemGapPath: buildRecordPath(geometry, viewport, problemLines),
    gapEnds: selectMarkers(gapEnds, viewport),
    spikePath: buildRecordPath(
      geometry,
      viewport,
      spikes.map(({ indexes }) => indexes),
    ),
    spikeTips: selectMarkers(
      spikes.map(({ tipIndex }) => locateRecord(geometry.projection, viewport, tipIndex)),
      viewport,
    ),
  };
}

/** Returns SVG path data for everything in `range`: the line, its gaps and its spikes. */
export function buildHighlightPath(
  geometry: RouteGeometry,
  viewport: Viewport,
  range: IndexRange,
): string {
  const { gapPath, spikePath } = layoutDefects(geometry, viewport, [range]);
  return buildLinePath(geometry, viewport, [range]) + gapPath + spikePath;
}
