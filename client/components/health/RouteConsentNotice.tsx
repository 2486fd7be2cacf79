import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRequestRouteConsent } from "@/hooks/healthQueries";

import { Notice } from "../feedback/Notice";

export function RouteConsentNotice({ workoutUuid }: { workoutUuid: string }): ReactElement {
  const { t } = useTranslation();
  const consent = useRequestRouteConsent();
  return (
    <Notice
      tone="info"
      title={t("access.routeConsent.title")}
      message={t("access.routeConsent.message")}
      action={{
        label: t("access.routeConsent.action"),
        onPress: () => consent.mutate(workoutUuid),
      }}
    />
  );
}
