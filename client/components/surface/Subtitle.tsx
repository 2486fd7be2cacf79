import type { ReactElement } from "react";

import { SPACING } from "@/constants/layout";

import { AppText } from "../AppText";

/** The first line of a screen's content, drawn close to the header's title. */
export function Subtitle({ text }: { text: string }): ReactElement {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      isCentered
      style={{ marginTop: -SPACING.sm, marginBottom: -SPACING.xs }}
    >
      {text}
    </AppText>
  );
}
