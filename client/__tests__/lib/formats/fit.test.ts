import { FitBaseType, FitEncoder } from "fit-file-parser/encoder";

import {
  buildFitFile,
  buildRecords,
  createFitRecord,
  createFitSession,
  createFitTimerEvent,
  getFitTimestamp,
} from "@test/fileBuilders";
import { readFile } from "@test/fileFormats";
import { getElapsedSeconds, START_MS } from "@test/trackBuilders";

const HEADER_SIZE_BYTES = 14;
const CRC_SIZE_BYTES = 2;
const RECORDS = buildRecords(4).map(createFitRecord);

/** Appends messages that FitEncoder cannot write. */
function appendRawMessages(file: Uint8Array, rawMessages: number[][]): Uint8Array {
  const bytes = Buffer.from([...file.subarray(0, -CRC_SIZE_BYTES), ...rawMessages.flat(), 0, 0]);
  bytes.writeUInt32LE(bytes.length - HEADER_SIZE_BYTES - CRC_SIZE_BYTES, 4);
  return bytes;
}

it("reads every column", async () => {
  const values = {
    elevationM: 9,
    heartRate: 140,
    cadence: 85,
    power: 210,
    recordedDistanceM: 12.5,
  };
  const { track } = await readFile(buildFitFile(buildRecords(1, values).map(createFitRecord)));
  const expected = [47, 8, 9, START_MS, 140, 85, 210, 12.5, 0];
  expect(Object.values(track).map((column) => column[0])).toEqual(
    expected.map((value) => expect.closeTo(value, 6)),
  );
});

it("keeps a trainer's records, which have no position", async () => {
  const { track } = await readFile(buildFitFile([createFitRecord({ power: 200 })]));
  expect(track).toMatchObject({ latitude: Float64Array.of(NaN), power: Float64Array.of(200) });
});

it("reads a time since power-on as missing", async () => {
  const record = createFitRecord({ power: 200, elapsedSec: 60 - getFitTimestamp(0) });
  expect((await readFile(buildFitFile([record]))).track.timeMs[0]).toBeNaN();
});

it.each([
  ["running", [createFitSession(1)], "run"],
  ["hiking", [createFitSession(17)], "walk"],
  ["fitness equipment with indoor cycling", [createFitSession(4, 6)], "ride"],
  ["tennis", [createFitSession(8)], "other"],
  ["several sports", [createFitSession(2), createFitSession(1)], "other"],
  ["the generic sport", [createFitSession(0)], null],
])("maps %s to an activity type", async (_sport, sessions, expected) => {
  expect((await readFile(buildFitFile([...RECORDS, ...sessions]))).activityType).toBe(expected);
});

describe("timer events", () => {
  const pause = [createFitTimerEvent("stop", 1), createFitTimerEvent("start", 2)];

  it.each([0, 2, 4])("start a segment when they follow %i records", async (recordCount) => {
    const messages = [...RECORDS.slice(0, recordCount), ...pause, ...RECORDS.slice(recordCount)];
    expect((await readFile(buildFitFile(messages))).track.segmentStartIndexes).toEqual([0, 2]);
  });

  it("start no segment without a preceding stop", async () => {
    const { track } = await readFile(buildFitFile([createFitTimerEvent("start", 1), ...RECORDS]));
    expect(track.segmentStartIndexes).toEqual([0]);
  });
});

describe.each([undefined, 1])("with a batch size of %s", (batchSizeBytes) => {
  it("resolves compressed timestamps", async () => {
    const heartRateDefinition = [0x41, 0, 0, 20, 0, 1, 3, 1, FitBaseType.Uint8];
    const records = [20, 40, 60].map((sec) => [0xa0 | (getFitTimestamp(sec) & 0x1f), 140]);
    const bytes = appendRawMessages(buildFitFile([RECORDS[0]]), [heartRateDefinition, ...records]);
    const { track } = await readFile(bytes, batchSizeBytes);
    expect(getElapsedSeconds(track)).toEqual([0, 20, 40, 60]);
  });

  it("reads power from a developer field of a big-endian record", async () => {
    const fields = [
      { number: 0, size: 1, baseType: FitBaseType.Uint8, value: 0 },
      { number: 1, size: 1, baseType: FitBaseType.Uint8, value: 7 },
      { number: 2, size: 1, baseType: FitBaseType.Uint8, value: FitBaseType.Uint16 },
      { number: 3, size: 6, baseType: FitBaseType.String, value: FitEncoder.string("Power") },
    ];
    const definition = [0x61, 0, 1, 0, 20, 0, 1, 7, 2, 0];
    const file = buildFitFile([{ messageNumber: 206, fields }]);
    const bytes = appendRawMessages(file, [definition, [1, 0, 250], [1, 1, 4]]);
    expect([...(await readFile(bytes, batchSizeBytes)).track.power]).toEqual([250, 260]);
  });
});

it("reads chained files", async () => {
  const bytes = Buffer.concat([buildFitFile(RECORDS.slice(0, 2)), buildFitFile(RECORDS.slice(2))]);
  expect(getElapsedSeconds((await readFile(bytes)).track)).toEqual([0, 1, 2, 3]);
});

it.each([
  ["is cut inside a record", buildFitFile(RECORDS).subarray(0, -5)],
  ["was never closed", buildFitFile(RECORDS.slice(0, 3)).fill(0, 4, 8).subarray(0, -2)],
  [
    "continues with an undefined message",
    appendRawMessages(buildFitFile(RECORDS.slice(0, 3)), [[9, 9]]),
  ],
])("yields the complete records of a file that %s", async (_fault, bytes) => {
  const file = await readFile(bytes);
  expect(getElapsedSeconds(file.track)).toEqual([0, 1, 2]);
  expect(file.warnings).toEqual([{ code: "truncatedFile" }]);
});

it("refuses a file that ends before its first record", async () => {
  const bytes = buildFitFile(RECORDS).subarray(0, HEADER_SIZE_BYTES + 4);
  await expect(readFile(bytes)).rejects.toMatchObject({ code: "corruptFile" });
});
