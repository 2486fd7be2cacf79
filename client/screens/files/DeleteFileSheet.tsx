import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/feedback/Notice";
import { showToast } from "@/components/feedback/Toast";
import { ConfirmationSheet } from "@/components/surface/ConfirmationSheet";
import { useServices } from "@/context/ServicesContext";
import { countDraftsUsingFile, deleteFile } from "@/services/files/deleteFile";
import type { StoredFile } from "@/services/files/model";

interface DeleteFileSheetProps {
  file: StoredFile;
  onDismiss: () => void;
  onDeleted?: () => void;
}

export function DeleteFileSheet({
  file,
  onDismiss,
  onDeleted,
}: DeleteFileSheetProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const draftCountQuery = useQuery({
    queryKey: ["jobs", "count", file.id],
    queryFn: () => countDraftsUsingFile(services, file.id),
  });
  const draftCount = draftCountQuery.data ?? 0;
  const deletion = useMutation({
    mutationFn: () => deleteFile(services, file.id),
    meta: { invalidates: ["files", "jobs"] },
    onSuccess() {
      showToast(t("files.deleted"), "success");
      onDismiss();
      onDeleted?.();
    },
  });

  return (
    <ConfirmationSheet
      title={t("files.deleteTitle")}
      message={t("files.deleteMessage", { name: file.name })}
      confirmLabel={t("files.delete")}
      isBusy={deletion.isPending || draftCountQuery.isFetching}
      onConfirm={deletion.mutate}
      onDismiss={onDismiss}
    >
      {draftCount > 0 && (
        <Notice
          tone="warning"
          title={t("files.usedByDrafts", { count: draftCount })}
          message={t("files.usedByDraftsMessage", { count: draftCount })}
        />
      )}
    </ConfirmationSheet>
  );
}
