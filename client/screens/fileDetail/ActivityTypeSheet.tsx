import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActivityTypePills } from "@/components/controls/ActivityTypePills";
import { ProgressSheet } from "@/components/feedback/ProgressSheet";
import { Sheet } from "@/components/surface/Sheet";
import { useServices } from "@/context/ServicesContext";
import { useCancellableMutation } from "@/hooks/useCancellableMutation";
import { useIsSlow } from "@/hooks/useIsSlow";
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
  const saving = useCancellableMutation(
    (activityType: ActivityType, options) =>
      setFileActivityType(services, file.id, activityType, options),
    { meta: { invalidates: ["files", "jobs"] }, onSuccess: onDismiss },
  );
  const isSlow = useIsSlow(saving.isPending);
  const title = t("fileDetail.activityType");
  if (isSlow) {
    return (
      <ProgressSheet
        title={title}
        label={t("fileDetail.updating")}
        fraction={saving.progress}
        onCancel={saving.cancel}
      />
    );
  }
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
