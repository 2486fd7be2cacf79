import { strToU8 } from "fflate";

import { concatenateBytes } from "../bytes";
import {
  TIMESTAMP_FIELD_NUMBER,
  TIMESTAMP_SIZE_BYTES,
  type FitDefinition,
  type FitMessage,
} from "./messageScanner";

/** Header size, protocol 2.0, no profile version, the data size to fill in, and the signature. */
const FILE_HEADER = Uint8Array.of(12, 0x20, 0, 0, 0, 0, 0, 0, ...strToU8(".FIT"));

const TIMESTAMP_CORRELATION_MESSAGE_NUMBER = 162;
const UINT32_BASE_TYPE = 0x86;
/** Above the four local numbers that a compressed header can address. */
const TIMESTAMP_LOCAL_NUMBER = 15;

const TIMESTAMP_DEFINITION: FitDefinition = {
  localNumber: TIMESTAMP_LOCAL_NUMBER,
  messageNumber: TIMESTAMP_CORRELATION_MESSAGE_NUMBER,
  isLittleEndian: true,
  dataSizeBytes: TIMESTAMP_SIZE_BYTES,
  timestampOffset: 0,
  bytes: Uint8Array.of(
    ...[0x40 | TIMESTAMP_LOCAL_NUMBER, 0, 0, TIMESTAMP_CORRELATION_MESSAGE_NUMBER, 0, 1],
    ...[TIMESTAMP_FIELD_NUMBER, TIMESTAMP_SIZE_BYTES, UINT32_BASE_TYPE],
  ),
};

/** Returns a FIT file, without a CRC, that holds `messages` and everything they refer to. */
export function encodeBatch(messages: FitMessage[]): Uint8Array<ArrayBuffer> {
  const parts: Uint8Array[] = [FILE_HEADER];
  const activeDefinitions: FitDefinition[] = [];
  const appendMessage = (definition: FitDefinition, bytes: Uint8Array): void => {
    if (activeDefinitions[definition.localNumber] !== definition) parts.push(definition.bytes);
    activeDefinitions[definition.localNumber] = definition;
    parts.push(bytes);
  };
  for (const { definition, bytes, compressedTimestamp } of messages) {
    if (compressedTimestamp !== null) {
      appendMessage(TIMESTAMP_DEFINITION, encodeTimestampMessage(compressedTimestamp));
    }
    appendMessage(definition, bytes);
  }

  const file = concatenateBytes(parts);
  new DataView(file.buffer).setUint32(4, file.length - FILE_HEADER.length, true);
  return file;
}

function encodeTimestampMessage(timestamp: number): Uint8Array {
  const bytes = Uint8Array.of(TIMESTAMP_LOCAL_NUMBER, 0, 0, 0, 0);
  new DataView(bytes.buffer).setUint32(1, timestamp, true);
  return bytes;
}
