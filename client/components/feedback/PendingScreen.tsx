import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsSlow } from "@/hooks/useIsSlow";

import { Button } from "../controls/Button";
import { ScrollScreen } from "../surface/ScrollScreen";
import { ErrorState } from "./ErrorState";
import { ProgressBar } from "./ProgressBar";
import { ScreenSkeleton } from "./ScreenSkeleton";

interface PendingScreenProps {
  /** The queries that the screen waits for. */
  queries: { error: Error | null; refetch: () => unknown }[];
  errorTitle: string;
  layout: "list" | "route";
  /** From 0 to 1. If the wait is long, it is shown with a button that leaves the screen. */
  progress?: number;
}

/** A screen without data: the first error of `queries`, or else a skeleton. */
export function PendingScreen({
  queries,
  errorTitle,
  layout,
  progress,
}: PendingScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failedQuery = queries.find((query) => query.error);
  const isSlow = useIsSlow(!failedQuery);
  return (
    <ScrollScreen
      footer={
        isSlow &&
        progress !== undefined && (
          <>
            <ProgressBar label={t("common.loading")} fraction={progress} />
            <Button label={t("common.cancel")} onPress={navigation.goBack} />
          </>
        )
      }
    >
      {failedQuery ? (
        <ErrorState title={errorTitle} error={failedQuery.error} onRetry={failedQuery.refetch} />
      ) : (
        <ScreenSkeleton hasRoute={layout === "route"} rowCount={layout === "route" ? 2 : 5} />
      )}
    </ScrollScreen>
  );
}
