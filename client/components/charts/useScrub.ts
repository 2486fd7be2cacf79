import { useState } from "react";
import { Gesture, type ComposedGesture, type PanGesture } from "react-native-gesture-handler";

import { findNearestPoint, type ChartSeries } from "@/lib/drawing/chartSeries";
import type { ChartPoint } from "@/lib/drawing/downsample";

/** A drag scrubs if it moves this far sideways first; otherwise the screen scrolls. */
const DRAG_THRESHOLD = 8;
const LONG_PRESS_MS = 200;

/** Tracks the point under a sideways drag or a long press on a plot of `width`. */
export function useScrub(
  series: ChartSeries,
  width: number,
  onScrub?: (recordIndex: number | null) => void,
): { cursor: ChartPoint | null; gesture: ComposedGesture } {
  const [cursor, setCursor] = useState<ChartPoint | null>(null);

  function updateCursor(x: number | null): void {
    const point = x === null ? null : findNearestPoint(series, (x / width) * series.axis.length);
    setCursor(point);
    onScrub?.(point?.recordIndex ?? null);
  }

  function createPan(): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .onStart(({ x }) => updateCursor(x))
      .onUpdate(({ x }) => updateCursor(x))
      .onEnd(() => updateCursor(null));
  }

  const drag = createPan()
    .withTestId("chart-scrub")
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
  return { cursor, gesture: Gesture.Race(drag, createPan().activateAfterLongPress(LONG_PRESS_MS)) };
}
