import { gzipSync } from "node:zlib";
import { zipSync } from "fflate";

import { readActivityFile } from "@/lib/formats/readActivityFile";
import { createEmptyRecord, TrackBuilder } from "@/lib/formats/trackBuilder";
import { MAX_FILE_SIZE_BYTES, MAX_RECORD_COUNT } from "@/lib/formats/types";
import { createTaskContext, type TaskOptions } from "@/lib/task";
import {
  buildFitFile,
  buildGpxFile,
  buildRecords,
  createFitRecord,
  createFitSession,
  formatGpx,
} from "@test/fileBuilders";
import { readFile } from "@test/fileFormats";

const GPX_FILE = buildGpxFile([buildRecords(500)]);
const FIT_FILE = buildFitFile(buildRecords(500).map(createFitRecord));

describe("refusals", () => {
  it.each([
    ["no bytes", "", "emptyFile"],
    ["whitespace", " \n", "emptyFile"],
    ["plain text", "Shopping list: <milk>", "unsupportedFormat"],
    ["KML", "<kml><Document/></kml>", "unsupportedFormat"],
    ["an HTML document", "<!DOCTYPE html><meta charset=utf-8>", "htmlPage"],
    ["HTML without a DOCTYPE", "<!-- x --><HTML><body>Sign in<br>", "htmlPage"],
    ["a JPEG", Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), "imageFile"],
    ["a HEIC photo", "\0\0\0\x18ftypheic", "imageFile"],
    ["an SVG", "<svg></svg>", "imageFile"],
    ["a ZIP", zipSync({ "a.gpx": GPX_FILE }), "zipArchive"],
    ["only a declaration", '<?xml version="1.0"?>', "malformedXml"],
    [
      "an undecodable encoding",
      '<?xml version="1.0" encoding="ISO-2022-KR"?><gpx/>',
      "malformedXml",
    ],
    ["an invalid gzip stream", Buffer.from(gzipSync(GPX_FILE)).fill(0xff, 10), "corruptFile"],
    ["an empty GPX", "<gpx/>", "noTrackPoints"],
    ["a FIT file without records", buildFitFile([createFitSession(1)]), "noTrackPoints"],
    ["deep nesting", formatGpx("<a>".repeat(100_000)), "nestingTooDeep"],
  ])("refuses %s", async (_content, content, code) => {
    await expect(readFile(content)).rejects.toMatchObject({ code });
  });

  it("counts the waypoints and dropped points of a file without track points", async () => {
    const text = formatGpx(
      '<wpt lat="1" lon="2"/><wpt lat="1" lon="2"/><trk><trkpt lat="99"/></trk>',
    );
    await expect(readFile(text)).rejects.toMatchObject({
      code: "noTrackPoints",
      details: { waypointCount: 2, droppedPointCount: 1 },
    });
  });

  it("refuses a file over the size limit", async () => {
    const bytes = new Uint8Array(MAX_FILE_SIZE_BYTES + 1);
    await expect(readFile(bytes)).rejects.toMatchObject({ code: "fileTooLarge" });
  });

  it("stops inflating at the size limit", async () => {
    const bytes = gzipSync(new Uint8Array(MAX_FILE_SIZE_BYTES + 1));
    await expect(readFile(bytes)).rejects.toMatchObject({ code: "fileTooLarge" });
  });

  it("refuses the first record over the record limit", () => {
    const builder = new TrackBuilder();
    const point = { ...createEmptyRecord(), latitude: 1, longitude: 1 };
    while (builder.recordCount < MAX_RECORD_COUNT) builder.addPoint(point);
    expect(() => builder.addPoint(point)).toThrow(
      expect.objectContaining({ code: "tooManyPoints" }),
    );
  });
});

describe.each([
  ["GPX", GPX_FILE],
  ["FIT", FIT_FILE],
])("a %s file", (_format, bytes) => {
  const readWithOptions = (content: Uint8Array, options: TaskOptions) =>
    readActivityFile(
      content,
      createTaskContext(() => Promise.resolve(), options),
    );

  it("reads the same when gzipped", async () => {
    expect(await readFile(gzipSync(bytes))).toEqual(await readFile(bytes));
  });

  it("is reported as truncated when its gzip stream is cut short", async () => {
    const file = await readFile(gzipSync(bytes).subarray(0, -500));
    expect(file.warnings).toEqual([{ code: "truncatedFile" }]);
  });

  it("reports progress that rises to 1", async () => {
    const fractions: number[] = [];
    await readWithOptions(gzipSync(bytes), { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBeCloseTo(1);
  });

  it("can be cancelled while it is read", async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(readWithOptions(bytes, options)).rejects.toMatchObject({ code: "cancelled" });
  });
});
