import { inferActivityTypeFromName, parseActivityType } from "../activityType";
import { createEmptyRecord, TrackBuilder, type FileRecord } from "../trackBuilder";
import { parseDecimal } from "../values";
import { getAttribute, type XmlAttributes } from "./elementStream";
import { RecordHandler, type ColumnsByElement, type XmlContent } from "./recordHandler";

/** Matched at any depth inside a point, because each producer wraps them differently. */
const COLUMNS_BY_ELEMENT: ColumnsByElement = new Map([
  ["ele", "elevationM"],
  ["time", "timeMs"],
  ["hr", "heartRate"],
  ["heartrate", "heartRate"],
  ["heart_rate", "heartRate"],
  ["heartratebpm", "heartRate"],
  ["cad", "cadence"],
  ["cadence", "cadence"],
  ["runcadence", "cadence"],
  ["power", "power"],
  ["powerinwatts", "power"],
  ["watts", "power"],
]);

/** Reads GPX 1.0 and 1.1: tracks, or routes if no track has a point. */
export class GpxHandler extends RecordHandler {
  protected readonly columnsByElement = COLUMNS_BY_ELEMENT;
  protected readonly metadataPaths = new Set([
    "trk/name",
    "trk/type",
    "rte/name",
    "rte/type",
    "metadata/name",
    "gpx/name",
  ]);
  private readonly trackPoints = new TrackBuilder();
  private readonly routePoints = new TrackBuilder();
  private creator = "";
  private waypointCount = 0;

  onElementStart(name: string, attributes: XmlAttributes): void {
    switch (name) {
      case "trkpt":
        return this.startRecord(name, createPoint(attributes), (point) =>
          this.trackPoints.addPoint(point),
        );
      case "rtept":
        return this.startRecord(name, createPoint(attributes), (point) =>
          this.routePoints.addPoint(point),
        );
      case "trk":
      case "trkseg":
        return this.trackPoints.breakSegment();
      case "rte":
        return this.routePoints.breakSegment();
      case "wpt":
        this.waypointCount++;
        return;
      case "gpx":
        this.creator ||= getAttribute(attributes, "creator");
    }
  }

  getContent(): XmlContent {
    const { trackPoints, routePoints, metadata } = this;
    const hasOnlyRoutes =
      trackPoints.recordCount === 0 && routePoints.recordCount + routePoints.droppedPointCount > 0;
    const source = hasOnlyRoutes ? "rte" : "trk";
    const name =
      metadata.get(`${source}/name`) ?? metadata.get("metadata/name") ?? metadata.get("gpx/name");
    return {
      format: "gpx",
      name: name ?? null,
      creator: this.creator || null,
      activityType:
        parseActivityType(metadata.get(`${source}/type`)) ?? inferActivityTypeFromName(name),
      records: hasOnlyRoutes ? routePoints : trackPoints,
      waypointCount: this.waypointCount,
    };
  }
}

function createPoint(attributes: XmlAttributes): FileRecord {
  const point = createEmptyRecord();
  point.latitude = parseDecimal(getAttribute(attributes, "lat"));
  point.longitude = parseDecimal(getAttribute(attributes, "lon"));
  return point;
}
