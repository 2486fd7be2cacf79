import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import { applyOpacity, TINT_OPACITY, type ColorName } from "@/constants/palettes";
import { usePalette } from "@/context/PaletteContext";

import { AppText } from "../AppText";

export interface BadgeProps {
  label: string;
  color: ColorName;
}

export function Badge({ label, color }: BadgeProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(palette[color], TINT_OPACITY) }]}>
      <AppText variant="badge" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.pill },
});
