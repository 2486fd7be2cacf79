import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/feedback/Toast";
import { ConfirmationSheet } from "@/components/surface/ConfirmationSheet";
import { useServices } from "@/context/ServicesContext";
import { deleteLocalData } from "@/services/deleteLocalData";

export function DeleteDataSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const deletion = useMutation({
    mutationFn: () => deleteLocalData(services),
    meta: { invalidates: ["files", "jobs"] },
    onSuccess() {
      showToast(t("settings.deleted"), "success");
      onDismiss();
    },
  });
  return (
    <ConfirmationSheet
      title={t("settings.deleteTitle")}
      message={t("settings.deleteMessage")}
      confirmLabel={t("settings.deleteConfirm")}
      isBusy={deletion.isPending}
      onConfirm={deletion.mutate}
      onDismiss={onDismiss}
    />
  );
}
