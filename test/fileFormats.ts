import { strToU8 } from "fflate";

import { readActivityFile } from "@/lib/formats/readActivityFile";
import type { ParsedFile } from "@/lib/formats/types";
import { writeGpx, type GpxDocument } from "@/lib/formats/writeGpx";
import { task } from "./task";

/** Text is encoded as UTF-8. */
export function readFile(
  content: string | Uint8Array,
  batchSizeBytes?: number,
): Promise<ParsedFile> {
  const bytes = typeof content === "string" ? strToU8(content) : content;
  return readActivityFile(bytes, task, batchSizeBytes);
}

export async function writeGpxText(document: GpxDocument): Promise<string> {
  const chunks: Uint8Array[] = [];
  await writeGpx(document, (bytes) => chunks.push(bytes), task);
  return Buffer.concat(chunks).toString();
}
