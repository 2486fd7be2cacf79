import type { Workout } from "@/lib/workout/model";

import { HealthError, type HealthStore } from "../healthStore";
import { createNotFoundError } from "../storeAdapter";
import { initializeClient, type Grants } from "./access";
import { toInterval } from "./intervals";
import type { HealthConnectDependencies, StoredLocation, StoredSession } from "./nativeTypes";
import { readSamples, readTotal } from "./readSamples";
import { findStoredSession } from "./recordQueries";
import { decodeRoute } from "./route";
import { toSession, type Session } from "./sessionMapping";

/** Each row costs one more read, for its distance, and reads are rationed. */
const PAGE_SIZE = 20;

type ReadMethod = "listWorkouts" | "getWorkout" | "getRoute" | "requestRouteConsent" | "getSamples";

export interface WorkoutReader extends Pick<HealthStore, ReadMethod> {
  /** To be called when a session is deleted. */
  clearCache(): void;
}

/** With only the write permission, Health Connect would answer as if other apps had no sessions. */
function assertSessionsReadable(grants: Grants): void {
  if (grants.read.has("ExerciseSession")) return;
  throw new HealthError("readDenied", "The read permission for ExerciseSession is missing.");
}

export function createWorkoutReader({
  healthConnect,
  packageName,
}: HealthConnectDependencies): WorkoutReader {
  /** Consent releases a route once; reading the session again would ask for it again. */
  const consentedRoutes = new Map<string, StoredLocation[]>();
  /** Reading a session loads its whole route, so its sample types share the latest read. */
  let latestSession: Session | null = null;

  async function readSession(uuid: string, grants: Grants): Promise<StoredSession | null> {
    const stored = await findStoredSession(healthConnect, uuid);
    if (!stored) assertSessionsReadable(grants);
    latestSession = stored && toSession(stored, packageName);
    return stored;
  }

  async function getSession(uuid: string, grants: Grants): Promise<Session> {
    if (latestSession?.workout.uuid === uuid) return latestSession;
    const stored = await readSession(uuid, grants);
    if (!stored) throw createNotFoundError(uuid);
    return toSession(stored, packageName);
  }

  return {
    async listWorkouts(fromMs, toMs, pageToken) {
      const grants = await initializeClient(healthConnect);
      assertSessionsReadable(grants);
      const page = await healthConnect.readRecords("ExerciseSession", {
        timeRangeFilter: { operator: "between", ...toInterval({ startMs: fromMs, endMs: toMs }) },
        pageSize: PAGE_SIZE,
        ascendingOrder: false,
        ...(pageToken ? { pageToken } : {}),
      });
      const readRow = async (session: Session): Promise<Workout> => ({
        ...session.workout,
        distanceM: await readTotal(healthConnect, grants, session, "distance"),
      });
      const sessions = page.records.map((stored) => toSession(stored, packageName));
      return {
        workouts: await Promise.all(sessions.map(readRow)),
        nextPageToken: page.pageToken || null,
      };
    },

    async getWorkout(uuid) {
      const grants = await initializeClient(healthConnect);
      const stored = await readSession(uuid, grants);
      if (!stored) return null;
      const session = toSession(stored, packageName);
      return {
        ...session.workout,
        distanceM: await readTotal(healthConnect, grants, session, "distance"),
        energyKcal: await readTotal(healthConnect, grants, session, "energy"),
        elevationGainM: await readTotal(healthConnect, grants, session, "elevationGain"),
      };
    },

    async getRoute(uuid, task) {
      const stored = await readSession(uuid, await initializeClient(healthConnect));
      if (!stored) throw createNotFoundError(uuid);
      const { exerciseRoute } = stored;
      const isWithheld = exerciseRoute.type === "CONSENT_REQUIRED";
      const locations = isWithheld ? consentedRoutes.get(uuid) : exerciseRoute.route;
      return locations ? decodeRoute(locations, task) : { status: "consentRequired" };
    },

    async requestRouteConsent(uuid) {
      await initializeClient(healthConnect);
      consentedRoutes.set(uuid, await healthConnect.requestExerciseRoute(uuid));
    },

    async getSamples(uuid, type, task) {
      const grants = await initializeClient(healthConnect);
      return readSamples(healthConnect, grants, await getSession(uuid, grants), type, task);
    },

    clearCache() {
      latestSession = null;
    },
  };
}
