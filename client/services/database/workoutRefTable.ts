import type { TimeRange } from "@/lib/ranges";
import type { Workout } from "@/lib/workout/model";
import type { RouteSummary, WorkoutListItem } from "../workouts/model";
import type { SqlConnection } from "./database";

const WORKOUT_COLUMNS = [
  "uuid",
  "activityType",
  "startMs",
  "endMs",
  "distanceM",
  "energyKcal",
  "sourceName",
  "originalUuid",
] as const;

/** One statement for any number of workouts. A workout that changed loses its route summary. */
const UPSERT_STATEMENT = `
  INSERT INTO workoutRefs (${WORKOUT_COLUMNS.join(", ")})
  SELECT ${WORKOUT_COLUMNS.map((_, index) => `value ->> ${index}`).join(", ")}
  FROM json_each(?) WHERE true
  ON CONFLICT (uuid) DO UPDATE SET
    ${WORKOUT_COLUMNS.map((column) => `${column} = excluded.${column}`).join(", ")},
    routeSummary = iif(
      (activityType, startMs, endMs, distanceM)
        IS (excluded.activityType, excluded.startMs, excluded.endMs, excluded.distanceM),
      routeSummary,
      NULL
    )`;

/** What an unfinished write or undo left in the store does not count as a replacement. */
const SELECT_STATEMENT = `
  SELECT
    iif(routeExpiresAtMs <= ?, NULL, routeSummary) AS routeSummary,
    EXISTS (
      SELECT 1 FROM workoutRefs AS replacement
      WHERE replacement.originalUuid = requested.value AND coalesce(
        (SELECT error IS NULL FROM repairJobs WHERE resultWorkoutUuid = replacement.uuid),
        NOT EXISTS (SELECT 1 FROM pendingRollbacks WHERE originalUuid = requested.value)
      )
    ) AS hasReplacement
  FROM json_each(?) AS requested LEFT JOIN workoutRefs ON uuid = requested.value
  ORDER BY requested.key`;

function serializeUuids(workouts: Workout[]): string {
  return JSON.stringify(workouts.map(({ uuid }) => uuid));
}

export async function upsertWorkoutRefs(
  connection: SqlConnection,
  workouts: Workout[],
): Promise<void> {
  const rows = workouts.map((workout) => WORKOUT_COLUMNS.map((column) => workout[column]));
  await connection.runAsync(UPSERT_STATEMENT, [JSON.stringify(rows)]);
}

/** Joins each workout with what the cache knows about it, in one query. */
export async function selectListItems(
  connection: SqlConnection,
  workouts: Workout[],
): Promise<WorkoutListItem[]> {
  const rows = await connection.getAllAsync<{ routeSummary: string | null; hasReplacement: 0 | 1 }>(
    SELECT_STATEMENT,
    [Date.now(), serializeUuids(workouts)],
  );
  return rows.map(({ routeSummary, hasReplacement }, index) => ({
    workout: workouts[index],
    routeSummary: routeSummary === null ? null : (JSON.parse(routeSummary) as RouteSummary),
    isWrittenByApp: workouts[index].repairJobId !== null,
    hasReplacement: hasReplacement === 1,
  }));
}

/** A null `expiresAtMs` never expires. Does nothing if the workout is not in the cache. */
export async function updateRouteSummary(
  connection: SqlConnection,
  uuid: string,
  summary: RouteSummary,
  expiresAtMs: number | null,
): Promise<void> {
  await connection.runAsync(
    "UPDATE workoutRefs SET routeSummary = ?, routeExpiresAtMs = ? WHERE uuid = ?",
    [JSON.stringify(summary), expiresAtMs, uuid],
  );
}

/** Drops every summary that found no readable route. */
export async function deleteNegativeRouteSummaries(connection: SqlConnection): Promise<void> {
  await connection.runAsync(
    "UPDATE workoutRefs SET routeSummary = NULL WHERE routeExpiresAtMs IS NOT NULL",
    [],
  );
}

/** Deletes the rows that start in [startMs, endMs) of `range` and are not among `workouts`. */
export async function deleteStaleWorkoutRefs(
  connection: SqlConnection,
  range: TimeRange,
  workouts: Workout[],
): Promise<void> {
  await connection.runAsync(
    `DELETE FROM workoutRefs
     WHERE startMs >= ? AND startMs < ? AND uuid NOT IN (SELECT value FROM json_each(?))`,
    [range.startMs, range.endMs, serializeUuids(workouts)],
  );
}

export async function deleteWorkoutRef(connection: SqlConnection, uuid: string): Promise<void> {
  await connection.runAsync("DELETE FROM workoutRefs WHERE uuid = ?", [uuid]);
}

/** Returns the cached workouts that replace one of `workouts`. */
export async function selectReplacementUuids(
  connection: SqlConnection,
  workouts: Workout[],
): Promise<string[]> {
  const rows = await connection.getAllAsync<{ uuid: string }>(
    "SELECT uuid FROM workoutRefs WHERE originalUuid IN (SELECT value FROM json_each(?))",
    [serializeUuids(workouts)],
  );
  return rows.map(({ uuid }) => uuid);
}
