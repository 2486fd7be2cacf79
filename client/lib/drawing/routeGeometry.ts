import range from "lodash/range";
import sortBy from "lodash/sortBy";
import sortedIndex from "lodash/sortedIndex";

import type { IndexRange } from "../ranges";
import type { TaskContext } from "../task";
import { getRecordCount, type Track } from "../track/model";
import type { Gap } from "../track/types";
import { findBreaks, type RouteBreak } from "./breaks";
import { getExtent, projectTrack, type Projection } from "./projection";
import { selectLargestItems } from "./selectLargest";
import { simplifyPolyline, type Polyline } from "./simplify";

export const MAX_VERTEX_COUNT = 5000;
export const MAX_BREAK_COUNT = 1000;
const MAX_RANGE_COUNT = 200;
const MAX_POINTS_PER_SPIKE = 6;
/** Detail below this fraction of the frame is invisible at the largest zoom. */
const MIN_DETAIL_FRACTION = 1 / 50_000;

/** What a route drawing shows. All indexes refer to `track`. */
export interface RouteScene {
  track: Track;
  gaps?: readonly Gap[];
  spikes?: readonly IndexRange[];
  excludedRanges?: readonly IndexRange[];
  filledRanges?: readonly IndexRange[];
}

export interface SpikeLine {
  /** The spike's records, with the route's points before and after them. */
  indexes: number[];
  tipIndex: number;
}

/** A scene reduced to a bounded number of elements, independent of the view's size. */
export interface RouteGeometry {
  projection: Projection;
  line: Polyline;
  breaks: RouteBreak[];
  breaksByToIndex: ReadonlyMap<number, RouteBreak>;
  spikeLines: SpikeLine[];
  hasExclusions: boolean;
  includedRanges: IndexRange[];
  filledRanges: IndexRange[];
}

function getRangeLength({ startIndex, endIndex }: IndexRange): number {
  return endIndex - startIndex;
}

function invertRanges(ranges: IndexRange[], recordCount: number): IndexRange[] {
  const inverse: IndexRange[] = [];
  let startIndex = 0;
  for (const omitted of sortBy(ranges, "startIndex")) {
    inverse.push({ startIndex, endIndex: omitted.startIndex });
    startIndex = Math.max(startIndex, omitted.endIndex);
  }
  inverse.push({ startIndex, endIndex: recordCount });
  return inverse.filter(({ startIndex, endIndex }) => endIndex > startIndex);
}

/** Returns null for a spike without positions, such as one that is already removed. */
function buildSpikeLine(projection: Projection, spike: IndexRange): SpikeLine | null {
  const stride = Math.ceil(getRangeLength(spike) / MAX_POINTS_PER_SPIKE);
  const spikeIndexes = range(spike.startIndex, spike.endIndex, stride).filter(
    (index) => !Number.isNaN(projection.x[index]),
  );
  if (spikeIndexes.length === 0) return null;
  const position = sortedIndex(projection.pointIndexes, spike.startIndex);
  const before = projection.pointIndexes.subarray(Math.max(0, position - 1), position);
  const after = projection.pointIndexes.subarray(position, position + 1);
  return {
    indexes: [...before, ...spikeIndexes, ...after],
    tipIndex: spikeIndexes[Math.floor(spikeIndexes.length / 2)],
  };
}

/** Returns null for a track without positions. */
export async function buildRouteGeometry(
  { track, gaps = [], spikes = [], excludedRanges = [], filledRanges = [] }: RouteScene,
  task: TaskContext,
): Promise<RouteGeometry | null> {
  const projection = await projectTrack(track, spikes, excludedRanges, task);
  if (!projection) return null;

  const breaks = await findBreaks(track, gaps, projection, MAX_BREAK_COUNT, task);
  const breakIndexes = new Set(breaks.map(({ toIndex }) => toIndex));
  const minToleranceM = getExtent(projection.frameM) * MIN_DETAIL_FRACTION;
  const line = await simplifyPolyline(
    projection,
    projection.pointIndexes,
    { breakIndexes, maxVertexCount: MAX_VERTEX_COUNT, minToleranceM },
    task,
  );

  const selectLongest = (ranges: readonly IndexRange[]): Promise<IndexRange[]> =>
    selectLargestItems(ranges, getRangeLength, MAX_RANGE_COUNT, task);
  return {
    projection,
    line,
    breaks,
    breaksByToIndex: new Map(breaks.map((routeBreak) => [routeBreak.toIndex, routeBreak])),
    spikeLines: (await selectLongest(spikes)).flatMap(
      (spike) => buildSpikeLine(projection, spike) ?? [],
    ),
    hasExclusions: excludedRanges.length > 0,
    includedRanges: invertRanges(await selectLongest(excludedRanges), getRecordCount(track)),
    filledRanges: await selectLongest(filledRanges),
  };
}
