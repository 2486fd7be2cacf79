import round from "lodash/round";

import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "@/lib/track/distance";
import { allocateTrack, type Track } from "@/lib/track/model";

import { simulateActivity, type ActivitySpec } from "./activity";
import { createDrift, createRandom } from "./random";

const ORIGIN = { latitude: 55.86, longitude: -3.52 };
export const METERS_PER_DEGREE_EAST =
  METERS_PER_DEGREE * Math.cos(ORIGIN.latitude * RADIANS_PER_DEGREE);
const GPS_CORRELATION_SEC = 60;

export interface DeviceSpec {
  /** Two devices on one activity need different seeds for independent GPS error. */
  seed: number;
  intervalSec: number;
  gpsErrorM: number;
  sensors: readonly ("heartRate" | "cadence" | "power")[];
}

export const DEVICES = {
  watch: { seed: 1, intervalSec: 1, gpsErrorM: 1.6, sensors: ["heartRate"] },
  runningWatch: { seed: 2, intervalSec: 1, gpsErrorM: 1.4, sensors: ["heartRate", "cadence"] },
  phone: { seed: 3, intervalSec: 2, gpsErrorM: 2, sensors: [] },
  bikeComputer: {
    seed: 4,
    intervalSec: 1,
    gpsErrorM: 1.5,
    sensors: ["heartRate", "cadence", "power"],
  },
  indoorTrainer: { seed: 5, intervalSec: 1, gpsErrorM: 0, sensors: ["cadence", "power"] },
  routePlanner: { seed: 6, intervalSec: 4, gpsErrorM: 0, sensors: [] },
} satisfies Record<string, DeviceSpec>;

/** Returns what `device` records of the activity. Equal arguments give equal tracks. */
export function generateTrack(activity: ActivitySpec, device: DeviceSpec): Track {
  const random = createRandom(activity.seed * 31 + device.seed);
  const correlationSteps = GPS_CORRELATION_SEC / device.intervalSec;
  const getEastErrorM = createDrift(random, device.gpsErrorM, correlationSteps);
  const getNorthErrorM = createDrift(random, device.gpsErrorM, correlationSteps);
  const getElevationErrorM = createDrift(random, device.gpsErrorM / 3, correlationSteps);
  const states = simulateActivity(activity).filter(
    (_, second) => second % device.intervalSec === 0,
  );

  const track = allocateTrack(states.length);
  states.forEach((state, index) => {
    const eastM = state.x + getEastErrorM();
    const northM = state.y + getNorthErrorM();
    track.latitude[index] = round(ORIGIN.latitude + northM / METERS_PER_DEGREE, 7);
    track.longitude[index] = round(ORIGIN.longitude + eastM / METERS_PER_DEGREE_EAST, 7);
    track.elevationM[index] = round(state.elevationM + getElevationErrorM(), 1);
    track.timeMs[index] = activity.startMs + index * device.intervalSec * 1000;
    for (const sensor of device.sensors) track[sensor][index] = Math.round(state[sensor]);
  });
  return track;
}
