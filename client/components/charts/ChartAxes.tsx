import { memo, type ReactElement } from "react";
import { StyleSheet, View, type TextProps } from "react-native";

import { SPACING } from "@/constants/layout";
import { usePalette } from "@/context/PaletteContext";
import { useFormatter } from "@/hooks/useFormatter";
import { findAxisTicks } from "@/lib/drawing/axisTicks";
import type { ChartAxis } from "@/lib/drawing/chartSeries";
import type { Size } from "@/lib/drawing/projection";
import type { Formatter } from "@/locales/formatter";

import { AppText } from "../AppText";

/** The room that the labels take left of the plot and below it. */
export const AXIS_SIZE: Size = { width: 46, height: 22 };
const TICK_LABEL_WIDTH = 64;
const LABEL_HEIGHT = 14;

export function formatAxisPosition(axis: ChartAxis, x: number, formatter: Formatter): string {
  return axis.kind === "time" ? formatter.formatElapsedTime(x) : formatter.formatDistance(x).text;
}

function AxisLabel({ style, children }: TextProps): ReactElement {
  return (
    <AppText
      variant="measurementSmall"
      color="textTertiary"
      maxFontSizeMultiplier={1.15}
      style={[styles.label, style]}
    >
      {children}
    </AppText>
  );
}

interface ChartAxesProps extends Size {
  axis: ChartAxis;
  /** Labels of the top, middle and bottom grid line. */
  valueLabels: string[];
}

/** Grid lines and labels around a plot of `width` by `height`. */
export const ChartAxes = memo(function ChartAxes({
  axis,
  valueLabels,
  width,
  height,
}: ChartAxesProps): ReactElement {
  const palette = usePalette();
  const formatter = useFormatter();
  const ticks = findAxisTicks(axis, (axis.length * TICK_LABEL_WIDTH) / width, formatter.units);
  const gridStyle = [styles.gridLine, { backgroundColor: palette.divider }];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {valueLabels.map((label, index) => (
        <View key={index} style={[gridStyle, { top: (index * height) / 2, width, height: 1 }]}>
          <AxisLabel style={styles.valueLabel}>{label}</AxisLabel>
        </View>
      ))}
      {ticks.map((x) => {
        const left = (x / axis.length) * width;
        const isLabelInside = left + TICK_LABEL_WIDTH / 2 <= width + SPACING.lg;
        return (
          <View key={x} style={[gridStyle, styles.tick, { left, top: height }]}>
            {isLabelInside && (
              <AxisLabel style={styles.tickLabel}>
                {formatAxisPosition(axis, x, formatter)}
              </AxisLabel>
            )}
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  label: { position: "absolute", fontSize: 11, lineHeight: LABEL_HEIGHT },
  gridLine: { position: "absolute" },
  valueLabel: { left: -AXIS_SIZE.width, top: -LABEL_HEIGHT / 2, width: AXIS_SIZE.width },
  tick: { width: 1, height: 5 },
  tickLabel: {
    left: -TICK_LABEL_WIDTH / 2,
    top: AXIS_SIZE.height - LABEL_HEIGHT,
    width: TICK_LABEL_WIDTH,
    textAlign: "center",
  },
});
