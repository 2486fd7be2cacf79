import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/surface/ListRow";
import { useHealthAccess, useOpenHealthScreen, useRequestReadAccess } from "@/hooks/healthQueries";
import { getErrorMessage } from "@/locales/errorMessages";

export function HealthAccessRow(): ReactElement {
  const { t } = useTranslation();
  const { data: access, error, refetch } = useHealthAccess();
  const request = useRequestReadAccess();
  const openSettings = useOpenHealthScreen("openAccessSettings");
  const rowProps = {
    icon: "heart",
    iconColor: "workoutSource",
    title: t("settings.healthStore"),
  } as const;

  if (error)
    return (
      <ListRow
        {...rowProps}
        description={getErrorMessage(error)}
        trailingIcon="refresh-cw"
        onPress={refetch}
      />
    );
  if (!access) return <ListRow {...rowProps} description={t("common.loading")} />;
  if (access.availability === "unavailable")
    return <ListRow {...rowProps} description={t("settings.access.unavailable")} />;
  if (access.availability === "installRequired") {
    return (
      <ListRow
        {...rowProps}
        description={t("settings.access.installRequired")}
        trailingIcon="external-link"
        onPress={openSettings}
      />
    );
  }
  if (access.read === "notRequested" && access.write === "notRequested") {
    return (
      <ListRow
        {...rowProps}
        description={t("settings.access.notConnected")}
        trailingIcon="chevron-right"
        onPress={request.mutate}
      />
    );
  }
  const description = [
    t(`settings.access.read.${access.read}`),
    t(`settings.access.write.${access.write}`),
  ].join("\n");
  return (
    <ListRow
      {...rowProps}
      description={description}
      trailingIcon="external-link"
      onPress={openSettings}
    />
  );
}
