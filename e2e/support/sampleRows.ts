/** Accessible names of the sample workouts' rows. */
export const WORKOUT_ROWS = {
  indoorRide: /^Indoor ride\..*59:00/,
  brokenRun: /^Run\..*49:24/,
  spikedRun: /^Run\..*33:05/,
  routelessRun: /^Run\..*42:00/,
  pausedHike: /^Hike\./,
};
