export const track = {
  noRoute: "No route",
  noTimes: "No times",
  pointCount_zero: "No route",
  pointCount_one: "{{count, number}}\u00A0point",
  pointCount_other: "{{count, number}}\u00A0points",
  problemCount_one: "{{count, number}} problem",
  problemCount_other: "{{count, number}} problems",
  problemsFound_one: "{{count, number}} problem found",
  problemsFound_other: "{{count, number}} problems found",
  routeSummary_zero: "Route of {{distance}} with no problems",
  routeSummary_one: "Route of {{distance}} with {{count, number}} problem",
  routeSummary_other: "Route of {{distance}} with {{count, number}} problems",
  diagnosis: "Route check",
  intactTitle: "No problems found",
  intactMessage: "No spikes, lost signal or broken times.",
  nameAtTime: "{{name}} at {{time}}",
  segmentTitle: "Segment {{number}}",
  otherGaps: "Stops and other gaps",
  showRows_one: "Show {{count, number}} gap",
  showRows_other: "Show {{count, number}} gaps",
  showMore: "Show {{count, number}} more",
  showLess: "Show less",
} as const;

export const problems = {
  spike: {
    name: "GPS spike",
    effect: "Adds {{distance}}",
    workoutFix: "A repair removes it. No file needed.",
  },
  signalLoss: {
    name: "Signal lost",
    effect: "{{duration}} · {{distance}} in a straight line",
    fileFix: "Only another recording can fill it.",
    workoutFix: "Fill it from another recording.",
  },
  jump: {
    name: "Position jumps",
    effect: "Adds {{distance}} at an impossible speed",
    fileFix: "Trim the file, or check its activity type.",
    workoutFix: "Replace the route from a file.",
  },
  missingTimes: {
    name: "Times are missing",
    effect_one: "{{count, number}} point has no time",
    effect_other: "{{count, number}} points have no time",
    fileFix: "The route can still repair a workout.",
    workoutFix: "Replace the route from a file.",
  },
  backwardsTime: {
    name: "The clock runs backwards",
    effect_one: "{{count, number}} point is out of order",
    effect_other: "{{count, number}} points are out of order",
    fileFix: "A repair puts the route in order.",
    workoutFix: "A repair puts the route in order.",
  },
  overlappingSegments: {
    name: "Segments overlap",
    effect: "Segment {{segmentNumber}} repeats {{duration}} of the recording",
    fileFix: "Drop the repeated segment.",
    workoutFix: "Replace the route from a file.",
  },
  missingStart: {
    name: "The start is missing",
    effect: "The route begins {{duration}} late",
    fileFix: "Only another recording can fill it.",
    workoutFix: "Fill it from another recording.",
  },
  missingEnd: {
    name: "The end is missing",
    effect: "The route stops {{duration}} early",
    fileFix: "Only another recording can fill it.",
    workoutFix: "Fill it from another recording.",
  },
} as const;

export const gaps = {
  stop: "Stop",
  signalLoss: "Pause",
  sparseRecording: "Sparse recording",
  segmentBreak: "Segment break",
} as const;
