import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/feedback/Toast";
import { ConfirmationSheet } from "@/components/surface/ConfirmationSheet";
import { useServices } from "@/context/ServicesContext";
import { getJobTitle } from "@/locales/labels";
import { deleteRepairJob } from "@/services/repair/jobs";
import type { RepairJob } from "@/services/repair/model";

interface DeleteDraftSheetProps {
  job: RepairJob;
  onDismiss: () => void;
  onDeleted?: () => void;
}

export function DeleteDraftSheet({
  job,
  onDismiss,
  onDeleted = onDismiss,
}: DeleteDraftSheetProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const deletion = useMutation({
    mutationFn: () => deleteRepairJob(services, job.id),
    meta: { invalidates: ["jobs"] },
    onSuccess() {
      showToast(t("repairs.deleted"), "success");
      onDeleted();
    },
  });
  return (
    <ConfirmationSheet
      title={t("repairs.deleteTitle")}
      message={t("repairs.deleteMessage", { name: getJobTitle(job) })}
      confirmLabel={t("repairs.delete")}
      isBusy={deletion.isPending}
      onConfirm={deletion.mutate}
      onDismiss={onDismiss}
    />
  );
}
