import { ImportError, MAX_FILE_SIZE_BYTES } from "./types";

export type AppendBytes = (bytes: Uint8Array) => void;

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new ImportError("fileTooLarge", `The content exceeds ${MAX_FILE_SIZE_BYTES} bytes.`);
  }
}

export function concatenateBytes(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
