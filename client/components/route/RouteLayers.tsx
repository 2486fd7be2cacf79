import { memo, useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg from "react-native-svg";

import { isInside } from "@/lib/drawing/pathData";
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

/** Every layer's cost is bounded by the geometry, so it can be redrawn during a gesture. */
export const RouteLayers = memo(function RouteLayers({
  geometry,
  viewport,
  highlightRange,
  trimRange = null,
}: RouteLayersProps): ReactElement {
  const isDimmed = trimRange !== null || geometry.hasExclusions;
  const dimmedPath = useMemo(
    () => (isDimmed ? buildLinePath(geometry, viewport, WHOLE_ROUTE) : ""),
    [geometry, viewport, isDimmed],
  );
  const keptRanges = getKeptRanges(geometry, trimRange);
  const defects = layoutDefects(geometry, viewport, keptRanges);
  const ends = locateEnds(geometry, viewport, keptRanges);
  const highlightPath = highlightRange
    ? buildHighlightPath(geometry, viewport, highlightRange)
    : "";

  return (
    <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
      <RouteStroke testID="route-excluded" d={dimmedPath} strokeOpacity={EXCLUDED_OPACITY} />
      <RouteStroke
        testID="route-highlight"
        d={highlightPath}
        strokeWidth={18}
        strokeOpacity={0.2}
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
      <RouteStroke testID="route-gaps" d={defects.gapPath} tone="textSecondary" {...GAP_PROPS} />
      <RouteStroke d={defects.problemGapPath} tone="warning" {...GAP_PROPS} strokeWidth={3} />
      <RouteStroke testID="route-spikes" d={defects.spikePath} tone="danger" strokeWidth={2} />
      {defects.gapEnds.map((point, index) => (
        <GapMarker key={index} {...point} />
      ))}
      {defects.spikeTips.map((point, index) => (
        <SpikeMarker key={index} {...point} />
      ))}
      {ends && isInside(ends.finish, viewport) && <FinishMarker {...ends.finish} />}
      {ends && isInside(ends.start, viewport) && <StartMarker {...ends.start} />}
    </Svg>
  );
});
