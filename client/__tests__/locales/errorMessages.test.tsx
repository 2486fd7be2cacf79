import { ImportError } from "@/lib/formats/types";
import { errors } from "@/locales/en/errors";
import { describeError, getErrorMessage } from "@/locales/errorMessages";
import { selectHealthStoreWording } from "@/locales/i18n";

const GENERIC_MESSAGE = "Something unexpected happened. Try again.";

beforeEach(() => selectHealthStoreWording("appleHealth"));

test("a coded error shows its sentence and not its technical message", () => {
  const error = new ImportError("fileTooLarge", "sizeBytes exceeds the limit.");
  expect(getErrorMessage(error)).toBe("This file is over the limit of 50 MB.");
});

test.each([new TypeError("x is undefined"), "text", null])(
  "%p shows the generic message",
  (error) => {
    expect(getErrorMessage(error)).toBe(GENERIC_MESSAGE);
  },
);

test("an unknown code shows the generic message", () => {
  expect(describeError({ code: "invalidJobState", details: {} })).toBe(GENERIC_MESSAGE);
});

test("missing permissions are listed by their user-facing names", () => {
  const details = { missingPermissions: ["route", "energy"] };
  expect(describeError({ code: "writeDenied", details })).toMatch(
    /Turn on: route, active energy\.$/,
  );
});

test.each([
  [{ waypointCount: 1 }, "It has only 1 waypoint, and no recorded route."],
  [{ waypointCount: 1200 }, "It has only 1,200 waypoints, and no recorded route."],
  [{ droppedPointCount: 3 }, "None of its 3 points has valid coordinates."],
])("a file without track points and with %j says why", (details, expected) => {
  expect(describeError({ code: "noTrackPoints", details })).toBe(
    `No track points in this file. ${expected}`,
  );
});

test.each([
  ["appleHealth", "Health Connect"],
  ["healthConnect", "Apple"],
] as const)("with %s, no message has a placeholder or mentions %s", (storeName, otherName) => {
  selectHealthStoreWording(storeName);
  const messages = Object.keys(errors.codes).map((code) => describeError({ code, details: {} }));
  const pattern = new RegExp(`\\$t\\(|\\{\\{|health\\.\\w|${otherName}`);
  expect(messages.filter((message) => pattern.test(message))).toEqual([]);
});
