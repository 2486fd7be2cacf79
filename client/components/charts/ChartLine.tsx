import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-chart-kit/v2";

import type { ColorName } from "@/constants/palettes";
import { usePalette } from "@/context/PaletteContext";
import { buildChartRows } from "@/lib/drawing/chartRows";
import type { ChartSeries } from "@/lib/drawing/chartSeries";
import type { Size } from "@/lib/drawing/projection";

/** LineChart's fixed padding around a plot without labels. */
export const CHART_PADDING = { top: 16, right: 18, bottom: 12, left: 10 };
const TRANSPARENT_THEME = { background: "transparent", plotBackground: "transparent" };

interface ChartLineProps extends Size {
  series: ChartSeries;
  color: ColorName;
  isInverted: boolean;
}

/** The line and its area, with the plot filling the parent's `width` and `height` exactly. */
export const ChartLine = memo(function ChartLine({
  series,
  color,
  isInverted,
  width,
  height,
}: ChartLineProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.chart}>
      <LineChart
        data={buildChartRows(series, isInverted)}
        xKey="x"
        series={[{ yKey: "height", color: palette[color], strokeWidth: 1.75 }]}
        width={width + CHART_PADDING.left + CHART_PADDING.right}
        height={height + CHART_PADDING.top + CHART_PADDING.bottom}
        theme={TRANSPARENT_THEME}
        yDomain={[0, 1]}
        area
        areaFill={{ fromOpacity: 0.3, toOpacity: 0.04 }}
        decimation={false}
        showDots={false}
        labelStrategy="hide"
        yAxisLabelWidth={0}
        formatYLabel={() => ""}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  chart: {
    position: "absolute",
    left: -CHART_PADDING.left,
    top: -CHART_PADDING.top,
    pointerEvents: "none",
  },
});
