import sortedIndex from "lodash/sortedIndex";

import type { IndexRange } from "../ranges";
import type { RouteBreak } from "./breaks";
import { buildPathData, isInside } from "./pathData";
import type { Point } from "./projection";
import type { RouteGeometry } from "./routeGeometry";
import { locateRecord, type Viewport } from "./viewport";

/** A vertex that moves the line by less than this many display points is skipped. */
const MIN_DETAIL_PT = 0.35;
/** A stop or a sparse step shorter than one dash period is drawn solid. */
const MIN_MINOR_GAP_PT = 8;
const MIN_END_SEPARATION_PT = 12;

export function isBreakVisible(
  { projection: { x, y } }: RouteGeometry,
  viewport: Viewport,
  { kind, fromIndex, toIndex }: RouteBreak,
): boolean {
  const lengthM = Math.hypot(x[toIndex] - x[fromIndex], y[toIndex] - y[fromIndex]);
  return kind !== "minorGap" || lengthM * viewport.pointsPerMeter >= MIN_MINOR_GAP_PT;
}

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
function sliceLine(geometry: RouteGeometry, viewport: Viewport, range: IndexRange): number[][] {
  const endIndexes = findEndIndexes(geometry, range);
  if (!endIndexes) return [];
  const [firstIndex, lastIndex] = endIndexes;
  const { indexes, tolerancesM } = geometry.line;
  const toleranceM = MIN_DETAIL_PT / viewport.pointsPerMeter;
  const lines = [[firstIndex]];
  const appendVertex = (index: number): void => {
    const routeBreak = geometry.breaksByToIndex.get(index);
    if (routeBreak && isBreakVisible(geometry, viewport, routeBreak)) lines.push([]);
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
  const lines = ranges.flatMap((range) => sliceLine(geometry, viewport, range));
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

/**
 * Locates the first and last point of ascending `keptRanges`. An end outside the view is null,
 * and so is the finish of a loop, which the start marker would half cover.
 */
export function locateEnds(
  geometry: RouteGeometry,
  viewport: Viewport,
  keptRanges: IndexRange[],
): { start: Point | null; finish: Point | null } {
  const indexes = keptRanges.flatMap((range) => findEndIndexes(geometry, range) ?? []);
  if (indexes.length === 0) return { start: null, finish: null };
  const start = locateRecord(geometry.projection, viewport, indexes[0]);
  const finish = locateRecord(geometry.projection, viewport, indexes[indexes.length - 1]);
  const isLoop = Math.hypot(finish.x - start.x, finish.y - start.y) < MIN_END_SEPARATION_PT;
  return {
    start: isInside(start, viewport) ? start : null,
    finish: isInside(finish, viewport) && !isLoop ? finish : null,
  };
}
