import type { ReactElement } from "react";

import { ScrollScreen } from "../surface/ScrollScreen";
import { ErrorState } from "./ErrorState";
import { ScreenSkeleton } from "./ScreenSkeleton";

interface PendingScreenProps {
  /** The queries that the screen waits for. */
  queries: { error: Error | null; refetch: () => unknown }[];
  errorTitle: string;
  layout: "list" | "route";
}

/** A screen without data: the first error of `queries`, or else a skeleton. */
export function PendingScreen({ queries, errorTitle, layout }: PendingScreenProps): ReactElement {
  const failedQuery = queries.find((query) => query.error);
  return (
    <ScrollScreen>
      {failedQuery ? (
        <ErrorState title={errorTitle} error={failedQuery.error} onRetry={failedQuery.refetch} />
      ) : (
        <ScreenSkeleton hasRoute={layout === "route"} rowCount={layout === "route" ? 2 : 5} />
      )}
    </ScrollScreen>
  );
}
