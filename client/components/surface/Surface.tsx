import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/context/PaletteContext";

interface SurfaceProps {
  /** Marks the next step; at most one surface per screen. */
  isHighlighted?: boolean;
  /** Pads the content and spaces the children. */
  isPadded?: boolean;
}

export function Surface({
  isHighlighted,
  isPadded,
  children,
}: PropsWithChildren<SurfaceProps>): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.shadow, { boxShadow: `0 10px 22px ${palette.shadow}` }]}>
      <LinearGradient
        colors={
          isHighlighted
            ? [palette.surfaceHighlight, palette.surfaceTop, palette.surfaceBottom]
            : [palette.surfaceTop, palette.surfaceBottom]
        }
        start={{ x: 0, y: 0 }}
        end={{ x: isHighlighted ? 1 : 0, y: 1 }}
        style={[styles.content, isPadded && styles.padded]}
      >
        {children}
      </LinearGradient>
      <View style={[styles.edge, { boxShadow: `inset 0 1px 0 ${palette.surfaceEdge}` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: RADIUS.surface },
  content: { borderRadius: RADIUS.surface, overflow: "hidden" },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  edge: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.surface, pointerEvents: "none" },
});
