import sortedLastIndex from "lodash/sortedLastIndex";

import type { TimeRange } from "../ranges";

/** Converts between wall-clock time and active time, which stands still during pauses. */
export interface ActiveClock {
  /** The parts of the workout outside its pauses, ascending. */
  intervals: TimeRange[];
  durationMs: number;
  /** True within the bounds and outside the pauses; the edges of a pause are active. */
  isActive(timeMs: number): boolean;
  /** Clamps `timeMs` to the workout's bounds. */
  toActiveMs(timeMs: number): number;
  /** Maps the active time of a pause to the end of that pause. */
  toTimeMs(activeMs: number): number;
}

export function createActiveClock(workout: TimeRange & { pauses: TimeRange[] }): ActiveClock {
  const startTimesMs = [workout.startMs].concat(workout.pauses.map((pause) => pause.endMs));
  const endTimesMs = workout.pauses.map((pause) => pause.startMs).concat(workout.endMs);
  const intervals = startTimesMs.map((startMs, index) => ({ startMs, endMs: endTimesMs[index] }));

  const activeStartsMs: number[] = [];
  let durationMs = 0;
  for (const { startMs, endMs } of intervals) {
    activeStartsMs.push(durationMs);
    durationMs += endMs - startMs;
  }

  // Callers step through ascending times, so the previous result usually spares the search.
  let lastIndex = 0;
  const findIntervalIndex = (timeMs: number): number => {
    const nextStartMs = startTimesMs[lastIndex + 1] ?? Infinity;
    if (timeMs >= startTimesMs[lastIndex] && timeMs < nextStartMs) return lastIndex;
    return (lastIndex = sortedLastIndex(startTimesMs, timeMs) - 1);
  };

  return {
    intervals,
    durationMs,
    isActive(timeMs) {
      const index = findIntervalIndex(timeMs);
      return index >= 0 && timeMs <= endTimesMs[index];
    },
    toActiveMs(timeMs) {
      const index = findIntervalIndex(timeMs);
      if (index < 0) return 0;
      return activeStartsMs[index] + Math.min(timeMs, endTimesMs[index]) - startTimesMs[index];
    },
    toTimeMs(activeMs) {
      const index = Math.max(0, sortedLastIndex(activeStartsMs, activeMs) - 1);
      return startTimesMs[index] + activeMs - activeStartsMs[index];
    },
  };
}
