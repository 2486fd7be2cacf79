import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { usePalette } from "@/context/PaletteContext";
import { useFormatter } from "@/hooks/useFormatter";
import { findRoundDistance } from "@/lib/drawing/roundDistance";

import { AppText } from "../AppText";

const MAX_WIDTH = 80;

export function ScaleBar({ pointsPerMeter }: { pointsPerMeter: number }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { units, formatInteger } = useFormatter();
  const { count, unit, meters } = findRoundDistance(MAX_WIDTH / pointsPerMeter, units);
  return (
    <View aria-hidden style={styles.row}>
      <View
        style={[styles.bar, { width: meters * pointsPerMeter, borderColor: palette.textTertiary }]}
      />
      <AppText variant="measurementSmall" color="textTertiary" maxFontSizeMultiplier={1.3}>
        {formatInteger(count)} {t(`units.${units}.${unit}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, pointerEvents: "none" },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0 },
});
