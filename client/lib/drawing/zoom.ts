import type { Point, Size } from "./projection";
import type { Viewport } from "./viewport";

export const MAX_ZOOM_SCALE = 64;

/** A scale about the view's center, followed by a translation in display points. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Translates by `delta`, keeping the view's center on content of the unzoomed `contentSize`. */
export function panZoom({ scale, x, y }: Zoom, delta: Point, contentSize: Size): Zoom {
  "worklet";
  const maxX = (contentSize.width * scale) / 2;
  const maxY = (contentSize.height * scale) / 2;
  return {
    scale,
    x: Math.max(-maxX, Math.min(maxX, x + delta.x)),
    y: Math.max(-maxY, Math.min(maxY, y + delta.y)),
  };
}

/** Multiplies the scale by `factor`. `focus`, measured from the view's center, stays fixed. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, contentSize: Size): Zoom {
  "worklet";
  const scale = Math.max(1, Math.min(MAX_ZOOM_SCALE, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const delta = { x: (zoom.x - focus.x) * growth, y: (zoom.y - focus.y) * growth };
  return panZoom({ ...zoom, scale }, delta, contentSize);
}

/** Applies `zoom` to a centered `viewport` and extends it by `margin` on every side. */
export function zoomViewport(viewport: Viewport, zoom: Zoom, margin: number): Viewport {
  return {
    width: viewport.width + 2 * margin,
    height: viewport.height + 2 * margin,
    pointsPerMeter: viewport.pointsPerMeter * zoom.scale,
    origin: { x: viewport.origin.x + margin + zoom.x, y: viewport.origin.y + margin + zoom.y },
  };
}
