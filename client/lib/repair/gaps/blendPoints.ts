import type { TaskContext } from "../../task";
import { wrapLongitude } from "../../track/distance";
import { allocateTrack, type Track } from "../../track/model";
import type { ActiveClock } from "../../workout/activeClock";
import { computeColumn } from "../records";
import type { Join } from "./findJoin";

/** The position difference at a join fades out over this time. */
const BLEND_DURATION_MS = 60_000;

/** One end of a patch: the file's active time `activeMs` becomes `targetMs`. */
export interface PatchEnd extends Join {
  targetMs: number;
  /** File points this close to the end are left out. */
  clearanceMs: number;
}

/** Moves the file's `points`, whose active times are `activeMs`, so that they meet both ends. */
export async function blendPoints(
  points: Track,
  activeMs: Float64Array,
  [start, end]: [PatchEnd, PatchEnd],
  clock: ActiveClock,
  task: TaskContext,
): Promise<Track> {
  const durationMs = end.activeMs - start.activeMs;
  const blendFraction = Math.min(1, BLEND_DURATION_MS / durationMs);
  const getFraction = (index: number): number => (activeMs[index] - start.activeMs) / durationMs;
  const fadeOffsets = (index: number, startOffset: number, endOffset: number): number =>
    startOffset * Math.max(0, 1 - getFraction(index) / blendFraction) +
    endOffset * Math.max(0, 1 - (1 - getFraction(index)) / blendFraction);
  const interpolateEnds = (index: number, startValue: number, endValue: number): number =>
    startValue + getFraction(index) * (endValue - startValue);
  // Two altimeters differ by a bias that lasts, so the elevation offset does not fade.
  const offsetsM = [start.elevationOffsetM, end.elevationOffsetM].filter(Number.isFinite);
  const startOffsetM = offsetsM[0] ?? 0;
  const endOffsetM = offsetsM[1] ?? startOffsetM;

  const count = activeMs.length;
  const buildColumn = (getValue: (index: number) => number): Promise<Float64Array> =>
    computeColumn(count, getValue, task);
  return {
    ...allocateTrack(count),
    latitude: await buildColumn(
      (index) =>
        points.latitude[index] + fadeOffsets(index, start.latitudeOffset, end.latitudeOffset),
    ),
    longitude: await buildColumn((index) =>
      wrapLongitude(
        points.longitude[index] + fadeOffsets(index, start.longitudeOffset, end.longitudeOffset),
      ),
    ),
    elevationM: await buildColumn(
      (index) => points.elevationM[index] + interpolateEnds(index, startOffsetM, endOffsetM),
    ),
    timeMs: await buildColumn((index) =>
      Math.round(clock.toTimeMs(interpolateEnds(index, start.targetMs, end.targetMs))),
    ),
  };
}
