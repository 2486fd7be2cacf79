import type { TimeRange } from "@/lib/ranges";
import type { TaskOptions } from "@/lib/task";

import { HealthError } from "../health/healthStore";
import type { Services } from "../services";
import { listWorkouts } from "./listWorkouts";
import type { WorkoutListItem, WorkoutListPage } from "./model";
import { loadRouteSummary } from "./routeSummary";

export const ROUTE_FILTERS = ["all", "noRoute", "hasRoute"] as const;
export type RouteFilter = (typeof ROUTE_FILTERS)[number];

export interface WorkoutCursor {
  period: TimeRange;
  /** Null for the period's first page. */
  pageToken: string | null;
}

/** Returns the next page that has a match, so that an empty page means the end of the period. */
export async function listFilteredWorkouts(
  services: Services,
  { period, pageToken }: WorkoutCursor,
  filter: RouteFilter,
  options?: TaskOptions,
): Promise<WorkoutListPage> {
  const page = await listWorkouts(services, period, pageToken);
  const items =
    filter === "all"
      ? page.items
      : await filterByRoute(services, page.items, filter === "hasRoute", options);
  if (items.length > 0 || page.nextPageToken === null) return { ...page, items };
  return listFilteredWorkouts(services, { period, pageToken: page.nextPageToken }, filter, options);
}

/** A workout whose route cannot be read passes either filter, so that it is never hidden. */
async function filterByRoute(
  services: Services,
  items: WorkoutListItem[],
  shouldHaveRoute: boolean,
  options?: TaskOptions,
): Promise<WorkoutListItem[]> {
  const summarizedItems = await Promise.all(
    items.map((item) => addRouteSummary(services, item, options)),
  );
  return summarizedItems.filter(
    ({ routeSummary }) => !routeSummary || (routeSummary.status !== "none") === shouldHaveRoute,
  );
}

async function addRouteSummary(
  services: Services,
  item: WorkoutListItem,
  options?: TaskOptions,
): Promise<WorkoutListItem> {
  if (item.routeSummary) return item;
  try {
    return { ...item, routeSummary: await loadRouteSummary(services, item.workout, options) };
  } catch (error) {
    if (error instanceof HealthError) return item;
    throw error;
  }
}
