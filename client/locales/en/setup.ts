export const modes = {
  merge: {
    title: "Merge GPX into workout",
    description: "Route and power from the file, heart rate and energy from your watch",
  },
  fillGaps: { title: "Fill gaps only", description: "Keep your route, add only what is missing" },
  removeSpikes: { title: "Remove spikes", description: "Clean up your route. No file needed" },
  replaceRoute: { title: "Replace route only", description: "Keep every sample, swap the route" },
  newFromGpx: { title: "New workout from GPX", description: "For an activity your watch missed" },
} as const;

export const blockers = {
  fileRequired: { title: "No file is chosen", message: "Choose a file for this repair." },
  workoutRequired: { title: "No workout is chosen", message: "Choose a workout for this repair." },
  noOverlap: {
    title: "The file and the workout don’t overlap",
    message: "Nothing can be written. Choose another file or workout, or change the time offset.",
  },
  fileHasNoTimes: {
    title: "This file has no times",
    message: "A planned route can only replace a workout’s route or fill its gaps.",
  },
  fileHasNoRoute: {
    title: "This file has no route",
    message: "Merge it instead to use its power, cadence and distance.",
  },
  fileIsEmpty: {
    title: "Too little of this file is left",
    message: "Undo a trim, restore a segment, or choose another file.",
  },
  workoutHasNoRoute: {
    title: "This workout has no route",
    message: "Merge the file instead to add one.",
  },
  noGapsToFill: {
    title: "This route has no gaps to fill",
    message: "Choose another kind of repair.",
  },
  fileDoesNotCoverGaps: {
    title: "The file doesn’t cover the gaps",
    message: "Check the time offset, or choose another file.",
  },
  noSpikesFound: { title: "This route has no spikes", message: "Choose another kind of repair." },
} as const;

export const setup = {
  title: "Set up repair",
  errorTitle: "Couldn’t load this repair",
  mode: "What to do",
  sources: "Sources",
  timing: "Timing",
  data: "Options",
  preview: "Preview",
  draftSaved: "Draft saved",
  file: "File",
  workout: "Workout",
  choose: { file: "Choose a file", workout: "Choose a workout" },
  empty: {
    file: { title: "GPX file", caption: "The recording to take data from" },
    workout: { title: "Workout", caption: "The one to repair, from $t(health.name)" },
  },
  sameTime: "Same time",
  noFiles: "Import the recording from your other device or indoor platform.",
  noMatchingFile: "None of your files is from the time of this workout.",
  nearbyWorkouts: "Around {{date}}",
  noNearbyWorkouts: "No workouts around {{date}}",
  otherWorkouts: "Latest workouts",
  offset: {
    label: "Time offset",
    seconds: "Seconds to add to the file",
    hint: "Moves the file in time if its clock was off.",
    autoAlign: "Auto-align",
    useOverlap: "Use best overlap instead",
    earlier: "One second earlier",
    later: "One second later",
    type: "Time offset {{offset}}. Type a value",
  },
  evidence: {
    position: "Matched on where you were.",
    heartRate: "Matched on the heart rate in both recordings.",
    power: "Matched on the power in both recordings.",
    cadence: "Matched on the cadence in both recordings.",
    speed: "Matched on the speed in both recordings.",
    powerAgainstHeartRate: "Matched the file’s power to your heart rate.",
    overlap: "Placed for the best overlap, from start and end times alone.",
  },
  timeZone: {
    title: "Correct the time zone",
    description: "The file fits this workout after a shift of {{shift}}.",
  },
  extend: {
    title: "Extend to the file’s end",
    overrun: "The file runs {{duration}} longer. Did your watch stop early?",
    description: "The workout lasts as long as the file.",
  },
  removeSpikes: {
    title: "Remove GPS spikes",
    description: "Heart rate and power are kept.",
  },
  metricSources: "Data sources",
  sourceNames: { gpx: "File", workout: "Workout", none: "None", repairedRoute: "New route" },
  sourceBlockers: {
    fixedByMode: "This kind of repair limits the choice.",
    missingInFile: "Not in the file.",
    missingInWorkout: "Not in the workout.",
    fileHasNoTimes: "The file has no times.",
  },
} as const;
