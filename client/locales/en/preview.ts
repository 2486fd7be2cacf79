export const preview = {
  title: "Preview",
  errorTitle: "Couldn’t build the preview",
  edit: "Change setup",
  write: "Write to $t(health.shortName)",
  compare: "Compare routes",
  before: "Before",
  after: "After",
  filledLegend: "● From the file",
  routeSummary: { before: "Original route of {{distance}}", after: "New route of {{distance}}" },
  totals: "What will be written",
  samples: "Number of samples",
  routePoints: "Route points",
  changes: "Changes",
  nothing: "none",
  spokenChange: "{{label}}: from {{beforeText}} to {{afterText}}",
  alreadyRepaired: "Already in $t(health.name)",
  timeZoneTitle: "Wrong time zone?",
  writingTitle: "Writing to $t(health.shortName)",
  writingMessage: "Keep Routemend open. Your original isn’t touched.",
  writingLabel: "Saving and checking",
  writeCancelled: "Cancelled. Nothing was written.",
} as const;

export const warnings = {
  lowOverlap: {
    title: "Little overlap",
    message: "The file covers only {{percent}} of the workout. Check that they belong together.",
  },
  activityTypeMismatch: {
    title: "Different activities",
    message: "The file is marked as “{{type}}”. The new workout keeps the original’s type.",
  },
  distanceMismatch: {
    title: "Distance and route disagree",
    message:
      "The workout keeps its {{workoutDistance}}, but the new route is {{routeDistance}} long.",
    action: "Use {{routeDistance}}",
  },
  routeLengthMismatch: {
    title: "Is this the right route?",
    message: "The route is {{routeDistance}} long, and you covered {{workoutDistance}}.",
  },
  unfilledGaps: {
    title: "Some gaps remain",
    message_one: "The file doesn’t cover {{count, number}} gap.",
    message_other: "The file doesn’t cover {{count, number}} gaps.",
  },
  untimedRoute: {
    title: "Part of the route is left out",
    message: "{{distance}} of it has missing or repeated times and can’t be written.",
  },
  uncoveredDistance: {
    title: "The file misses part of the workout",
    message:
      "Your watch measured {{distance}} that isn’t in the file. The new workout won’t have it.",
    action: "Keep the watch’s distance",
  },
  possiblyHiddenData: {
    title: "Is something missing?",
    message:
      "Routemend found no {{types}}. If the original shows this in $t(health.shortName), let Routemend read it and preview again. Otherwise the new workout won’t have it.",
  },
  omittedData: {
    title: "You are leaving data out",
    message: "The new workout won’t have the original’s {{types}}.",
  },
  overlappingWorkout: {
    title: "This may count twice",
    message:
      "{{source}} recorded a workout at the same time. To combine the two, change the setup to a merge.",
  },
  unsupportedData: {
    title: "Not everything can be copied",
    message: "$t(health.name) on this phone can’t take: {{types}}.",
  },
} as const;

export const notes = {
  clippedPoints: {
    title_one: "{{count, number}} point clipped",
    title_other: "{{count, number}} points clipped",
    description: "Recorded before the workout’s start or after its end.",
  },
  pausedPoints: {
    title_one: "{{count, number}} point left out",
    title_other: "{{count, number}} points left out",
    description: "Recorded while the workout was paused.",
  },
  untimedPoints: {
    title_one: "{{count, number}} point left out",
    title_other: "{{count, number}} points left out",
    description: "Their time is missing or repeated.",
  },
  removedSpikes: {
    title_one: "{{count, number}} GPS spike removed",
    title_other: "{{count, number}} GPS spikes removed",
    description: "Only the position is discarded.",
  },
  filledGaps: {
    title_one: "{{count, number}} gap filled",
    title_other: "{{count, number}} gaps filled",
    description: "The rest of your route is unchanged.",
  },
  estimatedTimes: {
    title: "Route times are estimated",
    description: "The file has no times, so they come from the workout.",
  },
  reducedRoute: {
    title: "Route thinned to {{count, number}} points",
    description: "$t(health.name) limits the size of a route. Its shape is kept.",
  },
} as const;
