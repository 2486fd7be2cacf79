import clamp from "lodash/clamp";
import type { ReactElement } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";

import { AppText } from "../AppText";

const MIN_CELL_WIDTH = 100;
const MAX_COLUMN_COUNT = 3;
const HORIZONTAL_PADDING = SPACING.lg + SPACING.sm;

export interface Stat {
  label: string;
  value: string;
  unit?: string;
}

/** Three columns, or fewer on a narrow screen or with large text. */
export function StatGrid({ stats }: { stats: Stat[] }): ReactElement {
  const [{ width }, handleLayout] = useMeasuredSize();
  const minCellWidth = MIN_CELL_WIDTH * PixelRatio.getFontScale();
  const columnCount = clamp(
    Math.floor((width - HORIZONTAL_PADDING) / minCellWidth),
    1,
    MAX_COLUMN_COUNT,
  );
  return (
    <View onLayout={handleLayout} style={styles.grid}>
      {stats.map(({ label, value, unit = "" }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value} ${unit}`.trim()}
          style={{ width: `${Math.floor(100 / columnCount)}%` }}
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

  measurement: {
    flexDirection: "row",
    alignItems: "baseline",
    flexWrap: "wrap",
    columnGap: SPACING.xs,
  },
});
