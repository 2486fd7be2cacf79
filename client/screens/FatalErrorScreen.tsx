import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { ErrorState } from "@/components/feedback/ErrorState";
import { ScrollScreen } from "@/components/surface/ScrollScreen";

/** Replaces the app after a failed launch or a rendering error. */
export function FatalErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <ErrorState title={t("errors.fatalTitle")} error={error} onRetry={resetErrorBoundary} />
    </ScrollScreen>
  );
}
