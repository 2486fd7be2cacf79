import sortBy from "lodash/sortBy";

import type { TimeRange } from "@/lib/ranges";
import { getActiveDurationSec, type WorkoutAttributes } from "@/lib/workout/model";

import { isWithin, normalizeRanges } from "../workoutAttributes";
import type { NativeEvent } from "./nativeTypes";

/** HKWorkoutEventType. */
const EVENT_TYPES = {
  pause: 1,
  resume: 2,
  lap: 3,
  marker: 4,
  motionPaused: 5,
  motionResumed: 6,
  segment: 7,
};

function pairEvents(
  events: NativeEvent[],
  pauseType: number,
  resumeType: number,
  bounds: TimeRange,
): TimeRange[] {
  const pauses: TimeRange[] = [];
  let pauseStartMs: number | null = null;
  for (const { type, startMs } of events) {
    if (type === pauseType) pauseStartMs ??= startMs;
    if (type === resumeType && pauseStartMs !== null) {
      pauses.push({ startMs: pauseStartMs, endMs: startMs });
      pauseStartMs = null;
    }
  }
  if (pauseStartMs !== null) pauses.push({ startMs: pauseStartMs, endMs: bounds.endMs });
  return normalizeRanges(pauses, bounds);
}

/** Motion pauses count only if the recorded `durationSec` leaves them out. `events` ascend. */
export function findPauses(
  events: NativeEvent[],
  bounds: TimeRange,
  durationSec: number,
): TimeRange[] {
  const manual = pairEvents(events, EVENT_TYPES.pause, EVENT_TYPES.resume, bounds);
  const motion = pairEvents(events, EVENT_TYPES.motionPaused, EVENT_TYPES.motionResumed, bounds);
  const combined = normalizeRanges([...manual, ...motion], bounds);
  const getErrorSec = (pauses: TimeRange[]): number =>
    Math.abs(getActiveDurationSec({ ...bounds, pauses }) - durationSec);
  return getErrorSec(combined) < getErrorSec(manual) ? combined : manual;
}

/** A lap event without a duration marks the end of its lap. `events` ascend. */
export function findLaps(events: NativeEvent[], bounds: TimeRange): TimeRange[] {
  const lapEvents = events.filter(({ type }) => type === EVENT_TYPES.lap);
  const laps = lapEvents.map(({ startMs, endMs }, index) => ({
    startMs: startMs < endMs ? startMs : (lapEvents[index - 1]?.endMs ?? bounds.startMs),
    endMs,
  }));
  return normalizeRanges(laps, bounds);
}

/** Markers and segments are copied whole; laps are kept for their metadata. */
export function selectCopiedEvents(events: NativeEvent[]): NativeEvent[] {
  const copiedTypes = [EVENT_TYPES.lap, EVENT_TYPES.marker, EVENT_TYPES.segment];
  return events.filter(({ type }) => copiedTypes.includes(type));
}

export function buildEvents(draft: WorkoutAttributes, copiedEvents: NativeEvent[]): NativeEvent[] {
  const pauseEvents = draft.pauses.flatMap(({ startMs, endMs }) => [
    { type: EVENT_TYPES.pause, startMs, endMs: startMs, metadata: [] },
    { type: EVENT_TYPES.resume, startMs: endMs, endMs, metadata: [] },
  ]);
  const copiedLaps = copiedEvents.filter(({ type }) => type === EVENT_TYPES.lap);
  const lapMetadata = new Map(copiedLaps.map(({ endMs, metadata }) => [endMs, metadata]));
  const lapEvents = draft.laps.map(({ startMs, endMs }) => ({
    type: EVENT_TYPES.lap,
    startMs,
    endMs,
    metadata: lapMetadata.get(endMs) ?? [],
  }));
  // The watch's last segment can end just after its workout.
  const otherEvents = copiedEvents
    .filter(({ type, startMs }) => type !== EVENT_TYPES.lap && startMs <= draft.endMs)
    .map((event) => ({ ...event, endMs: Math.min(event.endMs, draft.endMs) }))
    .filter((event) => isWithin(event, draft))
    // A segment that was shortened to nothing marks no part of the workout.
    .filter(({ type, startMs, endMs }) => type !== EVENT_TYPES.segment || startMs < endMs);
  return sortBy([...pauseEvents, ...lapEvents, ...otherEvents], "startMs");
}
