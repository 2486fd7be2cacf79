import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useServices } from "@/context/ServicesContext";
import type { HealthAccess } from "@/services/health/healthStore";
import type { RouteSummary, WorkoutListItem } from "@/services/workouts/model";
import { loadWorkoutDetails, type WorkoutDetails } from "@/services/workouts/readWorkout";
import { requestReadAccess, requestRouteConsent } from "@/services/workouts/requestAccess";
import { loadRouteSummary } from "@/services/workouts/routeSummary";

import { TRACK_CACHE_TIME_MS } from "./queryClient";
import { useTaskQuery, type TaskQuery } from "./useTaskQuery";

export function useHealthAccess(): UseQueryResult<HealthAccess> {
  const { healthStore } = useServices();
  return useQuery({ queryKey: ["health", "access"], queryFn: () => healthStore.getAccess() });
}

export function useRequestReadAccess(): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    mutationFn: () => requestReadAccess(services),
    meta: { invalidates: ["health"] },
  });
}

export function useRequestRouteConsent(): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({
    mutationFn: (uuid) => requestRouteConsent(services, uuid),
    meta: { invalidates: ["health"] },
  });
}

/** Returns a function that opens a screen outside the app, and reports a failure to do so. */
export function useOpenHealthScreen(method: "openHealthApp" | "openAccessSettings"): () => void {
  const { healthStore } = useServices();
  return useMutation({ mutationFn: () => healthStore[method]() }).mutate;
}

export function useWorkoutDetails(uuid: string): TaskQuery<WorkoutDetails> {
  const services = useServices();
  return useTaskQuery({
    queryKey: ["health", "workout", uuid],
    gcTime: TRACK_CACHE_TIME_MS,
    runOperation: (options) => loadWorkoutDetails(services, uuid, options),
  });
}

/** Reads the route only while its row is mounted. `summary` is undefined until then. */
export function useRouteSummary({ workout, routeSummary }: WorkoutListItem): {
  summary: RouteSummary | undefined;
  isUnreadable: boolean;
} {
  const services = useServices();
  const query = useQuery({
    queryKey: ["health", "routeSummary", workout.uuid],
    enabled: routeSummary === null,
    queryFn: ({ signal }) => loadRouteSummary(services, workout, { signal }),
  });
  const summary = routeSummary ?? query.data;
  return { summary, isUnreadable: !summary && query.isError };
}
