import { BlurView } from "expo-blur";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { HAS_BLURRED_BARS } from "@/constants/layout";
import { usePalette } from "@/context/PaletteContext";

export function BarBackground({
  color,
}: {
  color: "backgroundTop" | "backgroundBottom";
}): ReactElement {
  const palette = usePalette();
  const fill = [StyleSheet.absoluteFill, { backgroundColor: palette[color] }];
  if (!HAS_BLURRED_BARS) return <View style={fill} />;
  return (
    <BlurView
      intensity={60}
      tint={palette.isDark ? "dark" : "light"}
      style={StyleSheet.absoluteFill}
    >
      <View style={[fill, styles.tint]} />
    </BlurView>
  );
}

const styles = StyleSheet.create({ tint: { opacity: 0.7 } });
