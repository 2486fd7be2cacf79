import { strFromU8, strToU8, unzipSync } from "fflate";
import mapValues from "lodash/mapValues";

import { createZipWriter } from "@/lib/formats/zipWriter";

it("streams files that unzip to their names and content", async () => {
  const parts = { "Côte.gpx": ["a", "b"], "long.gpx": Array(50).fill("0123456789".repeat(999)) };
  const chunks: Uint8Array[] = [];
  const writer = createZipWriter((bytes) => chunks.push(bytes));
  for (const [fileName, texts] of Object.entries(parts)) {
    await writer.addFile(fileName, async (appendBytes) => {
      texts.forEach((text) => appendBytes(strToU8(text)));
    });
  }
  writer.finish();

  const files = mapValues(unzipSync(Buffer.concat(chunks)), (bytes) => strFromU8(bytes));
  expect(files).toEqual(mapValues(parts, (texts) => texts.join("")));
});

it("deflates an entry's first 10 KB at once", async () => {
  const appendOutput = jest.fn();
  await createZipWriter(appendOutput).addFile("a.gpx", async (appendBytes) => {
    appendBytes(new Uint8Array(10_000));
    expect(appendOutput).toHaveBeenCalled();
  });
});

it("rejects with the error of a failed write", async () => {
  const error = new Error("The disk is full.");
  const writer = createZipWriter(() => {
    throw error;
  });
  await expect(writer.addFile("a.gpx", () => Promise.resolve())).rejects.toBe(error);
});
