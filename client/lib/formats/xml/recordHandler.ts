import type { TrackColumn } from "../../track/model";
import type { FileContent } from "../fileContent";
import type { FileRecord } from "../trackBuilder";
import { ImportError } from "../types";
import { parseDecimal, parseTimestampMs } from "../values";
import type { ElementHandler, XmlAttributes } from "./elementStream";

export type ColumnsByElement = Map<string, TrackColumn>;
export type XmlContent = Omit<FileContent, "isTruncated">;

interface OpenRecord {
  elementName: string;
  record: FileRecord;
  onComplete: (record: FileRecord) => void;
}

/** What GPX and TCX share: leaf elements fill the open record, or else the file's metadata. */
export abstract class RecordHandler implements ElementHandler {
  protected abstract readonly columnsByElement: ColumnsByElement;
  /** "parent/name" of each element outside the records whose text `metadata` keeps. */
  protected abstract readonly metadataPaths: Set<string>;
  /** The first non-empty text of each path. */
  protected readonly metadata = new Map<string, string>();
  private openRecord: OpenRecord | null = null;

  abstract onElementStart(name: string, attributes: XmlAttributes, parentName: string): void;
  abstract getContent(): XmlContent;

  protected get hasOpenRecord(): boolean {
    return this.openRecord !== null;
  }

  onElementEnd(name: string, text: string, parentName: string): void {
    const { openRecord } = this;
    if (!openRecord) {
      this.storeMetadata(`${parentName}/${name}`, text);
    } else if (name === openRecord.elementName) {
      this.openRecord = null;
      openRecord.onComplete(openRecord.record);
    } else {
      // TCX nests a heart rate as HeartRateBpm/Value.
      const column = this.columnsByElement.get(name === "value" ? parentName : name);
      if (column && Number.isNaN(openRecord.record[column])) {
        openRecord.record[column] =
          column === "timeMs" ? parseTimestampMs(text) : parseDecimal(text);
      }
    }
  }

  /** `onComplete` runs at the element's end tag, so a record that is cut short is never stored. */
  protected startRecord(
    elementName: string,
    record: FileRecord,
    onComplete: OpenRecord["onComplete"],
  ): void {
    if (this.openRecord) {
      throw new ImportError("malformedXml", `A ${elementName} element starts inside another.`);
    }
    this.openRecord = { elementName, record, onComplete };
  }

  private storeMetadata(path: string, text: string): void {
    if (text && this.metadataPaths.has(path) && !this.metadata.has(path)) {
      this.metadata.set(path, text);
    }
  }
}
