import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "@/locales/errorMessages";

import { Notice } from "../feedback/Notice";

/** An error beside rows that are already loaded. */
export function WorkoutListError({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="danger"
      title={t("workouts.errorTitle")}
      message={getErrorMessage(error)}
      action={{ label: t("common.tryAgain"), onPress: onRetry }}
    />
  );
}
