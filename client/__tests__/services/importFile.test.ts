import { MAX_FILE_SIZE_BYTES } from "@/lib/formats/types";
import { listFiles, loadTrack } from "@/services/files/readFiles";
import { importFile } from "@/services/importFile";
import { updateSettings } from "@/services/settings/updateSettings";
import { createFileSource, createTestServices, type TestServices } from "@test/createTestServices";
import { countRows, createGpxSource, importTrack } from "@test/serviceFixtures";
import { buildTrack, displacePoints, START_MS } from "@test/trackBuilders";

let services: TestServices;
beforeEach(async () => {
  services = await createTestServices();
});

const FILE_TABLES = ["files", "trackChunks", "sourceChunks"];
const UNNAMED_GPX = '<gpx><trk><trkseg><trkpt lat="47" lon="8"/></trkseg></trk></gpx>';

test("stores the summary that the list shows", async () => {
  await importTrack(services, buildTrack({ power: 200 }));
  const [file] = await listFiles(services);
  expect(file.summary).toEqual({
    pointCount: 100,
    distanceM: expect.closeTo(297),
    timeRange: { startMs: START_MS, endMs: START_MS + 99_000 },
    hasHeartRate: false,
    hasCadence: false,
    hasPower: true,
    problemCount: 0,
    thumbnail: expect.stringMatching(/^M/),
  });
});

test("counts a spike as a problem", async () => {
  const track = displacePoints(buildTrack(), { startIndex: 50, endIndex: 51 }, 900);
  expect((await importTrack(services, track)).summary.problemCount).toBe(1);
});

test("stores the parsed track", async () => {
  const track = buildTrack({ heartRate: 150, segmentStartIndexes: [0, 40] });
  const file = await importTrack(services, track);
  expect(await loadTrack(services, file.id)).toEqual(track);
});

test("stores the imported bytes unchanged", async () => {
  const text = `${UNNAMED_GPX}<!--${"é".repeat(400_000)}-->`;
  await importFile(services, createFileSource("large.gpx", text));
  const chunks = await services.database.getAllAsync<{ bytes: Uint8Array }>(
    "SELECT bytes FROM sourceChunks ORDER BY byteOffset",
    [],
  );
  expect(Buffer.concat(chunks.map(({ bytes }) => bytes)).toString() === text).toBe(true);
});

test.each([
  ["Hill repeats.GPX", "Hill repeats"],
  ["12345.gpx.gz", "12345"],
  ["ride.2024", "ride.2024"],
  [".gpx", ".gpx"],
])("names an unnamed track after the file %s", async (fileName, expectedName) => {
  const { file } = await importFile(services, createFileSource(fileName, UNNAMED_GPX));
  expect(file.name).toBe(expectedName);
});

test("uses the default activity type for a file that states none", async () => {
  await updateSettings(services, { defaultActivity: "walk" });
  const { file } = await importFile(services, createFileSource("a.gpx", UNNAMED_GPX));
  expect(file.activityType).toBe("walk");
});

test("returns the existing file for the same bytes under another name", async () => {
  const { file } = await importFile(services, createFileSource("a.gpx", UNNAMED_GPX));
  const result = await importFile(services, createFileSource("b.gpx", UNNAMED_GPX));
  expect(result).toEqual({ file, isDuplicate: true });
});

test("stores one file for two concurrent imports of the same bytes", async () => {
  const source = await createGpxSource();
  const results = await Promise.all([importFile(services, source), importFile(services, source)]);
  expect(results.map(({ isDuplicate }) => isDuplicate)).toEqual([false, true]);
});

test("refuses an oversized file without reading it", async () => {
  const readBytes = jest.fn();
  const source = {
    ...createFileSource("a.gpx", ""),
    sizeBytes: MAX_FILE_SIZE_BYTES + 1,
    readBytes,
  };
  await expect(importFile(services, source)).rejects.toMatchObject({ code: "fileTooLarge" });
  expect(readBytes).not.toHaveBeenCalled();
});

test("reports a failed read as unreadableFile", async () => {
  const source = { ...createFileSource("a.gpx", ""), readBytes: () => Promise.reject(new Error()) };
  await expect(importFile(services, source)).rejects.toMatchObject({ code: "unreadableFile" });
});

test.each([UNNAMED_GPX, "not a GPX file"])("releases the source with content %s", async (text) => {
  const release = jest.fn().mockResolvedValue(undefined);
  await Promise.allSettled([importFile(services, { ...createFileSource("a.gpx", text), release })]);
  expect(release).toHaveBeenCalledTimes(1);
});

test("succeeds when the source cannot be released", async () => {
  const source = { ...(await createGpxSource()), release: () => Promise.reject(new Error()) };
  await expect(importFile(services, source)).resolves.toMatchObject({ isDuplicate: false });
});

test("reports progress that never decreases and ends at 1", async () => {
  const fractions: number[] = [];
  await importFile(services, await createGpxSource(), { onProgress: (f) => fractions.push(f) });
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test("leaves nothing behind when cancelled during the transaction", async () => {
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction > 0.92 && controller.abort();
  await expect(
    importFile(services, await createGpxSource(), { signal: controller.signal, onProgress }),
  ).rejects.toMatchObject({ code: "cancelled" });
  expect(await countRows(services, ...FILE_TABLES)).toBe(0);
});

test("reports a full disk and keeps only the earlier file", async () => {
  const earlierFile = await importTrack(services);
  await services.platform.database.execAsync("PRAGMA max_page_count = 60");
  await expect(importTrack(services, buildTrack({ recordCount: 3000 }))).rejects.toMatchObject({
    code: "storageFull",
  });
  expect(await listFiles(services)).toEqual([earlierFile]);
  expect(await countRows(services, ...FILE_TABLES)).toBe(3);
});
