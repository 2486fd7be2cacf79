import sortedIndex from "lodash/sortedIndex";

import type { IndexRange } from "../ranges";
import { buildPathData } from "./pathData";
import type { Point } from "./projection";
import type { RouteGeometry } from "./routeGeometry";
import { locateRecord, type Viewport } from "./viewport";

/** A vertex that moves the line by less than this many display points is skipped. */
const MIN_DETAIL_PT = 0.35;

/** Returns the first and last point of `range` that are on the line, or null without any. */
function findEndIndexes(
  { projection: { pointIndexes } }: RouteGeometry,
  range: IndexRange,
): [number, number] | null {
  const first = sortedIndex(pointIndexes, range.startIndex);
  const last = sortedIndex(pointIndexes, range.endIndex) - 1;
  return first <= last ? [pointIndexes[first], pointIndexes[last]] : null;
}

/** Returns the record indexes of the solid lines in `range`, in time bounded by the geometry. */
function sliceLine(geometry: RouteGeometry, range: IndexRange, toleranceM: number): number[][] {
  const endIndexes = findEndIndexes(geometry, range);
  if (!endIndexes) return [];
  const [firstIndex, lastIndex] = endIndexes;
  const { indexes, tolerancesM } = geometry.line;
  const lines = [[firstIndex]];
  const appendVertex = (index: number): void => {
    if (geometry.breakIndexes.has(index)) lines.push([]);
    lines[lines.length - 1].push(index);
  };
  const firstPosition = sortedIndex(indexes, firstIndex + 1);
  for (let position = firstPosition; indexes[position] < lastIndex; position++) {
    if (tolerancesM[position] >= toleranceM) appendVertex(indexes[position]);
  }
  if (lastIndex > firstIndex) appendVertex(lastIndex);
  return lines;
}

/** Returns SVG path data through each list of record indexes. */
export function buildRecordPath(
  { projection }: RouteGeometry,
  viewport: Viewport,
  lines: number[][],
): string {
  return buildPathData(
    lines.map((line) => line.map((index) => locateRecord(projection, viewport, index))),
    viewport,
  );
}

/** Returns SVG path data for the solid line within `ranges`. */
export function buildLinePath(
  geometry: RouteGeometry,
  viewport: Viewport,
  ranges: readonly IndexRange[],
): string {
  const toleranceM = MIN_DETAIL_PT / viewport.pointsPerMeter;
  const lines = ranges.flatMap((range) => sliceLine(geometry, range, toleranceM));
  return buildRecordPath(geometry, viewport, lines);
}

/** Locates the last point on the line at or before `recordIndex`, else the first point. */
export function locateOnLine(
  { projection }: RouteGeometry,
  viewport: Viewport,
  recordIndex: number,
): Point {
  const position = Math.max(0, sortedIndex(projection.pointIndexes, recordIndex + 1) - 1);
  return locateRecord(projection, viewport, projection.pointIndexes[position]);
}

/** Returns the parts of the route that are neither excluded nor outside `trimRange`. */
export function getKeptRanges(geometry: RouteGeometry, trimRange: IndexRange | null): IndexRange[] {
  return geometry.includedRanges.map(({ startIndex, endIndex }) => ({
    startIndex: Math.max(startIndex, trimRange?.startIndex ?? 0),
    endIndex: Math.min(endIndex, trimRange?.endIndex ?? Infinity),
  }));
}

/** Locates the first and last point of ascending `keptRanges`; null if nothing is kept. */
export function locateEnds(
  geometry: RouteGeometry,
  viewport: Viewport,
  keptRanges: IndexRange[],
): { start: Point; finish: Point } | null {
  const indexes = keptRanges.flatMap((range) => findEndIndexes(geometry, range) ?? []);
  if (indexes.length === 0) return null;
  return {
    start: locateRecord(geometry.projection, viewport, indexes[0]),
    finish: locateRecord(geometry.projection, viewport, indexes[indexes.length - 1]),
  };
}
