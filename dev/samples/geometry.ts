import { interpolateValue } from "./random";

/** Meters east and north of an origin. */
export interface Point {
  x: number;
  y: number;
}

function computeLengthM(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return {
    x: interpolateValue(start.x, end.x, fraction),
    y: interpolateValue(start.y, end.y, fraction),
  };
}

export function rotatePoint({ x, y }: Point, angleRad: number): Point {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function scalePolyline(points: Point[], lengthM: number): Point[] {
  const stepLengthsM = points.slice(1).map((point, index) => computeLengthM(points[index], point));
  const factor = lengthM / stepLengthsM.reduce((sum, stepM) => sum + stepM, 0);
  return points.map(({ x, y }) => ({ x: x * factor, y: y * factor }));
}

/** One pass of Chaikin's corner cutting; the end points stay. */
export function smoothPolyline(points: Point[]): Point[] {
  const cutPoints = points
    .slice(1)
    .flatMap((end, index) =>
      [0.25, 0.75].map((part) => interpolatePoint(points[index], end, part)),
    );
  return [points[0], ...cutPoints, points[points.length - 1]];
}

/** Returns points `spacingM` apart along the polyline. */
export function resamplePolyline(points: Point[], spacingM: number): Point[] {
  const resampled: Point[] = [];
  let offsetM = 0;
  for (let index = 1; index < points.length; index++) {
    const lengthM = computeLengthM(points[index - 1], points[index]);
    for (; offsetM < lengthM; offsetM += spacingM) {
      resampled.push(interpolatePoint(points[index - 1], points[index], offsetM / lengthM));
    }
    offsetM -= lengthM;
  }
  return resampled;
}
