import times from "lodash/times";

import {
  interpolatePoint,
  resamplePolyline,
  rotatePoint,
  scalePolyline,
  smoothPolyline,
  type Point,
} from "./geometry";
import { createRandom, getValueNoise, type Random } from "./random";

export const COURSE_SPACING_M = 5;

const LEG_DIVISION_DEPTH = 5;
const BASE_ELEVATION_M = 18;
const TERRAIN_OCTAVES = [
  { wavelengthM: 2600, weight: 1 },
  { wavelengthM: 800, weight: 0.25 },
  { wavelengthM: 220, weight: 0.04 },
];

export interface CourseSpec {
  seed: number;
  shape: "loop" | "outAndBack";
  distanceM: number;
  /** Share of the legs that follow a street grid; the others are winding roads or paths. */
  streetFraction: number;
  /** Height of the terrain's largest hills. */
  reliefM: number;
}

/** Points COURSE_SPACING_M apart. */
export interface Course {
  points: Point[];
  elevationsM: number[];
}

function createLoopWaypoints(random: Random): Point[] {
  const count = Math.floor(random.getUniform(8, 12));
  const stretch = random.getUniform(1.2, 1.9);
  const curvature = random.getUniform(0.5, 1.3);
  const waypoints = times(count, (index) => {
    const angleRad = ((index + random.getUniform(-0.3, 0.3)) / count) * 2 * Math.PI;
    const { x, y } = rotatePoint({ x: random.getUniform(0.4, 1.2), y: 0 }, angleRad);
    return { x: x * stretch, y: y + curvature * x * x };
  });
  return [...waypoints, waypoints[0]];
}

function createOutboundWaypoints(random: Random): Point[] {
  const waypoints = [{ x: 0, y: 0 }];
  for (let index = 0; index < 7; index++) {
    const step = rotatePoint(
      { x: random.getUniform(0.5, 1.5), y: 0 },
      random.getUniform(-1.3, 1.3),
    );
    waypoints.push({ x: waypoints[index].x + step.x, y: waypoints[index].y + step.y });
  }
  return waypoints;
}

/** Right-angled turns on a grid that is rotated by `gridAngleRad`. */
function createStreetLeg(start: Point, end: Point, gridAngleRad: number, random: Random): Point[] {
  const span = rotatePoint({ x: end.x - start.x, y: end.y - start.y }, -gridAngleRad);
  const blockCount = random.getElement([1, 2, 2, 3]);
  const corners = [{ x: 0, y: 0 }];
  for (let block = 1; block <= blockCount; block++) {
    const getFraction = (): number =>
      block === blockCount ? 1 : (block + random.getUniform(-0.9, 0.9)) / blockCount;
    const x = span.x * getFraction();
    corners.push({ x, y: corners[corners.length - 1].y }, { x, y: span.y * getFraction() });
  }
  return corners
    .map((corner) => rotatePoint(corner, gridAngleRad))
    .map(({ x, y }) => ({ x: start.x + x, y: start.y + y }));
}

/** Recursive midpoint displacement. */
function createBends(start: Point, end: Point, depth: number, random: Random): Point[] {
  if (depth === 0) return [start, end];
  const { x, y } = interpolatePoint(start, end, random.getUniform(0.35, 0.65));
  const offset = random.getNormal() * 0.15;
  const middle = { x: x - (end.y - start.y) * offset, y: y + (end.x - start.x) * offset };
  return [
    ...createBends(start, middle, depth - 1, random),
    ...createBends(middle, end, depth - 1, random).slice(1),
  ];
}

function connectWaypoints(waypoints: Point[], streetFraction: number, random: Random): Point[] {
  const gridAngleRad = random.getUniform(0, Math.PI);
  return waypoints.slice(1).flatMap((end, index) => {
    const start = waypoints[index];
    if (random.getUniform(0, 1) < streetFraction) {
      return createStreetLeg(start, end, gridAngleRad + random.getNormal() * 0.12, random);
    }
    return smoothPolyline(smoothPolyline(createBends(start, end, LEG_DIVISION_DEPTH, random)));
  });
}

/** Depends on position only, so a road has the same height in both directions. */
function getElevationM({ x, y }: Point, { seed, reliefM }: CourseSpec): number {
  return TERRAIN_OCTAVES.reduce(
    (sum, { wavelengthM, weight }) =>
      sum + reliefM * weight * getValueNoise(seed + wavelengthM, x / wavelengthM, y / wavelengthM),
    BASE_ELEVATION_M,
  );
}

export function generateCourse(spec: CourseSpec): Course {
  const random = createRandom(spec.seed);
  const isLoop = spec.shape === "loop";
  const waypoints = isLoop ? createLoopWaypoints(random) : createOutboundWaypoints(random);
  const headingRad = random.getUniform(-0.9, 0.9) + random.getElement([0, Math.PI]);
  const outbound = connectWaypoints(waypoints, spec.streetFraction, random).map((point) =>
    rotatePoint(point, headingRad),
  );
  const polyline = isLoop ? outbound : [...outbound, ...[...outbound].reverse()];
  const points = resamplePolyline(scalePolyline(polyline, spec.distanceM), COURSE_SPACING_M);
  return { points, elevationsM: points.map((point) => getElevationM(point, spec)) };
}
