import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../controls/Button";
import { Sheet } from "../surface/Sheet";
import { ProgressBar } from "./ProgressBar";

interface ProgressSheetProps {
  title: string;
  message?: string;
  label: string;
  fraction: number;
  onCancel: () => void;
}

export function ProgressSheet({
  title,
  message,
  label,
  fraction,
  onCancel,
}: ProgressSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isLocked
      title={title}
      message={message}
      onDismiss={onCancel}
      actions={<Button label={t("common.cancel")} onPress={onCancel} />}
    >
      <ProgressBar label={label} fraction={fraction} />
    </Sheet>
  );
}
