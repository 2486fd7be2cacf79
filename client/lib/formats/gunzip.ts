import { Gunzip } from "fflate";

import { forEachChunk, type TaskContext } from "../task";
import { assertFileSize } from "./bytes";
import { ImportError } from "./types";

/** Small, because deflate can expand its input a thousandfold in one call. */
const INPUT_CHUNK_SIZE_BYTES = 1024;

/** Stops at the file size limit. A stream that is cut short yields the bytes before the cut. */
export async function decompressGzip(bytes: Uint8Array, task: TaskContext): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  const stream = new Gunzip((chunk) => {
    chunks.push(chunk);
    sizeBytes += chunk.length;
  });
  const inflateChunk = (startIndex: number, endIndex: number): void => {
    try {
      stream.push(bytes.subarray(startIndex, endIndex));
    } catch (cause) {
      throw new ImportError("corruptFile", `The gzip stream is invalid: ${cause}`, { cause });
    }
    assertFileSize(sizeBytes);
    task.reportProgress(endIndex / bytes.length);
  };
  await forEachChunk(task, bytes.length, inflateChunk, INPUT_CHUNK_SIZE_BYTES);
  if (sizeBytes === 0) throw new ImportError("corruptFile", "The gzip stream has no content.");

  const content = new Uint8Array(sizeBytes);
  let offset = 0;
  for (const chunk of chunks) {
    content.set(chunk, offset);
    offset += chunk.length;
    await task.yieldIfDue();
  }
  return content;
}
