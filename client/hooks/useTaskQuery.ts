import { useIsFocused } from "@react-navigation/native";
import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";

import type { TaskOptions } from "@/lib/task";

import { useProgress } from "./useProgress";

export interface TaskQuery<Result> extends Pick<
  UseQueryResult<Result>,
  "data" | "error" | "refetch" | "isPlaceholderData" | "isFetching"
> {
  /** From 0 to 1. */
  progress: number;
}

interface TaskQueryOptions<Result> extends Pick<
  UseQueryOptions<Result>,
  "queryKey" | "gcTime" | "placeholderData"
> {
  isEnabled?: boolean;
  runOperation: (options: Required<TaskOptions>) => Promise<Result>;
}

/**
 * A screen's query that reads whole tracks. It runs again only after an invalidation, and not while
 * another screen covers this one. Leaving the screen cancels it.
 */
export function useTaskQuery<Result>({
  isEnabled = true,
  runOperation,
  ...queryOptions
}: TaskQueryOptions<Result>): TaskQuery<Result> {
  const { progress, runWithProgress } = useProgress();
  const { data, error, refetch, isPlaceholderData, isFetching } = useQuery({
    ...queryOptions,
    enabled: useIsFocused() && isEnabled,
    staleTime: Infinity,
    queryFn: ({ signal }) => runWithProgress((onProgress) => runOperation({ signal, onProgress })),
  });
  return { data, error, refetch, isPlaceholderData, isFetching, progress };
}
