import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { FadeIn, useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/context/PaletteContext";
import type { Size } from "@/lib/drawing/projection";
import { fitViewport } from "@/lib/drawing/viewport";
import { MAX_ZOOM_SCALE, zoomViewport } from "@/lib/drawing/zoom";

import { IconButton } from "../controls/IconButton";
import { DotGrid } from "./DotGrid";
import { RouteLayers, type RouteLayersProps } from "./RouteLayers";
import { RouteLegend } from "./RouteLegend";
import { ScaleBar } from "./ScaleBar";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";
import { useZoom } from "./useZoom";

const ROUTE_PADDING: Size = { width: 32, height: 130 };
/** Drawn beyond the screen, so that a pan shows no edge between two redraws. */
const OVERSCAN = 80;

interface FullScreenRouteProps extends Omit<RouteLayersProps, "viewport"> {
  accessibilityLabel: string;
  onClose: () => void;
}

export function FullScreenRoute({
  accessibilityLabel,
  onClose,
  ...layerProps
}: FullScreenRouteProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [size, handleLayout] = useMeasuredSize();
  const { frameM } = layerProps.geometry.projection;
  const fitted = useMemo(() => fitViewport(frameM, size, ROUTE_PADDING), [frameM, size]);
  const { liveZoom, drawnZoom, gesture, zoomIn, zoomOut, resetZoom } = useZoom(size, {
    width: frameM.width * fitted.pointsPerMeter,
    height: frameM.height * fitted.pointsPerMeter,
  });
  const viewport = useMemo(() => zoomViewport(fitted, drawnZoom, OVERSCAN), [fitted, drawnZoom]);

  // The paths are rebuilt at `drawnZoom`, which keeps lines crisp and constant in width. The two
  // transforms cancel at rest and bridge the difference between redraws.
  const liveStyle = useAnimatedStyle(() => {
    const { x, y, scale } = liveZoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const inverseTransform = [
    { scale: 1 / drawnZoom.scale },
    { translateX: -drawnZoom.x },
    { translateY: -drawnZoom.y },
  ];
  const groupStyle = [styles.buttonGroup, { backgroundColor: palette.surfaceTop }];

  return (
    <Animated.View
      entering={FadeIn.duration(180)}
      onLayout={handleLayout}
      style={[styles.screen, { backgroundColor: palette.surfaceInset }]}
    >
      <DotGrid {...size} />
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={accessibilityLabel} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.drawing, liveStyle]}>
            <View style={[StyleSheet.absoluteFill, { transform: inverseTransform }]}>
              <RouteLayers viewport={viewport} {...layerProps} />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.controls, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View style={groupStyle}>
          <IconButton icon="x" label={t("common.close")} onPress={onClose} />
        </View>
        <View style={styles.footer}>
          <View style={styles.key}>
            <RouteLegend geometry={layerProps.geometry} />
            <ScaleBar pointsPerMeter={viewport.pointsPerMeter} />
          </View>
          <View style={groupStyle}>
            <IconButton
              icon="plus"
              label={t("drawing.route.zoomIn")}
              onPress={zoomIn}
              isDisabled={drawnZoom.scale >= MAX_ZOOM_SCALE}
            />
            <IconButton
              icon="minus"
              label={t("drawing.route.zoomOut")}
              onPress={zoomOut}
              isDisabled={drawnZoom.scale <= 1}
            />
            <IconButton icon="maximize" label={t("drawing.route.resetZoom")} onPress={resetZoom} />
          </View>
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  drawing: { position: "absolute", inset: -OVERSCAN, pointerEvents: "none" },
  controls: {
    flex: 1,
    justifyContent: "space-between",
    padding: SPACING.lg,
    pointerEvents: "box-none",
  },
  footer: { flexDirection: "row", gap: SPACING.lg, pointerEvents: "box-none" },
  key: { flex: 1, justifyContent: "flex-end", gap: SPACING.md, pointerEvents: "none" },
  buttonGroup: { alignSelf: "flex-end", borderRadius: RADIUS.pill },
});
