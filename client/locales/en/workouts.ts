/** The entry of this phone's store is available to other strings as `$t(health.…)`. */
export const healthStores = {
  appleHealth: {
    name: "Apple Health",
    shortName: "Health",
    settingsPath: "In Health, tap your picture, then Apps, then Routemend.",
    removalSteps:
      "Check the new workout first, then delete the old one with “Delete Workout & Data”.",
  },
  healthConnect: {
    name: "Health Connect",
    shortName: "Health Connect",
    settingsPath: "In Health Connect, open App permissions, then Routemend.",
    removalSteps:
      "Check the new workout first, then delete the old one and its data in the app that recorded it.",
  },
} as const;

export const access = {
  label: "Health access",
  grant: "Grant access",
  install: "Get Health Connect",
  openSettings: "Open settings",
  notRequested: {
    title: "See your workouts",
    message:
      "Let Routemend read workouts from $t(health.name) to find the ones with a broken or missing route. Nothing leaves this phone.",
  },
  denied: {
    title: "Access is turned off",
    message: "Routemend isn’t allowed to read workouts. $t(health.settingsPath)",
  },
  installRequired: {
    title: "Health Connect is needed",
    message:
      "Install or update Health Connect to see and repair workouts. Your files work without it.",
  },
  unavailable: {
    title: "No $t(health.name) here",
    message: "This device has no health store. You can still check, edit and export your files.",
  },
  routeConsent: {
    title: "This route needs your permission",
    message: "Another app recorded it, so $t(health.name) asks before sharing it.",
    action: "Show the route",
  },
} as const;

export const workouts = {
  title: "Workouts",
  errorTitle: "Couldn’t load your workouts",
  filter: "Filter by route",
  filters: { all: "All", noRoute: "No route", hasRoute: "Has route" },
  badges: { route: "Route", repaired: "Repaired", replaced: "Replaced", unreadable: "Unreadable" },
  thisWeek: "This week",
  lastWeek: "Last week",
  showMore: "Show more",
  showOlder: "Show older",
  endOfList: "That’s every workout.",
  emptyTitle: "No workouts found in this period",
  emptyMessages: {
    all: "Expected some? Check that Routemend has permission to read workouts. $t(health.settingsPath)",
    noRoute:
      "None is without a route. If one should be, check that Routemend has permission to read workouts.",
    hasRoute:
      "None has a route. If one should, check that Routemend has permission to read routes.",
  },
  checkPermissions: "Check permissions",
  historyLimitedTitle: "Older workouts may be hidden",
  historyLimitedMessage:
    "Health Connect shares only recent weeks until you allow access to past data.",
} as const;

export const workoutDetail = {
  errorTitle: "Couldn’t open this workout",
  repair: "Repair with GPX",
  noRouteTitle: "This workout has no route",
  noRouteMessage: "Add one from the file of your indoor platform or another device.",
  replacedTitle: "You have repaired this workout",
  replacedMessage:
    "Check the new one in $t(health.shortName), then remove this original, or it counts twice.",
} as const;
