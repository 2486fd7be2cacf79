import { strToU8 } from "fflate";
import { FitBaseType, FitEncoder, type FitEncoderField } from "fit-file-parser/encoder";

import { START_MS } from "./trackBuilders";

const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;

/** A record of a generated file. An absent value is left out of the file. */
export interface RecordOptions {
  latitude?: number;
  longitude?: number;
  elevationM?: number;
  /** Seconds from START_MS. */
  elapsedSec?: number;
  heartRate?: number;
  cadence?: number;
  power?: number;
  recordedDistanceM?: number;
}

/** Points 1 s and 11 m apart, due north. */
export function buildRecords(count: number, overrides: RecordOptions = {}): RecordOptions[] {
  return Array.from({ length: count }, (_, index) => ({
    latitude: 47 + index / 10_000,
    longitude: 8,
    elapsedSec: index,
    ...overrides,
  }));
}

function formatElement(name: string, content: string | number | undefined): string {
  return content === undefined || content === "" ? "" : `<${name}>${content}</${name}>`;
}

function formatTime(elapsedSec: number | undefined): string | undefined {
  return elapsedSec === undefined
    ? undefined
    : new Date(START_MS + elapsedSec * 1000).toISOString();
}

export function formatGpxPoint(record: RecordOptions): string {
  const sensors =
    formatElement("gpxtpx:hr", record.heartRate) + formatElement("gpxtpx:cad", record.cadence);
  const extensions =
    formatElement("power", record.power) + formatElement("gpxtpx:TrackPointExtension", sensors);
  return [
    `<trkpt lat="${record.latitude}" lon="${record.longitude}">`,
    formatElement("ele", record.elevationM),
    formatElement("time", formatTime(record.elapsedSec)),
    formatElement("extensions", extensions),
    "</trkpt>\n",
  ].join("");
}

export function formatGpxSegment(records: RecordOptions[]): string {
  return `<trkseg>\n${records.map(formatGpxPoint).join("")}</trkseg>\n`;
}

/** `content` is the XML inside the root element. */
export function formatGpx(content: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" creator="Test">${content}</gpx>\n`;
}

/** One track. `trackMetadata` is XML, such as "<name>Loop</name>". */
export function buildGpxFile(segments: RecordOptions[][], trackMetadata = ""): Uint8Array {
  return strToU8(
    formatGpx(`<trk>${trackMetadata}${segments.map(formatGpxSegment).join("")}</trk>`),
  );
}

export function formatTcxPoint(record: RecordOptions): string {
  const position =
    formatElement("LatitudeDegrees", record.latitude) +
    formatElement("LongitudeDegrees", record.longitude);
  return [
    "<Trackpoint>",
    formatElement("Time", formatTime(record.elapsedSec)),
    formatElement("Position", position),
    formatElement("AltitudeMeters", record.elevationM),
    formatElement("DistanceMeters", record.recordedDistanceM),
    formatElement("HeartRateBpm", formatElement("Value", record.heartRate)),
    formatElement("Cadence", record.cadence),
    formatElement("Extensions", formatElement("ns3:TPX", formatElement("ns3:Watts", record.power))),
    "</Trackpoint>\n",
  ].join("");
}

/** Each lap is a list of Track elements. */
export function buildTcxFile(laps: RecordOptions[][][], sport = "Biking"): Uint8Array {
  const formatTrack = (records: RecordOptions[]): string =>
    formatElement("Track", records.map(formatTcxPoint).join(""));
  const content = laps.map(
    (tracks) =>
      `<Lap><DistanceMeters>999</DistanceMeters>${tracks.map(formatTrack).join("")}</Lap>`,
  );
  const activity = `<Activity Sport="${sport}">${content.join("")}<Creator><Name>Edge</Name></Creator></Activity>`;
  return strToU8(
    `<TrainingCenterDatabase><Activities>${activity}</Activities></TrainingCenterDatabase>`,
  );
}

export interface FitMessageOptions {
  messageNumber: number;
  fields: FitEncoderField[];
}

export function getFitTimestamp(elapsedSec: number): number {
  return FitEncoder.toFitTimestamp(new Date(START_MS + elapsedSec * 1000));
}

/** Each field is [number, base type, size, value]; one whose value is NaN is left out. */
function createFitMessage(messageNumber: number, fields: number[][]): FitMessageOptions {
  return {
    messageNumber,
    fields: fields
      .map(([number, baseType, size, value]) => ({
        number,
        baseType,
        size,
        value: Math.round(value),
      }))
      .filter((field) => !Number.isNaN(field.value)),
  };
}

export function createFitRecord(record: RecordOptions): FitMessageOptions {
  return createFitMessage(20, [
    [253, FitBaseType.Uint32, 4, getFitTimestamp(record.elapsedSec ?? 0)],
    [0, FitBaseType.Sint32, 4, (record.latitude ?? NaN) * SEMICIRCLES_PER_DEGREE],
    [1, FitBaseType.Sint32, 4, (record.longitude ?? NaN) * SEMICIRCLES_PER_DEGREE],
    [2, FitBaseType.Uint16, 2, ((record.elevationM ?? NaN) + 500) * 5],
    [3, FitBaseType.Uint8, 1, record.heartRate ?? NaN],
    [4, FitBaseType.Uint8, 1, record.cadence ?? NaN],
    [5, FitBaseType.Uint32, 4, (record.recordedDistanceM ?? NaN) * 100],
    [7, FitBaseType.Uint16, 2, record.power ?? NaN],
  ]);
}

export function createFitTimerEvent(type: "start" | "stop", elapsedSec: number): FitMessageOptions {
  return createFitMessage(21, [
    [253, FitBaseType.Uint32, 4, getFitTimestamp(elapsedSec)],
    [0, FitBaseType.Enum, 1, 0],
    [1, FitBaseType.Enum, 1, type === "start" ? 0 : 4],
  ]);
}

/** `sport` and `subSport` are numbers of the FIT profile: 1 is running, 2 is cycling. */
export function createFitSession(sport: number, subSport = 0): FitMessageOptions {
  return createFitMessage(18, [
    [5, FitBaseType.Enum, 1, sport],
    [6, FitBaseType.Enum, 1, subSport],
  ]);
}

export function buildFitFile(messages: FitMessageOptions[]): Uint8Array {
  const encoder = new FitEncoder();
  for (const { messageNumber, fields } of messages) encoder.writeMessage(messageNumber, fields);
  return encoder.close();
}
