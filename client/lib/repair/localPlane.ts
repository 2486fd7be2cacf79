import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "../track/distance";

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
