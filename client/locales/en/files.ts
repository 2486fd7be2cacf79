export const files = {
  title: "Files",
  import: "Import",
  count_one: "{{count, number}} file",
  count_other: "{{count, number}} files",
  emptyTitle: "No GPX files yet",
  emptyMessage: "Import a GPX, FIT or TCX file to see its route and what is broken.",
  errorTitle: "Couldn’t load your files",
  delete: "Delete file",
  deleteTitle: "Delete this file?",
  deleteMessage:
    "“{{name}}” and your edits are removed from Routemend. Workouts in $t(health.name) stay as they are.",
  deleted: "File deleted",
  usedByDrafts_one: "A draft uses this file",
  usedByDrafts_other: "{{count, number}} drafts use this file",
  usedByDraftsMessage_one: "It is deleted too. Finished repairs stay.",
  usedByDraftsMessage_other: "They are deleted too. Finished repairs stay.",
} as const;

export const importing = {
  progressTitle_one: "Importing",
  progressTitle_other: "Importing {{count, number}} files",
  failedTitle_one: "Couldn’t import this file",
  failedTitle_other: "Couldn’t import these files",
  resultTitle: "Imported {{importedCount, number}} of {{count, number}}",
  nothingSaved: "Nothing was saved.",
  pickAgain: "Choose another file",
  duplicateTitle: "Already imported",
  duplicate: "You imported this file on {{date}}.",
  useExisting: "Use the existing file",
  warnings: {
    droppedPoints: {
      title_one: "{{count, number}} point left out",
      title_other: "{{count, number}} points left out",
      message: "Their coordinates are missing or not on Earth.",
    },
    truncatedFile: {
      title: "This file ends early",
      message:
        "The recording was cut off, perhaps by a dead battery. Every complete point was imported.",
    },
  },
} as const;

export const fileDetail = {
  errorTitle: "Couldn’t open this file",
  useInRepair: "Use in repair",
  rename: "Rename",
  name: "Name",
  nameRequired: "Enter a name.",
  activityType: "Activity type",
  activityTypeHint:
    "The type decides which speeds count as impossible, and what a new workout is saved as.",
  trim: "Trim start and end",
  trimmed: "Trimmed",
  edits: "Your edits",
  savingEdit: "Saving your edit",
  updating: "Updating the route and totals",
  removeSpike: "Remove",
  removeAllSpikes: "Remove all spikes",
  spikesRemoved_one: "{{count, number}} spike removed",
  spikesRemoved_other: "{{count, number}} spikes removed",
  segments: "Segments",
  dropSegment: "Drop",
  restoreSegment: "Restore",
  segmentExcluded: "Left out of totals, exports and repairs.",
  importedOn: "Imported {{date}}",
} as const;

export const segment = {
  exclude: "Exclude segment",
  include: "Include segment",
  lastSegment: "A file keeps at least one segment.",
  excludedTitle: "This segment is excluded",
  noChartsTitle: "Nothing to chart",
  noChartsMessage: "This segment has no speed, sensor or elevation data.",
} as const;

export const trim = {
  title: "Trim",
  start: "Start",
  end: "End",
  earlier: "{{label}}: one point earlier",
  later: "{{label}}: one point later",
  save: "Save trim",
  routeSummary: "Trimmed route of {{distance}}",
  hint: "Nothing is deleted. You can undo a trim at any time.",
  tooShortTitle: "Too short to trim",
  tooShortMessage: "This file covers no time or distance.",
} as const;

export const exporting = {
  fileTitle: "Export GPX",
  fileMessage: "A GPX file with your edits, including time, elevation and sensor data.",
  workoutTitle: "Export route as GPX",
  workoutMessage: "A GPX file with this workout’s route and heart rate.",
  periodTitle: "Export routes",
  periodMessage: "One ZIP file, with a GPX file for every workout that has a route.",
  archiveName: "Routemend routes",
  period: "Period",
  periods: { month: "30 days", quarter: "90 days", year: "1 year", all: "All" },
  hideEnds: "Hide start and finish",
  hideNothing: "Off",
  hideEndsHint:
    "Leaves out both ends of the route, so that a shared file doesn’t show where you live.",
  confirm: "Export",
  progress: "Preparing the file",
  failed: "Couldn’t export",
  exportedCount_zero: "No route was exported",
  exportedCount_one: "{{count, number}} route exported",
  exportedCount_other: "{{count, number}} routes exported",
  skippedCount_one: "{{count, number}} route left out",
  skippedCount_other: "{{count, number}} routes left out",
} as const;
