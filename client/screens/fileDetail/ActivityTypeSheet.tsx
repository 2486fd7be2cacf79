import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActivityTypePills } from "@/components/controls/ActivityTypePills";
import { Sheet } from "@/components/surface/Sheet";
import { useServices } from "@/context/ServicesContext";
import type { ActivityType } from "@/lib/track/model";
import { setFileActivityType } from "@/services/files/editFile";
import type { StoredFile } from "@/services/files/model";

export function ActivityTypeSheet({
  file,
  onDismiss,
}: {
  file: StoredFile;
  onDismiss: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const saving = useMutation({
    mutationFn: (activityType: ActivityType) =>
      setFileActivityType(services, file.id, activityType),
    meta: { invalidates: ["files", "jobs"] },
    onSuccess: onDismiss,
  });
  const title = t("fileDetail.activityType");
  return (
    <Sheet title={title} message={t("fileDetail.activityTypeHint")} onDismiss={onDismiss}>
      <ActivityTypePills
        label={title}
        value={saving.isPending ? saving.variables : file.activityType}
        onChange={saving.mutate}
      />
    </Sheet>
  );
}
