export const onboarding = {
  tagline: "Fix a broken route, or merge an indoor ride with your watch workout.",
  local: { title: "Everything stays on this phone", description: "No account, no server" },
  preview: {
    title: "You see every change first",
    description: "Nothing is written until you say so",
  },
  original: { title: "Your original is never touched", description: "Every repair can be undone" },
  connect: "Connect Health",
  skip: "Skip",
  start: "Get started",
} as const;

export const settings = {
  title: "Settings",
  healthStore: "$t(health.name)",
  access: {
    unavailable: "Not available on this device",
    installRequired: "Needs to be installed or updated",
    notConnected: "Not connected. Tap to connect.",
    read: {
      notRequested: "Reading: not asked yet",
      requested: "Reading: as you chose in $t(health.shortName)",
      granted: "Reading: allowed",
      denied: "Reading: not allowed",
    },
    write: {
      notRequested: "Writing: asked at your first repair",
      granted: "Writing: allowed",
      partial: "Writing: partly allowed",
      denied: "Writing: not allowed",
    },
  },
  preferences: "Preferences",
  units: "Units",
  unitSystems: { metric: "Kilometers", imperial: "Miles" },
  defaultActivity: "Default activity",
  defaultActivityHint: "For files that don’t say what they are.",
  appearance: "Appearance",
  appearances: { system: "System", dark: "Dark", light: "Light" },
  yourData: "Your data",
  analytics: "Usage analytics",
  analyticsHint: "Counts which features you use. Stays on this phone.",
  deleteAll: "Delete all local data",
  deleteTitle: "Delete all local data?",
  deleteMessage:
    "Imported files, edits, drafts and repair history are removed from this phone, and finished repairs can no longer be undone here. Workouts in $t(health.name) stay as they are.",
  deleteConfirm: "Delete everything",
  deleted: "All local data deleted",
  about: "About",
  aboutText:
    "Routemend repairs broken, missing and incomplete workout routes. It has no account and no server, and it works offline.",
  version: "Version {{version}}",
} as const;

export const privacy = {
  title: "Privacy",
  local: {
    title: "Your data stays here",
    description:
      "Files, routes and health data are stored only on this phone and are left out of cloud backups. Routemend has no account and makes no network requests.",
  },
  reading: {
    title: "What Routemend reads",
    description:
      "With your permission: workouts with their routes, heart rate, energy, distance, power, cadence and related samples, to show what is broken and to copy them into a repair.",
  },
  writing: {
    title: "What Routemend writes",
    description:
      "Only the workout that you saw in Preview, when you tap Write. It never changes or deletes what another app recorded.",
  },
  exports: {
    title: "Exports",
    description:
      "A file leaves the app only when you export it. You can hide its start and finish first.",
  },
  analytics: {
    title: "Usage analytics",
    description:
      "The name and time of an action, with a random identifier, kept on this phone. No health, file or route content. Turning analytics off erases them.",
  },
  deletion: {
    title: "Deleting your data",
    description:
      "“Delete all local data” in Settings erases your files, repairs and analytics. Workouts in $t(health.name) stay.",
  },
} as const;
