import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "./AppText";

export function Wordmark({ variant }: { variant: "display" | "header" }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText
      variant={variant}
      role="heading"
      aria-label={t("common.appName")}
      maxFontSizeMultiplier={1}
    >
      {t("common.wordmarkStart")}
      <AppText variant={variant} color="textTertiary" maxFontSizeMultiplier={1}>
        {t("common.wordmarkEnd")}
      </AppText>
    </AppText>
  );
}
