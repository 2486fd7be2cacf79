import { parseActivityType } from "../activityType";
import { createEmptyRecord, TrackBuilder } from "../trackBuilder";
import { getAttribute, type XmlAttributes } from "./elementStream";
import { RecordHandler, type ColumnsByElement, type XmlContent } from "./recordHandler";

const COLUMNS_BY_ELEMENT: ColumnsByElement = new Map([
  ["time", "timeMs"],
  ["latitudedegrees", "latitude"],
  ["longitudedegrees", "longitude"],
  ["altitudemeters", "elevationM"],
  ["distancemeters", "recordedDistanceM"],
  ["heartratebpm", "heartRate"],
  ["cadence", "cadence"],
  ["runcadence", "cadence"],
  ["watts", "power"],
]);

/** Reads TCX activities and courses. A lap continues the segment; a lap's next Track is a pause. */
export class TcxHandler extends RecordHandler {
  protected readonly columnsByElement = COLUMNS_BY_ELEMENT;
  protected readonly metadataPaths = new Set(["course/name", "creator/name", "author/name"]);
  private readonly records = new TrackBuilder();
  private sport = "";
  private lapTrackCount = 0;

  onElementStart(name: string, attributes: XmlAttributes): void {
    switch (name) {
      case "trackpoint":
        return this.startRecord(name, createEmptyRecord(), (record) =>
          this.records.addRecord(record),
        );
      case "activity":
      case "course":
        // Inside a record, "course" is a heading.
        if (this.hasOpenRecord) return;
        this.sport ||= getAttribute(attributes, "Sport");
        return this.records.breakSegment();
      case "lap":
        this.lapTrackCount = 0;
        return;
      case "track":
        if (this.lapTrackCount++ > 0) this.records.breakSegment();
    }
  }

  getContent(): XmlContent {
    return {
      format: "tcx",
      name: this.metadata.get("course/name") ?? null,
      creator: this.metadata.get("creator/name") ?? this.metadata.get("author/name") ?? null,
      activityType: parseActivityType(this.sport),
      records: this.records,
      waypointCount: 0,
    };
  }
}
