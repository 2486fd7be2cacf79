import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import moment from "moment";

import { useServices } from "@/context/ServicesContext";
import type { TimeRange } from "@/lib/ranges";
import {
  listFilteredWorkouts,
  type RouteFilter,
  type WorkoutCursor,
} from "@/services/workouts/listFilteredWorkouts";
import type { WorkoutListItem } from "@/services/workouts/model";

const RECENT_DAY_COUNT = 90;

interface WorkoutPage {
  items: WorkoutListItem[];
  nextCursor: WorkoutCursor | null;
}

export interface WorkoutPages {
  items: WorkoutListItem[];
  /** The recent period is complete, and the next page would be the first of the older workouts. */
  isAtEndOfRecent: boolean;
}

/** Ends with today, so that a watch whose clock runs ahead is included. */
export function getRecentPeriod(dayCount: number): TimeRange {
  return {
    startMs: moment().subtract(dayCount, "days").startOf("day").valueOf(),
    endMs: moment().add(1, "day").valueOf(),
  };
}

function getNextCursor(period: TimeRange, pageToken: string | null): WorkoutCursor | null {
  if (pageToken !== null) return { period, pageToken };
  return period.startMs > 0 ? { period: { startMs: 0, endMs: period.startMs }, pageToken } : null;
}

function mergePages({ pages }: { pages: WorkoutPage[] }): WorkoutPages {
  return {
    items: pages.flatMap((page) => page.items),
    isAtEndOfRecent: pages[pages.length - 1].nextCursor?.pageToken === null,
  };
}

/**
 * Pages through the last 90 days, and then through everything older. Each `listName` has its own
 * pages. A refresh reads all of them again, so it is postponed while `isEnabled` is false.
 */
export function useWorkoutPages(
  listName: "tab" | "picker",
  filter: RouteFilter,
  isEnabled = true,
): UseInfiniteQueryResult<WorkoutPages> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: ["health", "workouts", listName, filter],
    enabled: isEnabled,
    staleTime: Infinity,
    // A list that opens again starts from its first page.
    gcTime: 0,
    // An unchanged item keeps its identity, so that its row does not render again.
    structuralSharing: true,
    initialPageParam: null as WorkoutCursor | null,
    async queryFn({ pageParam, signal }): Promise<WorkoutPage> {
      const cursor = pageParam ?? { period: getRecentPeriod(RECENT_DAY_COUNT), pageToken: null };
      const { items, nextPageToken } = await listFilteredWorkouts(services, cursor, filter, {
        signal,
      });
      return { items, nextCursor: getNextCursor(cursor.period, nextPageToken) };
    },
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
  });
}
