import { strFromU8 } from "fflate";
import FitParser from "fit-file-parser";

import type { TaskContext } from "../../task";
import { ImportError } from "../types";
import { encodeBatch } from "./batchEncoder";
import { MessageScanner, type FitMessage } from "./messageScanner";

const FIELD_DESCRIPTION_MESSAGE_NUMBER = 206;
const MAX_POWER_DESCRIPTION_COUNT = 16;

export type FitBatch = Awaited<ReturnType<FitParser["parseAsync"]>>;

interface DecodeOptions {
  /** Global numbers of the messages to decode. */
  messageNumbers: number[];
  batchSizeBytes: number;
  onBatch: (batch: FitBatch) => void;
}

/**
 * fit-file-parser decodes only whole, complete files, in one synchronous call. Handing it a small
 * FIT file per batch keeps tasks short and recovers the messages of a truncated file.
 */
export async function decodeMessages(
  bytes: Uint8Array,
  { messageNumbers, batchSizeBytes, onBatch }: DecodeOptions,
  task: TaskContext,
): Promise<{ isTruncated: boolean }> {
  const scanner = new MessageScanner(bytes);
  let powerDescriptions: FitMessage[] = [];
  while (!scanner.isFinished) {
    const messages = scanBatch(scanner, batchSizeBytes);
    const selectedMessages = messages.filter((message) =>
      messageNumbers.includes(message.definition.messageNumber),
    );
    powerDescriptions = powerDescriptions
      .concat(messages.filter(isPowerDescription))
      .slice(0, MAX_POWER_DESCRIPTION_COUNT);
    if (selectedMessages.length > 0) {
      onBatch(await parseBatch(powerDescriptions.concat(selectedMessages)));
    }
    task.reportProgress(Math.min(1, scanner.offset / bytes.length));
    await task.yieldIfDue();
  }
  return { isTruncated: scanner.isTruncated };
}

function scanBatch(scanner: MessageScanner, batchSizeBytes: number): FitMessage[] {
  const endOffset = scanner.offset + batchSizeBytes;
  const messages = [];
  while (!scanner.isFinished && scanner.offset < endOffset) {
    const message = scanner.readMessage();
    if (message) messages.push(message);
  }
  return messages;
}

/** Running power is often a developer field, which each batch can decode only with its description. */
function isPowerDescription({ definition, bytes }: FitMessage): boolean {
  return (
    definition.messageNumber === FIELD_DESCRIPTION_MESSAGE_NUMBER &&
    /power\0/i.test(strFromU8(bytes, true))
  );
}

async function parseBatch(messages: FitMessage[]): Promise<FitBatch> {
  try {
    return await new FitParser({ force: true }).parseAsync(encodeBatch(messages).buffer);
  } catch (cause) {
    throw new ImportError("corruptFile", `A FIT message is invalid: ${cause}`, { cause });
  }
}
