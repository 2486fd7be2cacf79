import { forEachChunk, type TaskContext } from "../task";
import type { Projection } from "./projection";
import { selectLargest } from "./selectLargest";

/** Douglas-Peucker is quadratic at worst, so it runs on windows of this many points. */
const WINDOW_SIZE = 256;
/** Each pass keeps this many vertices per window at least, so that window ends do not dominate. */
const MIN_VERTICES_PER_WINDOW = 4;

export interface Polyline {
  /** Ascending record indexes. */
  indexes: Uint32Array;
  /** The Douglas-Peucker tolerance up to which each vertex is needed; Infinity at a line's ends. */
  tolerancesM: Float32Array;
}

export interface SimplifyOptions {
  /** Records at which a new line starts. Fewer than half of `maxVertexCount`. */
  breakIndexes: ReadonlySet<number>;
  maxVertexCount: number;
  minToleranceM: number;
}

/** Fills `tolerancesM` strictly between the positions `first` and `last`. */
function rankVertices(
  projection: Projection,
  polyline: Polyline,
  first: number,
  last: number,
  minToleranceM: number,
): void {
  const { x, y } = projection;
  const { indexes, tolerancesM } = polyline;
  const [startX, startY] = [x[indexes[first]], y[indexes[first]]];
  const [chordX, chordY] = [x[indexes[last]] - startX, y[indexes[last]] - startY];
  const chordSquared = chordX * chordX + chordY * chordY || 1;
  let farthest = -1;
  let maxSquared = minToleranceM * minToleranceM;
  for (let position = first + 1; position < last; position++) {
    const offsetX = x[indexes[position]] - startX;
    const offsetY = y[indexes[position]] - startY;
    const unclampedFraction = (offsetX * chordX + offsetY * chordY) / chordSquared;
    const fraction = Math.max(0, Math.min(1, unclampedFraction));
    const squared = (offsetX - fraction * chordX) ** 2 + (offsetY - fraction * chordY) ** 2;
    if (squared > maxSquared) {
      maxSquared = squared;
      farthest = position;
    }
  }
  if (farthest < 0) return;
  tolerancesM[farthest] = Math.min(Math.sqrt(maxSquared), tolerancesM[first], tolerancesM[last]);
  rankVertices(projection, polyline, first, farthest, minToleranceM);
  rankVertices(projection, polyline, farthest, last, minToleranceM);
}

function rankWindow(
  projection: Projection,
  polyline: Polyline,
  first: number,
  last: number,
  { breakIndexes, minToleranceM }: SimplifyOptions,
): void {
  let lineStart = first;
  for (let position = first; position <= last; position++) {
    if (position < last && !breakIndexes.has(polyline.indexes[position + 1])) continue;
    polyline.tolerancesM[lineStart] = Infinity;
    polyline.tolerancesM[position] = Infinity;
    rankVertices(projection, polyline, lineStart, position, minToleranceM);
    lineStart = position + 1;
  }
}

/** Reduces the records `indexes` to the `maxVertexCount` that matter most to the shape. */
export async function simplifyPolyline(
  projection: Projection,
  indexes: Uint32Array,
  options: SimplifyOptions,
  task: TaskContext,
): Promise<Polyline> {
  const ranked: Polyline = { indexes, tolerancesM: new Float32Array(indexes.length) };
  await forEachChunk(
    task,
    indexes.length,
    (first, end) =>
      rankWindow(projection, ranked, first, Math.min(end, indexes.length - 1), options),
    WINDOW_SIZE,
  );

  const windowCount = Math.ceil(indexes.length / WINDOW_SIZE);
  const minVertexCount = windowCount * MIN_VERTICES_PER_WINDOW + 2 * options.breakIndexes.size;
  const vertexCount = Math.max(options.maxVertexCount, minVertexCount);
  const positions = await selectLargest(ranked.tolerancesM, vertexCount, task);
  const keptIndexes = Uint32Array.from(positions, (position) => indexes[position]);
  if (positions.length > options.maxVertexCount) {
    return simplifyPolyline(projection, keptIndexes, options, task);
  }
  return {
    indexes: keptIndexes,
    tolerancesM: Float32Array.from(positions, (position) => ranked.tolerancesM[position]),
  };
}
