import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";

import { SPACING } from "@/constants/layout";
import type { ColorName } from "@/constants/palettes";
import { usePalette } from "@/context/PaletteContext";
import { useFormatter } from "@/hooks/useFormatter";
import { getHeightFraction } from "@/lib/drawing/chartRows";
import { findNearestPoint, type ChartSeries } from "@/lib/drawing/chartSeries";
import type { ChartPoint } from "@/lib/drawing/downsample";
import type { Measurement } from "@/locales/formatter";

import { AppText } from "../AppText";
import { PositionMarker } from "../route/PositionMarker";
import { useMeasuredSize } from "../route/useMeasuredSize";
import { Surface } from "../surface/Surface";
import { AXIS_SIZE, ChartAxes, formatAxisPosition } from "./ChartAxes";
import { ChartHeader } from "./ChartHeader";
import { ChartLine } from "./ChartLine";

const PLOT_HEIGHT = 88;
/** A drag scrubs if it moves this far sideways first; otherwise the screen scrolls. */
const DRAG_THRESHOLD = 8;
const LONG_PRESS_MS = 200;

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

function createScrubGesture(onMove: (x: number) => void, onRelease: () => void): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .onStart(({ x }) => onMove(x))
    .onUpdate(({ x }) => onMove(x))
    .onEnd(onRelease);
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
  const [cursor, setCursor] = useState<ChartPoint | null>(null);
  const { axis, minValue, maxValue } = series;

  function moveCursor(point: ChartPoint | null): void {
    setCursor(point);
    onScrub?.(point?.recordIndex ?? null);
  }
  const handleMove = (x: number): void =>
    moveCursor(findNearestPoint(series, (x / width) * axis.length));
  const handleRelease = (): void => moveCursor(null);
  const gesture = Gesture.Race(
    createScrubGesture(handleMove, handleRelease)
      .withTestId(`scrub-${title}`)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]),
    createScrubGesture(handleMove, handleRelease).activateAfterLongPress(LONG_PRESS_MS),
  );

  const valueLabels = useMemo(() => {
    const [max, middle, min] = [maxValue, (minValue + maxValue) / 2, minValue].map(
      (value) => formatValue(value).value,
    );
    if (minValue === maxValue) return ["", middle, ""];
    const distinctMiddle = middle === min || middle === max ? "" : middle;
    return isInverted ? [min, distinctMiddle, max] : [max, distinctMiddle, min];
  }, [minValue, maxValue, formatValue, isInverted]);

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
