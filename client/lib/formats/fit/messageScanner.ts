import { detectBinaryFormat } from "../signature";

const MIN_FILE_HEADER_SIZE_BYTES = 12;
const CRC_SIZE_BYTES = 2;
const DEFINITION_HEADER_SIZE_BYTES = 6;
const FIELD_DEFINITION_SIZE_BYTES = 3;

const COMPRESSED_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_DATA_FLAG = 0x20;
const LOCAL_NUMBER_MASK = 0x0f;
const TIME_OFFSET_MASK = 0x1f;

export const TIMESTAMP_FIELD_NUMBER = 253;
export const TIMESTAMP_SIZE_BYTES = 4;

export interface FitDefinition {
  localNumber: number;
  messageNumber: number;
  isLittleEndian: boolean;
  /** Size of a data message, without its header byte. */
  dataSizeBytes: number;
  /** Offset of the timestamp in that data. */
  timestampOffset: number | null;
  bytes: Uint8Array;
}

export interface FitMessage {
  definition: FitDefinition;
  bytes: Uint8Array;
  /** In FIT seconds, for a message whose header holds only an offset from an earlier timestamp. */
  compressedTimestamp: number | null;
}

/** Finds the message boundaries of a FIT file, or of several chained ones. Decodes no field. */
export class MessageScanner {
  offset = 0;
  /** The file ends, or becomes unreadable, before the end that its header declares. */
  isTruncated = false;
  private dataEndOffset = 0;
  private timestamp = 0;
  private readonly definitions: (FitDefinition | undefined)[] = [];
  private readonly bytes: Uint8Array;
  private readonly view: DataView;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    this.readFileHeader();
  }

  get isFinished(): boolean {
    return this.isTruncated || this.offset >= this.dataEndOffset;
  }

  /** Advances by one message. Returns null unless it is a complete data message. */
  readMessage(): FitMessage | null {
    const header = this.bytes[this.offset];
    let message = null;
    if ((header & (COMPRESSED_FLAG | DEFINITION_FLAG)) === DEFINITION_FLAG) this.readDefinition();
    else message = this.readData(header);

    if (this.offset === this.dataEndOffset) {
      this.offset += CRC_SIZE_BYTES;
      if (detectBinaryFormat(this.bytes.subarray(this.offset)) === "fit") this.readFileHeader();
    }
    return message;
  }

  private readFileHeader(): void {
    const dataSizeBytes = this.view.getUint32(this.offset + 4, true);
    this.offset += Math.max(this.bytes[this.offset], MIN_FILE_HEADER_SIZE_BYTES);
    // A device fills in the size when it closes the file, which a dead battery prevents.
    this.dataEndOffset = dataSizeBytes === 0 ? Infinity : this.offset + dataSizeBytes;
  }

  private readDefinition(): void {
    const { bytes, offset } = this;
    const fieldsOffset = offset + DEFINITION_HEADER_SIZE_BYTES;
    const fields = this.listFields(fieldsOffset);
    const fieldsEndOffset = fieldsOffset + fields.length * FIELD_DEFINITION_SIZE_BYTES;
    const hasDeveloperData = (bytes[offset] & DEVELOPER_DATA_FLAG) !== 0;
    const developerFields = hasDeveloperData ? this.listFields(fieldsEndOffset + 1) : [];
    const developerSizeBytes = hasDeveloperData
      ? 1 + developerFields.length * FIELD_DEFINITION_SIZE_BYTES
      : 0;
    const definitionBytes = this.takeBytes(fieldsEndOffset + developerSizeBytes - offset);
    if (!definitionBytes) return;

    const localNumber = bytes[offset] & LOCAL_NUMBER_MASK;
    const isLittleEndian = bytes[offset + 2] === 0;
    const timestampIndex = fields.findIndex(
      (field) => field.number === TIMESTAMP_FIELD_NUMBER && field.size === TIMESTAMP_SIZE_BYTES,
    );
    this.definitions[localNumber] = {
      localNumber,
      messageNumber: this.view.getUint16(offset + 3, isLittleEndian),
      isLittleEndian,
      dataSizeBytes: sumSizes(fields) + sumSizes(developerFields),
      timestampOffset: timestampIndex < 0 ? null : sumSizes(fields.slice(0, timestampIndex)),
      bytes: definitionBytes,
    };
  }

  /** The field count is the byte before `offset`. */
  private listFields(offset: number): { number: number; size: number }[] {
    return Array.from({ length: this.bytes[offset - 1] ?? 0 }, (_, index) => ({
      number: this.bytes[offset + index * FIELD_DEFINITION_SIZE_BYTES],
      size: this.bytes[offset + index * FIELD_DEFINITION_SIZE_BYTES + 1],
    }));
  }

  private readData(header: number): FitMessage | null {
    const isCompressed = (header & COMPRESSED_FLAG) !== 0;
    const definition =
      this.definitions[isCompressed ? (header >> 5) & 3 : header & LOCAL_NUMBER_MASK];
    if (!definition || (!isCompressed && header & DEVELOPER_DATA_FLAG)) {
      this.isTruncated = true;
      return null;
    }
    const { dataSizeBytes, timestampOffset, isLittleEndian } = definition;
    const dataOffset = this.offset + 1;
    // Like fit-file-parser, take a compressed header to replace a leading timestamp field.
    const omittedSizeBytes = isCompressed && timestampOffset === 0 ? TIMESTAMP_SIZE_BYTES : 0;
    const bytes = this.takeBytes(1 + dataSizeBytes - omittedSizeBytes);
    if (!bytes) return null;

    if (isCompressed) this.timestamp += (header - this.timestamp) & TIME_OFFSET_MASK;
    else if (timestampOffset !== null) {
      this.timestamp = this.view.getUint32(dataOffset + timestampOffset, isLittleEndian);
    }
    return { definition, bytes, compressedTimestamp: isCompressed ? this.timestamp : null };
  }

  private takeBytes(sizeBytes: number): Uint8Array | null {
    if (this.offset + sizeBytes > Math.min(this.dataEndOffset, this.bytes.length)) {
      this.isTruncated = true;
      return null;
    }
    this.offset += sizeBytes;
    return this.bytes.subarray(this.offset - sizeBytes, this.offset);
  }
}

function sumSizes(fields: { size: number }[]): number {
  return fields.reduce((sum, field) => sum + field.size, 0);
}
