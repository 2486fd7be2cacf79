import type { Workout } from "@/lib/workout/model";
import type { RouteResult } from "../health/healthStore";

/** What a list row shows of a route. "consentRequired" means that the workout has one. */
export interface RouteSummary {
  status: RouteResult["status"];
  /** SVG path data. */
  thumbnail: string | null;
  problemCount: number;
}

export interface WorkoutListItem {
  workout: Workout;
  /** Null until `loadRouteSummary` has read the route, and after its result expires. */
  routeSummary: RouteSummary | null;
  isWrittenByApp: boolean;
  hasReplacement: boolean;
}

export interface WorkoutListPage {
  /** Newest first. */
  items: WorkoutListItem[];
  /** Null on the last page. */
  nextPageToken: string | null;
}
