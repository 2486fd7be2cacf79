import type { IndexRange } from "../ranges";
import type { TaskContext } from "../task";
import type { Track } from "../track/model";
import { findBreaks } from "./breaks";
import { projectTrack } from "./projection";
import { simplifyPolyline } from "./simplify";
import { fitViewport, locateRecord } from "./viewport";

/** Side of the square view box. Stored thumbnails depend on it. */
export const THUMBNAIL_SIZE = 200;
const PADDING = 28;
const MAX_VERTEX_COUNT = 160;
const MAX_BREAK_COUNT = 16;

/** Returns SVG path data for a list row, or null for a track without positions. */
export async function buildThumbnail(
  track: Track,
  spikes: readonly IndexRange[],
  task: TaskContext,
): Promise<string | null> {
  const projection = await projectTrack(track, spikes, [], task);
  if (!projection) return null;

  const viewport = fitViewport(
    projection.frameM,
    { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
    { width: PADDING, height: PADDING },
  );
  const breaks = await findBreaks(track, [], projection, MAX_BREAK_COUNT, task);
  const breakIndexes = new Set(breaks.map(({ toIndex }) => toIndex));
  const { indexes } = await simplifyPolyline(
    projection,
    projection.pointIndexes,
    { breakIndexes, maxVertexCount: MAX_VERTEX_COUNT, minToleranceM: 1 / viewport.pointsPerMeter },
    task,
  );
  return Array.from(indexes, (index, position) => {
    const { x, y } = locateRecord(projection, viewport, index);
    const coordinates = `${Math.round(x)} ${Math.round(y)}`;
    // The zero-length "h0" makes a line of one point visible as a dot.
    return position === 0 || breakIndexes.has(index) ? `M${coordinates}h0` : `L${coordinates}`;
  }).join("");
}
