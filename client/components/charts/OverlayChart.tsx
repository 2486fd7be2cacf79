import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { G } from "react-native-svg";

import { RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/context/PaletteContext";
import { layoutOverlaySeries } from "@/lib/drawing/overlayPath";
import type { OverlaySeries } from "@/lib/repair/types";

import { AppText } from "../AppText";
import { RouteStroke } from "../route/shapes";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";

const HEIGHT = 104;
/** The width tells the two lines apart where colour does not. */
const STROKES = {
  file: { tone: "fileSource", strokeWidth: 1.5 },
  workout: { tone: "workoutSource", strokeWidth: 3 },
} as const;

interface OverlayChartProps {
  /** The file's series, which moves by `offsetSec`. */
  first: OverlaySeries;
  /** The workout's series, which sets the time axis. */
  second: OverlaySeries;
  offsetSec: number;
}

/** A change of `offsetSec` only translates a path that is already built. */
export function OverlayChart({ first, second, offsetSec }: OverlayChartProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [{ width }, handleLayout] = useMeasuredSize();
  const [file, workout] = useMemo(
    () =>
      [first, second].map((series) =>
        layoutOverlaySeries(series, second, { width, height: HEIGHT }),
      ),
    [first, second, width],
  );
  const labels = {
    file: t("drawing.overlay.file", { metric: t(`drawing.overlay.metrics.${first.metric}`) }),
    workout: t("drawing.overlay.workout", {
      metric: t(`drawing.overlay.metrics.${second.metric}`),
    }),
  };
  return (
    <View
      accessible
      role="img"
      aria-label={t("drawing.overlay.spokenSummary", labels)}
      style={styles.container}
    >
      <View
        onLayout={handleLayout}
        style={[styles.plot, { backgroundColor: palette.surfaceInset }]}
      >
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <G transform={`translate(${workout.left})`}>
            <RouteStroke d={workout.path} {...STROKES.workout} />
          </G>
          <G
            testID="overlay-file"
            transform={`translate(${file.left + offsetSec * file.pointsPerSec})`}
          >
            <RouteStroke d={file.path} {...STROKES.file} />
          </G>
        </Svg>
      </View>
      <View style={styles.legend}>
        {(["file", "workout"] as const).map((source) => (
          <View key={source} style={styles.legendEntry}>
            <Svg width={18} height={6}>
              <RouteStroke d="M2 3H16" {...STROKES[source]} />
            </Svg>
            <AppText variant="caption" color="textSecondary">
              {labels[source]}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  plot: { height: HEIGHT, borderRadius: RADIUS.thumbnail, overflow: "hidden" },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.lg },
  legendEntry: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
