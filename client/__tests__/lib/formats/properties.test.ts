import { gzipSync } from "node:zlib";
import * as fc from "fast-check";

import { ImportError, type ParsedFile } from "@/lib/formats/types";
import { TRACK_COLUMNS } from "@/lib/track/model";
import {
  buildFitFile,
  buildGpxFile,
  buildTcxFile,
  createFitRecord,
  createFitTimerEvent,
  type RecordOptions,
} from "@test/fileBuilders";
import { readFile, writeGpxText } from "@test/fileFormats";

/** Ten decimal places reach the values that JavaScript prints with an exponent. */
function generateDecimal(limit: number): fc.Arbitrary<number> {
  return fc.integer({ min: -limit * 1e10, max: limit * 1e10 }).map((value) => value / 1e10);
}

const recordArbitrary: fc.Arbitrary<RecordOptions> = fc.record(
  {
    latitude: generateDecimal(90),
    longitude: generateDecimal(179),
    elevationM: generateDecimal(400),
    elapsedSec: fc.nat(1e8).map((elapsedMs) => elapsedMs / 1000),
    heartRate: fc.nat(254),
    cadence: fc.nat(254),
    power: fc.nat(2500),
  },
  { requiredKeys: ["latitude", "longitude"] },
);
const segmentsArbitrary = fc.array(fc.array(recordArbitrary, { minLength: 1 }), {
  minLength: 1,
  maxLength: 4,
});

const FILE_BUILDERS: Record<string, (segments: RecordOptions[][]) => Uint8Array> = {
  GPX: (segments) => buildGpxFile(segments, "<!-- <trkpt> --><name><![CDATA[<é> 🚴]]></name>"),
  TCX: (segments) => buildTcxFile([segments]),
  FIT: (segments) =>
    buildFitFile(
      segments.flatMap((records, index) => [
        createFitTimerEvent("start", index * 2000),
        ...records.map(createFitRecord),
        createFitTimerEvent("stop", index * 2000 + 1000),
      ]),
    ),
  "gzipped GPX": (segments) => gzipSync(buildGpxFile(segments)),
};

/** Returns null for a refusal, and throws every other error. */
async function readOrRefuse(bytes: Uint8Array): Promise<ParsedFile | null> {
  try {
    return await readFile(bytes);
  } catch (error) {
    if (error instanceof ImportError) return null;
    throw error;
  }
}

it("imports an export as the same track and name", async () => {
  const nameArbitrary = fc.string({ unit: "grapheme" }).map((text) => `[${text}]`);
  await fc.assert(
    fc.asyncProperty(segmentsArbitrary, nameArbitrary, async (segments, name) => {
      const { track } = await readFile(buildGpxFile(segments));
      const file = await readFile(await writeGpxText({ name, activityType: "run", track }));
      expect(file).toMatchObject({ name, track, warnings: [] });
    }),
  );
});

describe.each(Object.keys(FILE_BUILDERS))("%s", (format) => {
  const fileArbitrary = segmentsArbitrary.map(FILE_BUILDERS[format]);

  it("reads the same at every batch size", async () => {
    await fc.assert(
      fc.asyncProperty(
        fileArbitrary,
        fc.integer({ min: 1, max: 300 }),
        async (bytes, batchSize) => {
          expect(await readFile(bytes, batchSize)).toEqual(await readFile(bytes));
        },
      ),
    );
  });

  it("gives leading records or a refusal when truncated", async () => {
    await fc.assert(
      fc.asyncProperty(fileArbitrary, fc.nat(), async (bytes, offset) => {
        const { timeMs } = (await readFile(bytes)).track;
        const file = await readOrRefuse(bytes.subarray(0, offset % bytes.length));
        const remainingTimeMs = file?.track.timeMs ?? new Float64Array(0);
        expect(remainingTimeMs).toEqual(timeMs.slice(0, remainingTimeMs.length));
        if (file && remainingTimeMs.length < timeMs.length) {
          expect(file.warnings).toContainEqual({ code: "truncatedFile" });
        }
      }),
    );
  });

  it("gives finite values or a refusal when mutated", async () => {
    const mutationsArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1 });
    await fc.assert(
      fc.asyncProperty(fileArbitrary, mutationsArbitrary, async (bytes, mutations) => {
        const mutatedBytes = Uint8Array.from(bytes);
        for (const [offset, value] of mutations) mutatedBytes[offset % bytes.length] = value;
        const file = await readOrRefuse(mutatedBytes);
        const values = file ? TRACK_COLUMNS.flatMap((column) => [...file.track[column]]) : [];
        expect(values.map(Math.abs)).not.toContain(Infinity);
      }),
      { numRuns: 200 },
    );
  });
});
