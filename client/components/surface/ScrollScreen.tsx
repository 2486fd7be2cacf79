import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren, ReactElement, ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/layout";
import { applyOpacity } from "@/constants/palettes";
import { usePalette } from "@/context/PaletteContext";
import { useContentPadding } from "@/hooks/useContentPadding";

import { ScreenBackground } from "./ScreenBackground";

interface ScrollScreenProps {
  /** Stays above the scrolling content. */
  pinnedHeader?: ReactNode;
  /** The screen's actions, pinned above the safe area. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

export function ScrollScreen({
  pinnedHeader,
  footer,
  scrollRef,
  children,
}: PropsWithChildren<ScrollScreenProps>): ReactElement {
  const padding = useContentPadding();
  return (
    <ScreenBackground>
      {pinnedHeader && (
        <View style={[styles.pinnedHeader, { paddingTop: padding.paddingTop }]}>
          {pinnedHeader}
        </View>
      )}
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={[
          styles.content,
          padding,
          !!pinnedHeader && styles.belowPinnedHeader,
          !!footer && styles.aboveFooter,
        ]}
      >
        {children}
      </ScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </ScreenBackground>
  );
}

function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const { backgroundBottom } = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        { backgroundColor: backgroundBottom, paddingBottom: Math.max(insets.bottom, SPACING.lg) },
      ]}
    >
      <LinearGradient
        colors={[applyOpacity(backgroundBottom, 0), backgroundBottom]}
        style={styles.footerFade}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  pinnedHeader: { zIndex: 1, paddingHorizontal: SPACING.lg },
  belowPinnedHeader: { paddingTop: SPACING.lg },
  aboveFooter: { paddingBottom: SPACING.xl },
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
