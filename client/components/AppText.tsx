import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorName } from "@/constants/palettes";
import { TYPOGRAPHY, type TextVariant } from "@/constants/typography";
import { usePalette } from "@/context/PaletteContext";

const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = "body",
  color = "textPrimary",
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: palette[color] },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...textProps}
    />
  );
}
