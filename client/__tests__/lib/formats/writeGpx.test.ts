import { XMLValidator } from "fast-xml-parser";

import { ACTIVITY_TYPES } from "@/lib/track/model";
import { readFile, writeGpxText } from "@test/fileFormats";
import { buildTrack, type TrackOptions } from "@test/trackBuilders";

function writeTrack(options: TrackOptions, name = "Loop"): Promise<string> {
  return writeGpxText({ name, activityType: "ride", track: buildTrack(options) });
}

it("writes a point's elements in schema order, with integer sensor values", async () => {
  const options = { latitude: [47.5], elevationM: 9.5, heartRate: 139.6, cadence: 0, power: 210 };
  expect(await writeTrack(options)).toContain(
    '<trkpt lat="47.5" lon="8"><ele>9.5</ele><time>2024-06-01T10:00:00.000Z</time><extensions>' +
      "<gpxtpx:TrackPointExtension><gpxtpx:hr>140</gpxtpx:hr><gpxtpx:cad>0</gpxtpx:cad>" +
      "</gpxtpx:TrackPointExtension><gpxpx:PowerInWatts>210</gpxpx:PowerInWatts></extensions></trkpt>",
  );
});

it("omits values that are missing or outside the schema's range", async () => {
  const text = await writeTrack({ latitude: [47], timeMs: NaN, heartRate: 300, power: -5 });
  expect(text).toContain('<trkpt lat="47" lon="8"></trkpt>');
});

it("writes a small coordinate without an exponent", async () => {
  expect(await writeTrack({ latitude: [5e-7] })).toMatch(/lat="0\.000000\d+"/);
});

it("writes longitude 180 as -180", async () => {
  expect(await writeTrack({ longitude: [180] })).toContain('lon="-180"');
});

it("skips records and segments without a position", async () => {
  const text = await writeTrack({ latitude: [1, NaN, NaN, 2], segmentStartIndexes: [0, 2, 3] });
  expect(text.match(/<trkseg>|lat="\d"/g)).toEqual(["<trkseg>", 'lat="1"', "<trkseg>", 'lat="2"']);
});

it.each(["A & B <3 🚴", "</name><trkpt/>]]>", "&amp;", "007"])(
  "keeps the name %j as text",
  async (name) => {
    const text = await writeTrack({ recordCount: 1 }, name);
    expect(XMLValidator.validate(text)).toBe(true);
    expect((await readFile(text)).name).toBe(name);
  },
);

it("replaces the characters that XML cannot hold", async () => {
  expect(await writeTrack({}, "a\0b\x1bc\ud800d\uffffe")).toContain("<name>a b c d e</name>");
});

it.each(ACTIVITY_TYPES)("keeps the activity type %s", async (activityType) => {
  const text = await writeGpxText({ name: "Loop", activityType, track: buildTrack() });
  expect((await readFile(text)).activityType).toBe(activityType);
});
