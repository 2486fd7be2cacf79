import { createSubtask, type TaskContext } from "../task";
import type { Track } from "../track/model";
import { assertFileSize } from "./bytes";
import type { FileContent } from "./fileContent";
import { decompressGzip } from "./gunzip";
import { detectBinaryFormat } from "./signature";
import { clearColumn, hasNonZeroValue } from "./trackBuilder";
import { ImportError, type ImportWarning, type ParsedFile } from "./types";
import { readXml } from "./xml/readXml";

const GUNZIP_PROGRESS_SHARE = 0.3;

/**
 * Reads a GPX, TCX or FIT file, plain or gzipped, recognized by its content.
 * Throws ImportError for a file that is refused. `batchSizeBytes` does not affect the result.
 */
export async function readActivityFile(
  bytes: Uint8Array,
  task: TaskContext,
  batchSizeBytes?: number,
): Promise<ParsedFile> {
  assertFileSize(bytes.length);
  if (detectBinaryFormat(bytes) !== "gzip") {
    return buildParsedFile(await readContent(bytes, task, batchSizeBytes), task);
  }
  const inflatedBytes = await decompressGzip(bytes, createSubtask(task, 0, GUNZIP_PROGRESS_SHARE));
  const readTask = createSubtask(task, GUNZIP_PROGRESS_SHARE, 1);
  return buildParsedFile(await readContent(inflatedBytes, readTask, batchSizeBytes), task);
}

async function readContent(
  bytes: Uint8Array,
  task: TaskContext,
  batchSizeBytes?: number,
): Promise<FileContent> {
  switch (detectBinaryFormat(bytes)) {
    case "fit": {
      // Loaded on first use: the FIT profile is 440 KB of tables that launch does not need.
      // eslint-disable-next-line @typescript-eslint/no-require-imports
      const { readFit }: typeof import("./fit/readFit") = require("./fit/readFit");
      return readFit(bytes, task, batchSizeBytes);
    }
    case "image":
      throw new ImportError("imageFile", "The content is an image.");
    case "zip":
      throw new ImportError("zipArchive", "The content is a ZIP archive.");
    default:
      return readXml(bytes, task, batchSizeBytes);
  }
}

async function buildParsedFile(content: FileContent, task: TaskContext): Promise<ParsedFile> {
  const { records, waypointCount, isTruncated, ...metadata } = content;
  const { recordCount, droppedPointCount } = records;
  if (recordCount === 0 && isTruncated) {
    const code = content.format === "fit" ? "corruptFile" : "malformedXml";
    throw new ImportError(code, "The file ends before its first complete record.");
  }
  if (recordCount === 0) {
    throw new ImportError("noTrackPoints", "The file has no valid track or route point.", {
      details: { waypointCount, droppedPointCount },
    });
  }
  const track = await records.buildTrack(task);
  if (content.format !== "gpx") await clearPlaceholderPositions(track, task);

  const warnings: ImportWarning[] = [];
  if (droppedPointCount > 0) warnings.push({ code: "droppedPoints", count: droppedPointCount });
  if (isTruncated) warnings.push({ code: "truncatedFile" });
  return { ...metadata, track, warnings };
}

/** Some trainer apps write 0/0 on every record where they could omit the position. */
async function clearPlaceholderPositions(track: Track, task: TaskContext): Promise<void> {
  if (await hasNonZeroValue(track.latitude, task)) return;
  if (await hasNonZeroValue(track.longitude, task)) return;
  await clearColumn(track.latitude, task);
  await clearColumn(track.longitude, task);
}
