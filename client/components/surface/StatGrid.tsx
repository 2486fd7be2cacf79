import type { ReactElement } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";

import { AppText } from "../AppText";

const MIN_CELL_WIDTH = 100;

export interface Stat {
  label: string;
  value: string;
  unit?: string;
}

/** Three columns, or fewer on a narrow screen or with large text. */
export function StatGrid({ stats }: { stats: Stat[] }): ReactElement {
  const minWidth = MIN_CELL_WIDTH * PixelRatio.getFontScale();
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value, unit = "" }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value} ${unit}`.trim()}
          style={[styles.cell, { minWidth }]}
        >
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
          <View style={styles.measurement}>
            <AppText variant="measurementLarge">{value}</AppText>
            <AppText variant="caption" color="textSecondary">
              {unit}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACING.md,
    padding: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  cell: { width: "33.33%" },
  measurement: {
    flexDirection: "row",
    alignItems: "baseline",
    flexWrap: "wrap",
    columnGap: SPACING.xs,
  },
});
