import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/layout";
import { applyOpacity } from "@/constants/palettes";
import { usePalette } from "@/context/PaletteContext";

export interface ScreenLayoutProps {
  /** The screen's actions, pinned above the safe area. */
  footer?: ReactNode;
}

/** The background and footer of every screen. */
export function Screen({ footer, children }: PropsWithChildren<ScreenLayoutProps>): ReactElement {
  const { backgroundTop, backgroundBottom } = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[backgroundTop, backgroundBottom]}
      locations={[0, 0.75]}
      style={styles.screen}
    >
      {children}
      {footer && (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: backgroundBottom,
              paddingBottom: Math.max(insets.bottom, SPACING.lg),
            },
          ]}
        >
          <LinearGradient
            colors={[applyOpacity(backgroundBottom, 0), backgroundBottom]}
            style={styles.footerFade}
          />
          {footer}
        </View>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footerFade: {
    position: "absolute",
    top: -SPACING.xl,
    left: 0,
    right: 0,
    height: SPACING.xl,
    pointerEvents: "none",
  },
});
