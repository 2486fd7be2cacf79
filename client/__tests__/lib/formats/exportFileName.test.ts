import moment from "moment";
import "moment/locale/ar";

import { buildExportFileName, createUniqueFileNameBuilder } from "@/lib/formats/exportFileName";

const DATE_MS = new Date(2024, 5, 1, 23, 30).getTime();

it.each([
  ["Lake loop", "Lake loop"],
  ["朝ラン 🏃", "朝ラン 🏃"],
  ["../../etc/passwd", "etc-passwd"],
  ['a:b*?"<>|\\c#d%e', "a-b-c-d-e"],
  ["a\0\nb\u202ec\ud800", "a-b-c"],
  [" . ", "Route"],
])("names the export of %j", (name, expectedName) => {
  expect(buildExportFileName(name, DATE_MS)).toBe(`${expectedName}-20240601.gpx`);
});

it("shortens a long name by bytes, between characters", () => {
  expect(buildExportFileName(`a${"🏃".repeat(200)}`, DATE_MS)).toBe(
    `a${"🏃".repeat(29)}-20240601.gpx`,
  );
});

it("writes Latin digits in a locale with other digits", () => {
  moment.locale("ar");
  expect(buildExportFileName("Run", DATE_MS)).toBe("Run-20240601.gpx");
});

it("numbers names that are equal apart from case", () => {
  const buildUniqueFileName = createUniqueFileNameBuilder();
  expect(["Run", "run", "Ride", "Run"].map((name) => buildUniqueFileName(name, DATE_MS))).toEqual([
    "Run-20240601.gpx",
    "run-20240601-2.gpx",
    "Ride-20240601.gpx",
    "Run-20240601-3.gpx",
  ]);
});
