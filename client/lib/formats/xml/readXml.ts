import { TextDecoder } from "@exodus/bytes/encoding.js";
import { getEncoding } from "encoding-sniffer/sniffer";

import { forEachChunk, type TaskContext } from "../../task";
import type { FileContent } from "../fileContent";
import { ImportError } from "../types";
import { BatchSplitter } from "./batchSplitter";
import { ElementStream } from "./elementStream";
import { GpxHandler } from "./gpxHandler";
import type { RecordHandler } from "./recordHandler";
import { TcxHandler } from "./tcxHandler";

const DEFAULT_BATCH_SIZE_BYTES = 16 * 1024;
const HEAD_SIZE_BYTES = 1024;
const ROOT_END_TAG = /^<\/(?:[^:]+:)?(?:gpx|TrainingCenterDatabase)\s*>/i;

/** Reads a GPX or TCX document; its root element decides which. */
export async function readXml(
  bytes: Uint8Array,
  task: TaskContext,
  batchSizeBytes: number = DEFAULT_BATCH_SIZE_BYTES,
): Promise<FileContent> {
  const head = bytes.subarray(0, HEAD_SIZE_BYTES);
  const decoder = createDecoder(head);
  assertStartsWithMarkup(decoder.decode(head), head.length === bytes.length);

  const splitter = new BatchSplitter();
  const stream = new ElementStream(createHandler);
  const parseChunk = (startIndex: number, endIndex: number): void => {
    const chunk = decoder.decode(bytes.subarray(startIndex, endIndex), { stream: true });
    stream.parseBatch(splitter.takeBatch(chunk));
    task.reportProgress(endIndex / bytes.length);
  };
  await forEachChunk(task, bytes.length, parseChunk, batchSizeBytes);
  const lastTag = splitter.takeFinalBatch();
  stream.parseBatch(lastTag);

  const { handler } = stream;
  if (!handler) throw new ImportError("malformedXml", "The document has no root element.");
  if (stream.hasOpenElements && ROOT_END_TAG.test(lastTag)) {
    throw new ImportError("malformedXml", "A start tag has no end tag.");
  }
  return { ...handler.getContent(), isTruncated: stream.hasOpenElements };
}

function createDecoder(head: Uint8Array): InstanceType<typeof TextDecoder> {
  const encoding = getEncoding(head, { defaultEncoding: "utf-8" });
  try {
    return new TextDecoder(encoding);
  } catch (cause) {
    throw new ImportError("malformedXml", `Encoding ${encoding} is not supported.`, { cause });
  }
}

function assertStartsWithMarkup(headText: string, isWholeFile: boolean): void {
  const text = headText.trimStart();
  if (text === "" && isWholeFile) {
    throw new ImportError("emptyFile", "The file is empty or contains only whitespace.");
  }
  if (text !== "" && !text.startsWith("<")) {
    throw new ImportError("unsupportedFormat", "The content is not GPX, TCX or FIT.");
  }
  if (/^<!doctype\s+html/i.test(text)) throw createHtmlError();
}

function createHandler(rootName: string): RecordHandler {
  switch (rootName) {
    case "gpx":
      return new GpxHandler();
    case "trainingcenterdatabase":
      return new TcxHandler();
    case "html":
    case "head":
    case "body":
      throw createHtmlError();
    case "svg":
      throw new ImportError("imageFile", "The content is an SVG image.");
    default:
      throw new ImportError("unsupportedFormat", "The root element is not that of GPX or TCX.");
  }
}

function createHtmlError(): ImportError {
  return new ImportError("htmlPage", "The content is an HTML page.");
}
