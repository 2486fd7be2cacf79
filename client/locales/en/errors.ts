import type { ImportErrorCode } from "@/lib/formats/types";
import type { ExportErrorCode } from "@/services/export/exportError";
import type { JobError } from "@/services/repair/model";

const codes = {
  emptyFile: "This file is empty. If it is in cloud storage, download it first.",
  unsupportedFormat:
    "This isn’t a GPX, FIT or TCX file. Export the activity again in one of those formats.",
  htmlPage: "This is a web page, not a recording. Sign in to the site and download the file again.",
  imageFile: "This is a picture, not a recording. Choose a GPX, FIT or TCX file.",
  zipArchive: "This is a ZIP archive. Unzip it and choose the files inside.",
  malformedXml: "This file is damaged and can’t be read. Export it again.",
  corruptFile: "This file is damaged and can’t be read. Export it again.",
  nestingTooDeep: "This file is nested far deeper than any recording, so it wasn’t read.",
  noTrackPoints: "No track points in this file.",
  fileTooLarge: "This file is over the limit of 50 MB.",
  tooManyPoints: "This file is over the limit of 500,000 points.",
  unreadableFile: "This file couldn’t be opened. If it is in cloud storage, download it first.",

  noRouteToExport: "There is no route to export.",
  routeFullyHidden: "Nothing is left of the route once its start and finish are hidden.",

  storageFull:
    "This phone is out of space. Free some up and try again. What you had saved is safe.",
  storageFailure: "Routemend couldn’t use this phone’s storage. Try again.",
  newerDatabase:
    "Your data was saved by a newer version of Routemend and hasn’t been touched. Update the app to open it.",
  fileNotFound: "This file has been deleted.",
  jobNotFound: "This repair has been deleted.",

  healthUnavailable: "$t(health.name) isn’t available on this device.",
  readDenied: "Routemend doesn’t have permission to read from $t(health.name).",
  writeDenied:
    "Routemend doesn’t have permission to write to $t(health.name). $t(health.settingsPath)",
  routeConsentDenied: "The route wasn’t shared with Routemend.",
  routeConsentRequired: "This route needs your permission first. Open the workout to give it.",
  deviceLocked:
    "$t(health.name) can’t be used while the phone is locked. Keep it unlocked and try again.",
  rateLimited: "$t(health.name) is busy. Wait a few minutes and try again.",
  workoutNotFound: "This workout is no longer in $t(health.name).",
  invalidDraft:
    "This workout has values that $t(health.name) doesn’t accept. Change the setup and try again.",
  storeFailure: "$t(health.name) didn’t respond as expected. Wait a moment and try again.",

  targetDeleted: "The original workout is no longer in $t(health.name).",
  targetChanged: "The original workout has changed since your preview. Review the draft again.",
  replacementExists:
    "Routemend has already written this workout. Undo that repair in the Repair tab, or repair the new workout instead.",
  repairBlocked: "This repair can’t be written as it is set up.",
  verificationFailed: "The saved workout didn’t match the preview.",
  writeInterrupted: "The write was interrupted before it finished.",
  replacementIsOnlyCopy:
    "The original is gone, so the new workout was kept as your only copy. Check that it is complete.",
  undoIncomplete:
    "Undo didn’t finish, so the new workout may be incomplete. Keep your original and undo again.",
  invalidOffset: "Enter whole seconds from −3600 to 3600.",
  unexpectedError: "Something unexpected happened. Try again.",
} as const satisfies Record<ImportErrorCode | ExportErrorCode | JobError["code"], string>;

export const errors = {
  codes,
  fatalTitle: "Routemend hit a problem",
  missingPermissions: "Turn on: {{types}}.",
  onlyWaypoints_one: "It has only {{count, number}} waypoint, and no recorded route.",
  onlyWaypoints_other: "It has only {{count, number}} waypoints, and no recorded route.",
  onlyInvalidPoints_one: "Its only point has no valid coordinates.",
  onlyInvalidPoints_other: "None of its {{count, number}} points has valid coordinates.",
} as const;
