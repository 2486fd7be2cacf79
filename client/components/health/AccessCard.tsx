import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useOpenHealthScreen, useRequestReadAccess } from "@/hooks/healthQueries";
import type { HealthAccess } from "@/services/health/healthStore";

import { Button } from "../controls/Button";
import { NextStepCard } from "../surface/NextStepCard";

/** Explains why workouts cannot be read, and offers the step that changes it. */
export function AccessCard({ access }: { access: HealthAccess }): ReactElement {
  const { t } = useTranslation();
  const request = useRequestReadAccess();
  const openSettings = useOpenHealthScreen("openAccessSettings");
  const state =
    access.availability !== "available"
      ? access.availability
      : access.read === "denied"
        ? "denied"
        : "notRequested";

  return (
    <NextStepCard
      label={t("access.label")}
      title={t(`access.${state}.title`)}
      message={t(`access.${state}.message`)}
    >
      {state === "installRequired" && (
        <Button
          variant="accent"
          icon="download"
          label={t("access.install")}
          onPress={openSettings}
        />
      )}
      {access.availability === "available" && (
        <Button
          variant="accent"
          icon="heart"
          label={t("access.grant")}
          isBusy={request.isPending}
          onPress={request.mutate}
        />
      )}
      {state === "denied" && <Button label={t("access.openSettings")} onPress={openSettings} />}
    </NextStepCard>
  );
}
