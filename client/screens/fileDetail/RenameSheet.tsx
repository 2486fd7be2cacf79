import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextInputSheet } from "@/components/controls/TextInputSheet";
import { useServices } from "@/context/ServicesContext";
import { renameFile } from "@/services/files/editFile";
import type { StoredFile } from "@/services/files/model";

export function RenameSheet({
  file,
  onDismiss,
}: {
  file: StoredFile;
  onDismiss: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const renaming = useMutation({
    mutationFn: (name: string) => renameFile(services, file.id, name),
    meta: { invalidates: ["files", "jobs"] },
    onSuccess: onDismiss,
  });
  return (
    <TextInputSheet
      title={t("fileDetail.rename")}
      label={t("fileDetail.name")}
      initialText={file.name}
      findError={(name) => (name.trim() ? undefined : t("fileDetail.nameRequired"))}
      isBusy={renaming.isPending}
      onSubmit={renaming.mutate}
      onDismiss={onDismiss}
    />
  );
}
