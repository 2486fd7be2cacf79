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
    path: "M34 190l12-6 6 3 14-9 4-12 12-6-2-9-12-5-6-10 3-7 13 1 8-4-2-7-12-6-2-7 6-4 14 2 6-5-2-11 7-12 11-6",
    length: 224,
    color: "textPrimary",
    strokeWidth: 3.5,
    delayMs: 100,
    durationMs: 450,
  },
  {
    path: "M226 58l17 8 11-3 18 9 25 6 12 10 13 4 4 9-8 11-12 2-6 8 4 13-8 11-15 3-19 15-11-2-5-10-9-3-8 7 2 14-9 11-15 3-11 13-14 5-12-7-12 2-17-10-11 2",
    length: 395,
    color: "textPrimary",
    strokeWidth: 3.5,
    delayMs: 550,
    durationMs: 650,
  },
  {
    path: "M112 70l7-14 12-6 6-9 13-3 13 4 8-2 11 7 8 11 11 3 11-5 14 2",
    length: 142,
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
      <StartMarker x={34} y={190} />
      <FinishMarker x={130} y={189} />
    </>
  );
}
