import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg from "react-native-svg";

import { buildHighlightPath, layoutDefects } from "@/lib/drawing/routeDefects";
import type { RouteGeometry } from "@/lib/drawing/routeGeometry";
import { buildLinePath, getKeptRanges, locateEnds } from "@/lib/drawing/routeLine";
import type { Viewport } from "@/lib/drawing/viewport";
import type { IndexRange } from "@/lib/ranges";

import {
  FinishMarker,
  GAP_PROPS,
  GapMarker,
  RouteStroke,
  SpikeMarker,
  StartMarker,
} from "./shapes";

const WHOLE_ROUTE: IndexRange[] = [{ startIndex: 0, endIndex: Infinity }];
const EXCLUDED_OPACITY = 0.24;
/** The rest of the route recedes to this opacity beside a highlight. */
const UNHIGHLIGHTED_OPACITY = 0.45;

export interface RouteLayersProps {
  geometry: RouteGeometry;
  viewport: Viewport;
  highlightRange?: IndexRange | null;
  trimRange?: IndexRange | null;
}

/** The whole route, which shows where the kept parts do not cover it. */
const DimmedRoute = memo(function DimmedRoute({
  geometry,
  viewport,
}: RouteLayersProps): ReactElement {
  const { gapPath } = layoutDefects(geometry, viewport, WHOLE_ROUTE);
  const linePath = buildLinePath(geometry, viewport, WHOLE_ROUTE);
  return (
    <>
      <RouteStroke testID="route-excluded" d={linePath} strokeOpacity={EXCLUDED_OPACITY} />
      <RouteStroke d={gapPath} strokeOpacity={EXCLUDED_OPACITY} {...GAP_PROPS} />
    </>
  );
});

/** Every layer's cost is bounded by the geometry, so it can be redrawn during a gesture. */
export const RouteLayers = memo(function RouteLayers({
  geometry,
  viewport,
  highlightRange,
  trimRange = null,
}: RouteLayersProps): ReactElement {
  const keptRanges = getKeptRanges(geometry, trimRange);
  const defects = layoutDefects(geometry, viewport, keptRanges);
  const { start, finish } = locateEnds(geometry, viewport, keptRanges);
  const highlightPath = highlightRange
    ? buildHighlightPath(geometry, viewport, highlightRange)
    : "";

  return (
    <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
      {(trimRange || geometry.hasExclusions) && (
        <DimmedRoute geometry={geometry} viewport={viewport} />
      )}
      <RouteStroke
        testID="route-highlight"
        d={highlightPath}
        strokeWidth={24}
        strokeOpacity={0.18}
      />
      <RouteStroke
        testID="route-line"
        d={buildLinePath(geometry, viewport, keptRanges)}
        strokeOpacity={highlightPath ? UNHIGHLIGHTED_OPACITY : 1}
      />
      {highlightRange && <RouteStroke d={buildLinePath(geometry, viewport, [highlightRange])} />}
      <RouteStroke
        testID="route-filled"
        d={buildLinePath(geometry, viewport, geometry.filledRanges)}
        tone="fileSource"
        strokeWidth={4}
      />
      {/* Problem gaps are drawn over their neutral dashes, which have the same phase. */}
      <RouteStroke testID="route-gaps" d={defects.gapPath} tone="textSecondary" {...GAP_PROPS} />
      <RouteStroke d={defects.problemGapPath} tone="warning" {...GAP_PROPS} strokeWidth={3} />
      <RouteStroke testID="route-spikes" d={defects.spikePath} tone="danger" strokeWidth={2} />
      {defects.gapEnds.map((point, index) => (
        <GapMarker key={index} {...point} />
      ))}
      {finish && <FinishMarker {...finish} />}
      {start && <StartMarker {...start} />}
      {defects.spikeTips.map((point, index) => (
        <SpikeMarker key={index} {...point} />
      ))}
    </Svg>
  );
});
