import type { Point, Projection, Size } from "./projection";

/** A stationary recording is framed as this wide, so that GPS noise does not fill the view. */
const MIN_FRAME_M = 40;

/** Maps projected meters to a view of `width` by `height` display points. */
export interface Viewport extends Size {
  pointsPerMeter: number;
  /** Where the frame's center lies in the view. */
  origin: Point;
}

/** Centers `frameM` in `size`, as large as `padding` on each side allows. */
export function fitViewport(frameM: Size, size: Size, padding: Size): Viewport {
  return {
    ...size,
    pointsPerMeter: Math.min(
      Math.max(1, size.width - 2 * padding.width) / Math.max(MIN_FRAME_M, frameM.width),
      Math.max(1, size.height - 2 * padding.height) / Math.max(MIN_FRAME_M, frameM.height),
    ),
    origin: { x: size.width / 2, y: size.height / 2 },
  };
}

export function locateRecord(
  { x, y }: Projection,
  { origin, pointsPerMeter }: Viewport,
  recordIndex: number,
): Point {
  return {
    x: origin.x + x[recordIndex] * pointsPerMeter,
    y: origin.y + y[recordIndex] * pointsPerMeter,
  };
}
