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

export const RECENT_DAY_COUNT = 90;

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

/** Pages through the last 90 days, and then through everything older. */
export function useWorkoutPages(filter: RouteFilter): UseInfiniteQueryResult<WorkoutPages> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: ["health", "workouts", filter],
    initialPageParam: null as WorkoutCursor | null,
    async queryFn({ pageParam, signal }) {
      const cursor = pageParam ?? { period: getRecentPeriod(RECENT_DAY_COUNT), pageToken: null };
      const { items, nextPageToken } = await listFilteredWorkouts(services, cursor, filter, {
        signal,
      });
      return { items, nextCursor: getNextCursor(cursor.period, nextPageToken) };
    },
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({
      items: pages.flatMap((page) => page.items),
      isAtEndOfRecent: pages[pages.length - 1].nextCursor?.pageToken === null,
    }),
  });
}
