import { useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Path, RadialGradient, Stop } from "react-native-svg";

import { usePalette } from "@/context/PaletteContext";

import { getDotGridProps } from "./DotGrid";
import { OnboardingArtwork } from "./OnboardingArtwork";
import { ErrorArtwork, FilesArtwork, RepairsArtwork, WorkoutsArtwork } from "./stateArtwork";

const STATE_SIZE = { width: 280, height: 170 };

const VARIANTS = {
  onboarding: { Artwork: OnboardingArtwork, size: { width: 360, height: 240 } },
  files: { Artwork: FilesArtwork, size: STATE_SIZE },
  workouts: { Artwork: WorkoutsArtwork, size: STATE_SIZE },
  repairs: { Artwork: RepairsArtwork, size: STATE_SIZE },
  error: { Artwork: ErrorArtwork, size: STATE_SIZE },
};

export type IllustrationVariant = keyof typeof VARIANTS;

/** Decorative. It shrinks with a narrow parent and never grows beyond its natural size. */
export function RouteIllustration({ variant }: { variant: IllustrationVariant }): ReactElement {
  const palette = usePalette();
  const gradientId = useId();
  const { Artwork, size } = VARIANTS[variant];
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size.width, aspectRatio: size.width / size.height }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.4} stopColor={palette.textPrimary} stopOpacity={0.24} />
            <Stop offset={1} stopColor={palette.textPrimary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path {...getDotGridProps(size)} stroke={`url(#${gradientId})`} />
        <Artwork />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: "center", maxWidth: "100%" } });
