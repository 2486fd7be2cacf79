import { Zip, ZipDeflate } from "fflate";

import type { AppendBytes } from "./bytes";

/** The fastest level; GPX still shrinks to about a seventh. */
const COMPRESSION_LEVEL = 1;
/** Leaves the output standard, but makes fflate deflate from the first 8 KiB, not 96 KiB at once. */
const EMPTY_DICTIONARY = new Uint8Array(0);

export interface ZipWriter {
  /** Await each call before the next. If `writeContent` throws, discard the archive. */
  addFile(
    fileName: string,
    writeContent: (appendBytes: AppendBytes) => Promise<void>,
  ): Promise<void>;
  finish(): void;
}

/** Streams a ZIP archive to `appendBytes`; no entry is held in memory. */
export function createZipWriter(appendBytes: AppendBytes): ZipWriter {
  const archive = new Zip((error, bytes) => {
    if (error) throw error;
    appendBytes(bytes);
  });
  return {
    async addFile(fileName, writeContent) {
      const entry = new ZipDeflate(fileName, {
        level: COMPRESSION_LEVEL,
        dictionary: EMPTY_DICTIONARY,
      });
      archive.add(entry);
      await writeContent((bytes) => entry.push(bytes));
      entry.push(new Uint8Array(0), true);
    },
    finish: () => archive.end(),
  };
}
