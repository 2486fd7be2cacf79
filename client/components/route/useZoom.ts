import throttle from "lodash/throttle";
import { useEffect, useMemo, useState } from "react";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Point, Size } from "@/lib/drawing/projection";
import { MAX_ZOOM_SCALE, NO_ZOOM, panZoom, scaleZoom, type Zoom } from "@/lib/drawing/zoom";

const REDRAW_INTERVAL_MS = 60;
const ANIMATION_MS = 220;
const STEP_FACTOR = 2;
const VIEW_CENTER: Point = { x: 0, y: 0 };

interface ZoomControls {
  /** Follows the fingers on the UI thread. */
  liveZoom: SharedValue<Zoom>;
  /** Trails `liveZoom` by at most REDRAW_INTERVAL_MS. */
  drawnZoom: Zoom;
  gesture: ComposedGesture;
  zoomIn: () => void;
  zoomOut: () => void;
  resetZoom: () => void;
}

export function useZoom(viewSize: Size, contentSize: Size): ZoomControls {
  const liveZoom = useSharedValue(NO_ZOOM);
  const [drawnZoom, setDrawnZoom] = useState(NO_ZOOM);
  const requestRedraw = useMemo(() => throttle(setDrawnZoom, REDRAW_INTERVAL_MS), []);
  useEffect(() => () => requestRedraw.cancel(), [requestRedraw]);
  useAnimatedReaction(
    () => ({ ...liveZoom.get() }),
    (zoom) => scheduleOnRN(requestRedraw, zoom),
  );

  function animateScale(factor: number, focus: Point): void {
    "worklet";
    const zoom = scaleZoom(liveZoom.get(), factor, focus, contentSize);
    const target = zoom.scale === 1 ? NO_ZOOM : zoom;
    liveZoom.set(withTiming({ ...target }, { duration: ANIMATION_MS }));
  }

  function measureFromCenter(x: number, y: number): Point {
    "worklet";
    return { x: x - viewSize.width / 2, y: y - viewSize.height / 2 };
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      liveZoom.set(panZoom(liveZoom.get(), { x: changeX, y: changeY }, contentSize));
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focus = measureFromCenter(focalX, focalY);
    liveZoom.set(scaleZoom(liveZoom.get(), scaleChange, focus, contentSize));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const factor = liveZoom.get().scale < MAX_ZOOM_SCALE ? STEP_FACTOR : 0;
      animateScale(factor, measureFromCenter(x, y));
    });

  return {
    liveZoom,
    drawnZoom,
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch)),
    zoomIn: () => animateScale(STEP_FACTOR, VIEW_CENTER),
    zoomOut: () => animateScale(1 / STEP_FACTOR, VIEW_CENTER),
    resetZoom: () => animateScale(0, VIEW_CENTER),
  };
}
