import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../controls/Button";
import { Sheet } from "./Sheet";

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  confirmLabel,
  isBusy,
  onConfirm,
  ...sheetProps
}: PropsWithChildren<ConfirmationSheetProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isLocked={isBusy}
      actions={
        <>
          <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
          <Button label={t("common.cancel")} isDisabled={isBusy} onPress={sheetProps.onDismiss} />
        </>
      }
      {...sheetProps}
    />
  );
}
