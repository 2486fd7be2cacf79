import { XMLBuilder } from "fast-xml-parser";
import { strToU8 } from "fflate";

import { forEachChunk, type TaskContext } from "../task";
import {
  getRecordCount,
  getSegmentRange,
  hasPosition,
  type ActivityType,
  type Track,
  type TrackColumn,
} from "../track/model";
import type { AppendBytes } from "./bytes";
import { validateValue } from "./values";

/** Small enough that a batch can also be deflated within one task. */
const BATCH_RECORD_COUNT = 32;
/** Enough for the 17 significant digits of a double just below 1e-6. */
const SMALL_NUMBER_DECIMAL_COUNT = 23;

const DOCUMENT_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Routemend"
 xmlns="http://www.topografix.com/GPX/1/1"
 xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1"
 xmlns:gpxpx="http://www.garmin.com/xmlschemas/PowerExtension/v1">
<trk>
`;
const DOCUMENT_END = "</trk>\n</gpx>\n";

const TYPE_NAMES: Record<ActivityType, string> = {
  run: "running",
  ride: "cycling",
  walk: "walking",
  other: "other",
};

/** Control characters, unpaired surrogates and the other code points that XML 1.0 excludes. */
const NON_XML_CHARACTER = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const textBuilder = new XMLBuilder();
// Points contain only numbers and timestamps, so nothing in them needs escaping.
const pointBuilder = new XMLBuilder({ ignoreAttributes: false, processEntities: false });

export interface GpxDocument {
  name: string;
  activityType: ActivityType;
  track: Track;
}

/** Writes GPX 1.1 as UTF-8. Records without a position are skipped, since GPX cannot hold them. */
export async function writeGpx(
  { name, activityType, track }: GpxDocument,
  appendBytes: AppendBytes,
  task: TaskContext,
): Promise<void> {
  const appendText = (text: string): void => appendBytes(strToU8(text));
  const metadata = { name: name.replace(NON_XML_CHARACTER, " "), type: TYPE_NAMES[activityType] };
  appendText(`${DOCUMENT_START}${textBuilder.build(metadata)}\n`);
  for (const segmentIndex of track.segmentStartIndexes.keys()) {
    await writeSegment(track, segmentIndex, appendText, task);
  }
  appendText(DOCUMENT_END);
}

async function writeSegment(
  track: Track,
  segmentIndex: number,
  appendText: (text: string) => void,
  task: TaskContext,
): Promise<void> {
  const segment = getSegmentRange(track, segmentIndex);
  let isOpen = false;
  const writeBatch = (startOffset: number, endOffset: number): void => {
    const endIndex = segment.startIndex + endOffset;
    const points = buildPoints(track, segment.startIndex + startOffset, endIndex);
    if (points.length > 0) {
      appendText(`${isOpen ? "" : "<trkseg>\n"}${pointBuilder.build({ trkpt: points })}\n`);
      isOpen = true;
    }
    task.reportProgress(endIndex / getRecordCount(track));
  };
  await forEachChunk(task, segment.endIndex - segment.startIndex, writeBatch, BATCH_RECORD_COUNT);
  if (isOpen) appendText("</trkseg>\n");
}

function buildPoints(track: Track, startIndex: number, endIndex: number): object[] {
  const points = [];
  for (let index = startIndex; index < endIndex; index++) {
    if (hasPosition(track, index)) points.push(buildPoint(track, index));
  }
  return points;
}

/** XMLBuilder omits the properties that are undefined. */
function buildPoint(track: Track, index: number): object {
  const timeMs = getInteger(track, "timeMs", index);
  const longitude = track.longitude[index];
  return {
    "@_lat": formatDecimal(track.latitude[index]),
    // The schema excludes 180, which is the same meridian as -180.
    "@_lon": formatDecimal(longitude === 180 ? -180 : longitude),
    ele: formatDecimal(validateValue("elevationM", track.elevationM[index])),
    time: timeMs === undefined ? undefined : new Date(timeMs).toISOString(),
    extensions: buildExtensions(track, index),
  };
}

function buildExtensions(track: Track, index: number): object | undefined {
  const heartRate = getInteger(track, "heartRate", index);
  const cadence = getInteger(track, "cadence", index);
  const power = getInteger(track, "power", index);
  if ((heartRate ?? cadence ?? power) === undefined) return undefined;
  return {
    "gpxtpx:TrackPointExtension":
      (heartRate ?? cadence) === undefined
        ? undefined
        : { "gpxtpx:hr": heartRate, "gpxtpx:cad": cadence },
    "gpxpx:PowerInWatts": power,
  };
}

function getInteger(track: Track, column: TrackColumn, index: number): number | undefined {
  const value = validateValue(column, Math.round(track[column][index]));
  return Number.isNaN(value) ? undefined : value;
}

/** xsd:decimal has no exponent, which String() uses below 1e-6. */
function formatDecimal(value: number): string | undefined {
  if (Number.isNaN(value)) return undefined;
  const text = String(value);
  return text.includes("e") ? value.toFixed(SMALL_NUMBER_DECIMAL_COUNT) : text;
}
