import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { usePalette } from "@/context/PaletteContext";

/** Flat at both ends, so that the opaque header and the footer join it without a seam. */
export function ScreenBackground({ children }: PropsWithChildren): ReactElement {
  const palette = usePalette();
  return (
    <LinearGradient
      colors={[palette.backgroundTop, palette.backgroundBottom]}
      locations={[0, 0.75]}
      style={styles.background}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
