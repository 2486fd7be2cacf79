import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { useFormatter } from "@/hooks/useFormatter";
import { joinCaption } from "@/locales/formatter";
import type { StoredFile } from "@/services/files/model";

export function FileFacts({ file }: { file: StoredFile }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  const lines = [
    joinCaption(file.originalFilename, file.creator),
    t("fileDetail.importedOn", { date: formatDate(file.importedAtMs) }),
  ];
  return (
    <AppText variant="caption" color="textTertiary" isCentered>
      {lines.join("\n")}
    </AppText>
  );
}
