import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { SPACING } from "@/constants/layout";
import type { ColorName } from "@/constants/palettes";
import { usePalette } from "@/context/PaletteContext";
import { useFormatter } from "@/hooks/useFormatter";
import { getHeightFraction } from "@/lib/drawing/chartRows";
import type { ChartSeries } from "@/lib/drawing/chartSeries";
import type { Measurement } from "@/locales/formatter";

import { AppText } from "../AppText";
import { PositionMarker } from "../route/PositionMarker";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";
import { Surface } from "../surface/Surface";
import { AXIS_SIZE, ChartAxes, formatAxisPosition } from "./ChartAxes";
import { ChartHeader } from "./ChartHeader";
import { ChartLine } from "./ChartLine";
import { useScrub } from "./useScrub";

const PLOT_HEIGHT = 88;

interface TimeChartProps {
  title: string;
  /** Shown in the header at rest, such as "avg 196 W". */
  summary: string;
  /** Must be memoized: a new identity draws the chart again. */
  series: ChartSeries;
  color: ColorName;
  formatValue: (value: number) => Measurement;
  /** Puts the smallest value at the top, as for pace. */
  isInverted?: boolean;
  /** Receives the record under the finger, and null on release. */
  onScrub?: (recordIndex: number | null) => void;
}

function getValueLabels(
  { minValue, maxValue }: ChartSeries,
  formatValue: TimeChartProps["formatValue"],
  isInverted: boolean,
): string[] {
  const values = [maxValue, (minValue + maxValue) / 2, minValue];
  const [max, middle, min] = values.map((value) => formatValue(value).value);
  if (min === max) return ["", middle, ""];
  const distinctMiddle = middle === min || middle === max ? "" : middle;
  return isInverted ? [min, distinctMiddle, max] : [max, distinctMiddle, min];
}

/** A card with one series. Scrubbing moves only the cursor and the header's readout. */
export function TimeChart({
  title,
  summary,
  series,
  color,
  formatValue,
  isInverted = false,
  onScrub,
}: TimeChartProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const formatter = useFormatter();
  const [{ width }, handleLayout] = useMeasuredSize();
  const { cursor, gesture } = useScrub(series, width, onScrub);
  const { axis, minValue, maxValue } = series;
  const valueLabels = useMemo(
    () => getValueLabels(series, formatValue, isInverted),
    [series, formatValue, isInverted],
  );
  const spokenSummary = t("drawing.chart.spokenSummary", {
    title,
    summary,
    length:
      axis.kind === "time"
        ? formatter.formatDuration(axis.length)
        : formatter.formatDistance(axis.length).text,
    min: formatValue(minValue).text,
    max: formatValue(maxValue).text,
  });
  const cursorX = cursor ? (cursor.x / axis.length) * width : 0;

  return (
    <Surface isPadded>
      <View accessible role="img" aria-label={spokenSummary}>
        <ChartHeader title={title}>
          <View style={styles.readout}>
            {cursor && (
              <AppText variant="measurementSmall" color="textSecondary">
                {formatAxisPosition(axis, cursor.x, formatter)}
              </AppText>
            )}
            <AppText variant="measurement" color={cursor ? color : "textPrimary"}>
              {cursor ? formatValue(cursor.value).text : summary}
            </AppText>
          </View>
        </ChartHeader>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} onLayout={handleLayout} style={styles.plot}>
            <ChartAxes axis={axis} valueLabels={valueLabels} width={width} height={PLOT_HEIGHT} />
            <ChartLine
              series={series}
              color={color}
              isInverted={isInverted}
              width={width}
              height={PLOT_HEIGHT}
            />
            {cursor && (
              <>
                <View
                  style={[styles.cursor, { left: cursorX, backgroundColor: palette.textTertiary }]}
                />
                <PositionMarker
                  color={color}
                  x={cursorX}
                  y={PLOT_HEIGHT * (1 - getHeightFraction(series, cursor.value, isInverted))}
                />
              </>
            )}
          </View>
        </GestureDetector>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: "row", alignItems: "baseline", gap: SPACING.md },
  plot: {
    height: PLOT_HEIGHT + AXIS_SIZE.height,
    marginTop: SPACING.lg,
    marginLeft: AXIS_SIZE.width,
  },
  cursor: { position: "absolute", width: 1, height: PLOT_HEIGHT },
});
