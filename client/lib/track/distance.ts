import type { Track } from "./model";

const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Haversine distance in meters between two positions in degrees. */
export function computeDistanceM(
  startLatitude: number,
  startLongitude: number,
  endLatitude: number,
  endLongitude: number,
): number {
  const latitudeSine = Math.sin(((endLatitude - startLatitude) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((endLongitude - startLongitude) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(startLatitude * RADIANS_PER_DEGREE) * Math.cos(endLatitude * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosineProduct * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Distance in meters between two records of `track`; NaN if either has no position. */
export function computeStepDistanceM(track: Track, startIndex: number, endIndex: number): number {
  const { latitude, longitude } = track;
  return computeDistanceM(
    latitude[startIndex],
    longitude[startIndex],
    latitude[endIndex],
    longitude[endIndex],
  );
}

/** Returns the equivalent longitude, or longitude difference, from -180 to 180. */
export function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** Returns how far `longitude` is east of `originLongitude`, for nearby positions. */
export function computeEastM(longitude: number, originLongitude: number, latitude: number): number {
  const degrees = wrapLongitude(longitude - originLongitude);
  return degrees * METERS_PER_DEGREE * Math.cos(latitude * RADIANS_PER_DEGREE);
}

export function computeNorthM(latitude: number, originLatitude: number): number {
  return (latitude - originLatitude) * METERS_PER_DEGREE;
}
