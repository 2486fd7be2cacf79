export const drawing = {
  route: {
    none: "No route",
    noneMessage: "This recording has no GPS positions.",
    expand: "Show route full screen",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
    resetZoom: "Show the whole route",
    start: "Start",
    finish: "Finish",
    gap: "Gap",
    spike: "GPS spike",
    filled: "From the file",
  },
  chart: {
    spokenSummary: "{{title}} chart over {{length}}, between {{min}} and {{max}}. {{summary}}",
  },
  overlay: {
    file: "{{metric}} in the file",
    workout: "{{metric}} in the workout",
    metrics: { heartRate: "Heart rate", power: "Power", cadence: "Cadence", speed: "Speed" },
    spokenSummary:
      "{{file}}, drawn over {{workout}}. Their peaks line up when the timing is right.",
  },
  timelines: {
    title: "Timelines",
    file: "File",
    workout: "Workout",
    overlap: "{{percent}} overlap",
    noOverlap: "No overlap · {{duration}} apart",
  },
} as const;
