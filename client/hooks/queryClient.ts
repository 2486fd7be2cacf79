import { focusManager, MutationCache, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

import { showToast } from "@/components/feedback/Toast";
import { CancellationError } from "@/lib/errors";
import { getErrorMessage } from "@/locales/errorMessages";

declare module "@tanstack/react-query" {
  interface Register {
    mutationMeta: {
      /** The roots of the query keys whose data the mutation can change. */
      invalidates?: QueryRoot[];
      /** The screen shows the error itself, so no toast is needed. */
      isErrorHandled?: boolean;
    };
  }
}

export type QueryRoot = "files" | "jobs" | "health";

/** Tracks are large, so their queries are dropped soon after the last screen that uses them. */
export const TRACK_CACHE_TIME_MS = 10_000;

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener("change", (state) =>
    setFocused(state === "active"),
  );
  return () => subscription.remove();
});

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: false,
        // Local data changes only through mutations, which invalidate it.
        staleTime: Infinity,
        // Comparing analyses and plans value by value would block the UI.
        structuralSharing: false,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (error instanceof CancellationError || mutation.meta?.isErrorHandled) return;
        showToast(getErrorMessage(error), "error");
      },
      onSettled(_data, _error, _variables, _result, mutation) {
        for (const root of mutation.meta?.invalidates ?? []) {
          void queryClient.invalidateQueries({ queryKey: [root] });
        }
      },
    }),
  });
  // Other apps change the health store, so a cheap read is repeated on mount. SystemEventListener
  // invalidates every read on return to the foreground.
  queryClient.setQueryDefaults(["health"], { staleTime: 0, refetchOnWindowFocus: false });
  return queryClient;
}
