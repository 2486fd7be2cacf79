import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/layout";
import type { ColorName } from "@/constants/palettes";
import { usePalette } from "@/context/PaletteContext";

import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";
import { ScalePressable } from "./ScalePressable";

const VARIANT_COLORS = {
  accent: { fill: "accent", text: "textOnAccent" },
  solid: { fill: "textPrimary", text: "textInverse" },
  secondary: { fill: "controlFill", text: "textPrimary" },
  danger: { fill: "danger", text: "textInverse" },
} as const satisfies Record<string, { fill: ColorName; text: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** A screen has one `accent` button. */
  variant?: keyof typeof VARIANT_COLORS;
  /** For a button inside a row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = "secondary",
  isCompact,
  isDisabled,
  isBusy,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { fill, text } = VARIANT_COLORS[variant];
  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: palette[fill] }]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[text]} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 16 : 18} color={text} />}
      <AppText
        variant={isCompact ? "captionStrong" : "button"}
        color={text}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
});
