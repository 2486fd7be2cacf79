import { listFiles } from "@/services/files/readFiles";
import { importFiles } from "@/services/importFiles";
import { createFileSource, createTestServices } from "@test/createTestServices";
import { createGpxSource } from "@test/serviceFixtures";

async function createSources() {
  return [await createGpxSource(undefined, "First"), await createGpxSource(undefined, "Second")];
}

test("a refused file does not stop the rest", async () => {
  const sources = [createFileSource("empty.gpx", ""), await createGpxSource()];
  expect(await importFiles(await createTestServices(), sources)).toMatchObject([
    { fileName: "empty.gpx", error: { code: "emptyFile" } },
    { fileName: "loop.gpx", result: { isDuplicate: false } },
  ]);
});

test("progress rises to 1 across all files", async () => {
  const fractions: number[] = [];
  await importFiles(await createTestServices(), await createSources(), {
    onProgress: (fraction) => fractions.push(fraction),
  });
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test("cancelling keeps the finished files and omits the rest", async () => {
  const services = await createTestServices();
  const controller = new AbortController();
  const [first, second] = await createSources();
  const sources = [{ ...first, release: async () => controller.abort() }, second];
  expect(await importFiles(services, sources, { signal: controller.signal })).toHaveLength(1);
  expect(await listFiles(services)).toMatchObject([{ name: "First" }]);
});

test("cancelling releases the copies of the files that were not read", async () => {
  const release = jest.fn(async () => {});
  const sources = (await createSources()).map((source) => ({ ...source, release }));
  await importFiles(await createTestServices(), sources, { signal: AbortSignal.abort() });
  expect(release).toHaveBeenCalledTimes(2);
});
