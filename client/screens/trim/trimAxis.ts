import {
  findIndexAtDistanceM,
  findIndexAtElapsedSec,
  getDistanceMAtIndex,
  getElapsedSecAtIndex,
  type TrackProfile,
} from "@/lib/track/profile";
import type { Formatter } from "@/locales/formatter";

/** The scale of the trim sliders: elapsed seconds, or meters for a file without times. */
export interface TrimAxis {
  maximum: number;
  getPosition(index: number): number;
  findIndex(position: number): number;
  formatPosition(position: number): string;
}

export function createTrimAxis(profile: TrackProfile, formatter: Formatter): TrimAxis {
  if (profile.durationSec === null) {
    return {
      maximum: Math.ceil(profile.totalDistanceM),
      getPosition: (index) => getDistanceMAtIndex(profile, index),
      findIndex: (distanceM) => findIndexAtDistanceM(profile, distanceM),
      formatPosition: (distanceM) => formatter.formatDistance(distanceM).text,
    };
  }
  return {
    maximum: Math.ceil(profile.durationSec),
    getPosition: (index) => getElapsedSecAtIndex(profile, index),
    findIndex: (elapsedSec) => findIndexAtElapsedSec(profile, elapsedSec),
    formatPosition: formatter.formatElapsedTime,
  };
}
