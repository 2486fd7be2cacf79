import { useCallback, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DEFAULT_ROUTE_HEIGHT, RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/context/PaletteContext";
import { useTaskResult } from "@/hooks/useTaskResult";
import type { Size } from "@/lib/drawing/projection";
import {
  buildRouteGeometry,
  type RouteGeometry,
  type RouteScene,
} from "@/lib/drawing/routeGeometry";
import { locateOnLine } from "@/lib/drawing/routeLine";
import { fitViewport } from "@/lib/drawing/viewport";
import type { IndexRange } from "@/lib/ranges";
import type { TaskContext } from "@/lib/task";

import { IconButton } from "../controls/IconButton";
import { Skeleton } from "../feedback/Skeleton";
import { Overlay } from "../surface/Overlay";
import { DotGrid } from "./DotGrid";
import { FullScreenRoute } from "./FullScreenRoute";
import { NoRoute } from "./NoRoute";
import { PositionMarker } from "./PositionMarker";
import { RouteLayers } from "./RouteLayers";
import { ScaleBar } from "./ScaleBar";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";

export type { RouteScene };

/** Keeps the route clear of the expand button and the scale bar. */
const ROUTE_PADDING: Size = { width: 52, height: 32 };

interface RouteViewProps {
  /** Must be memoized: a new identity projects the whole track again. */
  scene: RouteScene;
  height?: number;
  highlightRange?: IndexRange | null;
  /** The record to mark, such as the one under a chart's cursor. */
  markerIndex?: number | null;
  /** The records that a trim in progress keeps. */
  trimRange?: IndexRange | null;
  accessibilityLabel: string;
}

/** The previous drawing stays visible while a new scene is projected. */
export function RouteView({
  scene,
  height = DEFAULT_ROUTE_HEIGHT,
  ...routeProps
}: RouteViewProps): ReactElement {
  const palette = usePalette();
  const [{ width }, handleLayout] = useMeasuredSize();
  const geometry = useTaskResult(
    useCallback((task: TaskContext) => buildRouteGeometry(scene, task), [scene]),
  );
  return (
    <View
      onLayout={handleLayout}
      style={[styles.canvas, { minHeight: height, backgroundColor: palette.surfaceInset }]}
    >
      <DotGrid width={width} height={height} />
      {geometry === undefined && <Skeleton height={height} radius={0} />}
      {geometry === null && <NoRoute />}
      {geometry && <Route geometry={geometry} width={width} height={height} {...routeProps} />}
    </View>
  );
}

type RouteProps = Omit<RouteViewProps, "scene"> & Size & { geometry: RouteGeometry };

function Route({
  width,
  height,
  markerIndex = null,
  accessibilityLabel,
  ...layerProps
}: RouteProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapse = useCallback(() => setIsExpanded(false), []);
  const { geometry } = layerProps;
  const viewport = useMemo(
    () => fitViewport(geometry.projection.frameM, { width, height }, ROUTE_PADDING),
    [geometry, width, height],
  );
  return (
    <>
      <View accessible role="img" aria-label={accessibilityLabel} style={StyleSheet.absoluteFill}>
        <RouteLayers viewport={viewport} {...layerProps} />
        {markerIndex !== null && (
          <PositionMarker
            testID="route-marker"
            color="fileSource"
            {...locateOnLine(geometry, viewport, markerIndex)}
          />
        )}
      </View>
      <View style={styles.scaleBar}>
        <ScaleBar pointsPerMeter={viewport.pointsPerMeter} />
      </View>
      <View style={[styles.expandButton, { backgroundColor: palette.surfaceInset }]}>
        <IconButton
          icon="maximize-2"
          label={t("drawing.route.expand")}
          onPress={() => setIsExpanded(true)}
          isFilled
        />
      </View>
      {isExpanded && (
        <Overlay onDismiss={collapse}>
          <FullScreenRoute
            accessibilityLabel={accessibilityLabel}
            onClose={collapse}
            {...layerProps}
          />
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { justifyContent: "center", overflow: "hidden" },
  scaleBar: { position: "absolute", left: SPACING.lg, bottom: SPACING.sm },
  expandButton: {
    position: "absolute",
    top: SPACING.sm,
    right: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
