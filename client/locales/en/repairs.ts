export const repairs = {
  title: "Repair",
  errorTitle: "Couldn’t load your repairs",
  emptyTitle: "No repairs yet",
  emptyMessage: "Fix the route of a watch workout, or merge an indoor ride into it.",
  start: "Start a repair",
  continue: "Continue repair",
  untitled: "New repair",
  drafts: "Drafts",
  history: "History",
  states: {
    draft: "Draft",
    previewed: "Previewed",
    writing: "Writing",
    written: "Written",
    failed: "Failed",
  },
  delete: "Delete draft",
  deleteTitle: "Delete this draft?",
  deleteMessage: "The draft for “{{name}}” is removed. The file and the workout stay.",
  deleted: "Draft deleted",
} as const;

export const result = {
  title: "Result",
  savedTitle: "Saved to $t(health.shortName)",
  failedTitle: "Not saved",
  incompleteTitle: "Check this workout",
  cause: "What happened",
  unreadable: "Couldn’t check the new workout",
  openHealth: "Open $t(health.shortName)",
  review: "Review draft",
  rolledBack: {
    title: "$t(health.name) is unchanged",
    description: "Nothing was added, and nothing was removed.",
  },
  rollbackPending: {
    title: "Keep your original",
    description:
      "Part of the new workout may show in $t(health.name). Routemend removes it as soon as it can.",
  },
  draftKept: { title: "Your draft is kept", description: "You’ll find it in the Repair tab." },
  reminder: {
    label: "One step left",
    title: "Remove the original",
    message:
      "Until you do, this workout counts twice. It is the one from {{source}} at {{time}}. $t(health.removalSteps)",
    earlierRepairMessage:
      "Until you do, this workout counts twice. Two at {{time}} are from {{source}}: check the new one, then delete the one that was added first.",
  },
  lostData: {
    title: "The new workout lacks something",
    message: "Deleting the original loses what only it has: {{types}}.",
  },
  originalRemoved: {
    title: "All done",
    message: "The workout that this one replaces is no longer in $t(health.name).",
  },
  undo: "Undo this repair",
  undoTitle: "Undo this repair?",
  undoMessage:
    "The workout that Routemend wrote is deleted from $t(health.name), and this repair becomes a draft again.",
  undoConfirm: "Undo repair",
  undone: "Repair undone",
  deleteOnlyCopy: "Delete the only copy",
  onlyCopy: {
    title: "This is your only copy",
    message:
      "The original is gone. If you undo, this workout is lost for good. An export keeps only its route and heart rate.",
    noExportMessage:
      "The original is gone. If you undo, this workout is lost for good, and it has no route to export.",
    export: "Export it first",
  },
} as const;
