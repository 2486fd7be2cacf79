import type { Point, Size } from "./projection";

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function isInside(point: Point, size: Size): boolean {
  return point.x >= 0 && point.x <= size.width && point.y >= 0 && point.y <= size.height;
}

/** Returns the fractions of `delta` at which a step from `start` enters and leaves [0, `max`]. */
function clipAxis(start: number, delta: number, max: number): [number, number] {
  if (delta === 0) return start >= 0 && start <= max ? [0, 1] : [1, 0];
  return delta > 0
    ? [-start / delta, (max - start) / delta]
    : [(max - start) / delta, -start / delta];
}

/** Liang-Barsky clipping. Returns null for a step that lies outside `size`. */
function clipStep(start: Point, end: Point, size: Size): [Point, Point] | null {
  if (isInside(start, size) && isInside(end, size)) return [start, end];
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const [entryX, exitX] = clipAxis(start.x, deltaX, size.width);
  const [entryY, exitY] = clipAxis(start.y, deltaY, size.height);
  const [entry, exit] = [Math.max(0, entryX, entryY), Math.min(1, exitX, exitY)];
  if (entry > exit) return null;
  const interpolatePoint = (fraction: number): Point => ({
    x: start.x + fraction * deltaX,
    y: start.y + fraction * deltaY,
  });
  return [entry === 0 ? start : interpolatePoint(entry), exit === 1 ? end : interpolatePoint(exit)];
}

/**
 * Returns SVG path data for `lines`, clipped to `size`, because a renderer computes every dash
 * of a step even if it ends on another continent. A line of one point becomes a dot.
 */
export function buildPathData(lines: Point[][], size: Size): string {
  const commands: string[] = [];
  for (const line of lines) {
    let currentPoint: Point | null = null;
    for (let index = line.length > 1 ? 1 : 0; index < line.length; index++) {
      const step = clipStep(line[Math.max(0, index - 1)], line[index], size);
      if (!step) continue;
      if (step[0] !== currentPoint) commands.push(`M${formatPoint(step[0])}`);
      commands.push(`L${formatPoint(step[1])}`);
      currentPoint = step[1];
    }
  }
  return commands.join("");
}
