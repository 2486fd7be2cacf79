import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { TextInputSheet } from "@/components/controls/TextInputSheet";
import { MAX_OFFSET_SEC } from "@/lib/repair/types";

/** iOS's numeric keypads have no minus sign. */
const KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

/** Returns NaN unless `text` is a whole number of seconds within the allowed range. */
function parseOffset(text: string): number {
  const digits = text.trim().replace(/^[−–]/, "-");
  const offsetSec = /^[+-]?\d+$/.test(digits) ? Number(digits) : NaN;
  return Math.abs(offsetSec) <= MAX_OFFSET_SEC ? offsetSec : NaN;
}

interface OffsetInputSheetProps {
  offsetSec: number;
  onChange: (offsetSec: number) => void;
  onDismiss: () => void;
}

export function OffsetInputSheet({
  offsetSec,
  onChange,
  onDismiss,
}: OffsetInputSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextInputSheet
      title={t("setup.offset.label")}
      label={t("setup.offset.seconds")}
      initialText={String(offsetSec)}
      inputProps={{ keyboardType: KEYBOARD_TYPE, autoCorrect: false }}
      findError={(text) =>
        Number.isNaN(parseOffset(text)) ? t("errors.codes.invalidOffset") : undefined
      }
      onSubmit={(text) => {
        onChange(parseOffset(text));
        onDismiss();
      }}
      onDismiss={onDismiss}
    />
  );
}
