import { ImportError, MAX_FILE_SIZE_BYTES } from "./types";

export type AppendBytes = (bytes: Uint8Array) => void;

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new ImportError("fileTooLarge", `The content exceeds ${MAX_FILE_SIZE_BYTES} bytes.`);
  }
}
