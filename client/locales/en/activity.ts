export const activityTypes = { run: "Run", ride: "Ride", walk: "Walk", other: "Other" } as const;

export const sports = {
  ...activityTypes,
  other: "Workout",
  hike: "Hike",
  swim: "Swim",
  row: "Rowing",
  ski: "Skiing",
  skate: "Skating",
  paddle: "Paddling",
} as const;

export const indoorSports = {
  ...sports,
  run: "Indoor run",
  ride: "Indoor ride",
  walk: "Indoor walk",
  other: "Indoor workout",
  swim: "Pool swim",
  row: "Indoor rowing",
} as const;

export const stats = {
  distance: "Distance",
  duration: "Duration",
  movingTime: "Moving",
  pace: "Pace",
  speed: "Speed",
  energy: "Energy",
  elevation: "Elevation",
  elevationGain: "Elev. gain",
  heartRate: "Heart rate",
  averageHeartRate: "Avg HR",
  power: "Power",
  averagePower: "Avg power",
  cadence: "Cadence",
  points: "Points",
  average: "avg {{value}}",
} as const;

/** Lower case, for use inside a sentence. */
export const dataTypes = {
  workout: "workouts",
  route: "route",
  distance: "distance",
  partOfDistance: "part of the distance",
  energy: "active energy",
  basalEnergy: "resting energy",
  totalEnergy: "total energy",
  steps: "steps",
  swimmingStrokes: "swimming strokes",
  heartRate: "heart rate",
  power: "power",
  cadence: "cadence",
  speed: "speed",
  strideLength: "stride length",
  verticalOscillation: "vertical oscillation",
  groundContactTime: "ground contact time",
  pauses: "paused time (duration and pace will change)",
  elevationGain: "elevation gain",

  multisportLegs: "multisport legs",
} as const;
