import { buildRecords, buildTcxFile, formatTcxPoint } from "@test/fileBuilders";
import { readFile } from "@test/fileFormats";
import { START_MS } from "@test/trackBuilders";

const SENSORS = { heartRate: 140, cadence: 85, power: 210, recordedDistanceM: 12.5 };

function formatCourse(points: string): string {
  const course = `<Course><Name>Pass</Name><Track>${points}</Track></Course>`;
  return `<TrainingCenterDatabase><Courses>${course}</Courses></TrainingCenterDatabase>`;
}

it("reads every column", async () => {
  const { track } = await readFile(
    buildTcxFile([[buildRecords(1, { ...SENSORS, elevationM: 9 })]]),
  );
  expect(Object.values(track).map((column) => column[0])).toEqual([
    47,
    8,
    9,
    START_MS,
    140,
    85,
    210,
    12.5,
    0,
  ]);
});

it("reads the sport and the device", async () => {
  const file = await readFile(buildTcxFile([[buildRecords(1)]], "Running"));
  expect(file).toMatchObject({ format: "tcx", name: null, activityType: "run", creator: "Edge" });
});

it("reads a course's name", async () => {
  expect((await readFile(formatCourse(formatTcxPoint(buildRecords(1)[0])))).name).toBe("Pass");
});

it("reads running cadence", async () => {
  const point =
    "<Trackpoint><Extensions><TPX><RunCadence>88</RunCadence></TPX></Extensions></Trackpoint>";
  expect([...(await readFile(formatCourse(point))).track.cadence]).toEqual([88]);
});

it("continues the segment after a record that has a heading named course", async () => {
  const point =
    "<Trackpoint><Cadence>88</Cadence><Extensions><course>90</course></Extensions></Trackpoint>";
  expect((await readFile(formatCourse(point.repeat(2)))).track.segmentStartIndexes).toEqual([0]);
});

it("continues the segment across laps", async () => {
  const { track } = await readFile(buildTcxFile([[buildRecords(2)], [buildRecords(2)]]));
  expect(track.segmentStartIndexes).toEqual([0]);
});

it("starts a segment at a lap's second Track", async () => {
  const { track } = await readFile(buildTcxFile([[buildRecords(2), buildRecords(2)]]));
  expect(track.segmentStartIndexes).toEqual([0, 2]);
});

it("keeps a trainer's records without counting them as dropped", async () => {
  const file = await readFile(buildTcxFile([[[{ elapsedSec: 0, ...SENSORS }]]]));
  expect(file).toMatchObject({ track: { power: Float64Array.of(210) }, warnings: [] });
});

it("skips a record that has only a time", async () => {
  const { track } = await readFile(buildTcxFile([[[...buildRecords(1), { elapsedSec: 5 }]]]));
  expect([...track.timeMs]).toEqual([START_MS]);
});

it("drops an invalid position and keeps the record's sensors", async () => {
  const file = await readFile(buildTcxFile([[buildRecords(1, { ...SENSORS, latitude: 100 })]]));
  expect(file).toMatchObject({
    track: { longitude: Float64Array.of(NaN), heartRate: Float64Array.of(140) },
    warnings: [{ code: "droppedPoints", count: 1 }],
  });
});

it("reads positions that are all 0/0 as missing", async () => {
  const records = buildRecords(2, { ...SENSORS, latitude: 0, longitude: 0 });
  expect([...(await readFile(buildTcxFile([[records]]))).track.latitude]).toEqual([NaN, NaN]);
});
