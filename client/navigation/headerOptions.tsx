import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { HAS_BLURRED_BARS } from "@/constants/layout";

import { BarBackground } from "./BarBackground";

/** Leaves room for a button on either side on a 320 pt screen. */
const MAX_TITLE_WIDTH = 204;

/** The header options that the stack and the tabs share. */
export const HEADER_OPTIONS = {
  headerTitleAlign: "center",
  headerTransparent: HAS_BLURRED_BARS,
  headerShadowVisible: false,
  headerBackground: HAS_BLURRED_BARS
    ? (): ReactElement => <BarBackground color="backgroundTop" />
    : undefined,
  headerTitle: ({ children }: { children: string }): ReactElement => (
    <AppText
      role="heading"
      variant="header"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={{ maxWidth: MAX_TITLE_WIDTH }}
    >
      {children}
    </AppText>
  ),
} as const;
