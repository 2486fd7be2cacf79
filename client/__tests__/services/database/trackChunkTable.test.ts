import { TRACK_COLUMNS, type Track } from "@/lib/track/model";
import { insertTrack, selectTrack } from "@/services/database/trackChunkTable";
import { createTestServices } from "@test/createTestServices";
import { importTrack } from "@test/serviceFixtures";
import { task } from "@test/task";
import { buildTrack } from "@test/trackBuilders";

async function storeTrack(track: Track) {
  const services = await createTestServices();
  const { database } = services;
  const { id } = await importTrack(services);
  await database.runAsync("DELETE FROM trackChunks", []);
  await insertTrack(database, id, track, task);
  return { database, file: { id, recordCount: track.timeMs.length } };
}

test.each([1, 16_384, 16_385, 40_000])("restores every bit of %i records", async (recordCount) => {
  const track = buildTrack({ recordCount, power: (index) => (index > 20_000 ? index / 7 : NaN) });
  const { database, file } = await storeTrack(track);
  const restored = await selectTrack(database, file, task);
  const changedColumns = TRACK_COLUMNS.filter((name) =>
    track[name].some((value, index) => !Object.is(value, restored[name][index])),
  );
  expect(changedColumns).toEqual([]);
});

test("restores segment starts on both sides of a chunk boundary", async () => {
  const segmentStartIndexes = [0, 16_383, 16_384, 16_385, 39_999];
  const { database, file } = await storeTrack(
    buildTrack({ recordCount: 40_000, segmentStartIndexes }),
  );
  expect(await selectTrack(database, file, task)).toMatchObject({ segmentStartIndexes });
});

test("stores no BLOB for a column without values", async () => {
  const { database } = await storeTrack(buildTrack());
  const source = "SELECT length(power) AS power, length(timeMs) AS timeMs FROM trackChunks";
  expect(await database.getAllAsync(source, [])).toEqual([{ power: null, timeMs: 800 }]);
});

test("rejects instead of returning a partial track", async () => {
  const { database, file } = await storeTrack(buildTrack({ recordCount: 20_000 }));
  await database.runAsync("DELETE FROM trackChunks WHERE startIndex > 0", []);
  await expect(selectTrack(database, file, task)).rejects.toMatchObject({ code: "fileNotFound" });
});
