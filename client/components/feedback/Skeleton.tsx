import { useEffect, type ReactElement } from "react";
import type { DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { usePalette } from "@/context/PaletteContext";

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** A pulsing placeholder for content that is loading. */
export function Skeleton({ height, width = "100%", radius = 6 }: SkeletonProps): ReactElement {
  const palette = usePalette();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)),
    [opacity],
  );
  return (
    <Animated.View
      style={[
        { height, width, borderRadius: radius, backgroundColor: palette.controlFill },
        pulseStyle,
      ]}
    />
  );
}
