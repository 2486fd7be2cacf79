import { useEffect, type ReactElement } from "react";
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { Path } from "react-native-svg";

import type { ColorName } from "@/constants/palettes";
import { usePalette } from "@/context/PaletteContext";

import { FinishMarker, LINE_PROPS, StartMarker } from "./shapes";

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Stretch {
  path: string;
  /** At least the length of `path`, in view box units. */
  length: number;
  color: ColorName;
  strokeWidth: number;
  delayMs: number;
  durationMs: number;
}

/** The recorded route is drawn first and leaves a gap, which the file's stretch then closes. */
const STRETCHES: Stretch[] = [
  {
    path: "M44 196l21-9q5-2 4-8l-3-13q-1-5-6-6l-13-3q-7-2-5-9l6-18q2-5 7-5l17 1q8 0 7-7t-8-8l-9-2q-6-2-3-8l12-21q3-4 8-5l25-7",
    length: 230,
    color: "textPrimary",
    strokeWidth: 3.5,
    delayMs: 100,
    durationMs: 450,
  },
  {
    path: "M232 58l26 9q5 2 9-1l13-9q5-3 10 1l24 22q4 4 2 9l-9 20q-2 5-8 5l-22 1q-7 1-6 8l3 15q1 6-4 9l-24 12q-5 2-9-1l-14-12q-5-4-10 0l-12 12q-4 4-2 9l6 15q2 6-4 9l-25 9q-5 2-9-2l-17-16q-4-4-9-2l-27 12",
    length: 430,
    color: "textPrimary",
    strokeWidth: 3.5,
    delayMs: 550,
    durationMs: 650,
  },
  {
    path: "M104 68l14-18q3-4 8-5l24-6q5-1 9 2l12 11q4 3 9 1l17-9q5-2 9 0l26 14",
    length: 160,
    color: "fileSource",
    strokeWidth: 4.5,
    delayMs: 1250,
    durationMs: 550,
  },
];

function DrawnStretch({
  path,
  length,
  color,
  strokeWidth,
  delayMs,
  durationMs,
}: Stretch): ReactElement {
  const palette = usePalette();
  const progress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));
  useEffect(() => {
    const timing = withTiming(1, { duration: durationMs, easing: Easing.inOut(Easing.sin) });
    progress.set(withDelay(delayMs, timing));
  }, [progress, delayMs, durationMs]);
  return (
    <AnimatedPath
      {...LINE_PROPS}
      d={path}
      stroke={palette[color]}
      strokeWidth={strokeWidth}
      strokeDasharray={[length, length]}
      animatedProps={animatedProps}
    />
  );
}

export function OnboardingArtwork(): ReactElement {
  return (
    <>
      {STRETCHES.map((stretch) => (
        <DrawnStretch key={stretch.path} {...stretch} />
      ))}
      <StartMarker x={44} y={196} />
      <FinishMarker x={114} y={192} />
    </>
  );
}
