import type { Workout, WorkoutRecording } from "@/lib/workout/model";
import type { WorkoutPage } from "@/services/health/healthStore";

/** A workout whose route and samples are produced when they are read. */
export interface LazyRecording {
  workout: Workout;
  load(): Promise<WorkoutRecording>;
}

export interface WorkoutQuery {
  fromMs: number;
  toMs: number;
  pageToken: string | null;
  pageSize: number;
}

export function toLazyRecording(recording: WorkoutRecording): LazyRecording {
  return { workout: recording.workout, load: async () => recording };
}

/** Descends from the newest workout, and is unique because it includes the uuid. */
function getSortKey({ startMs, uuid }: Workout): string {
  return `${String(Number.MAX_SAFE_INTEGER - Math.round(startMs)).padStart(16, "0")}:${uuid}`;
}

/** The page token is a cursor, so a write between two pages neither repeats nor skips a workout. */
export function selectPage(workouts: Workout[], query: WorkoutQuery): WorkoutPage {
  const remaining = workouts
    .filter(({ startMs }) => startMs >= query.fromMs && startMs < query.toMs)
    .map((workout) => ({ workout, sortKey: getSortKey(workout) }))
    .filter(({ sortKey }) => query.pageToken === null || sortKey > query.pageToken)
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
  return {
    workouts: remaining.slice(0, query.pageSize).map(({ workout }) => workout),
    nextPageToken: remaining.length > query.pageSize ? remaining[query.pageSize - 1].sortKey : null,
  };
}
