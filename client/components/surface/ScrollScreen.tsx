import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { useContentPadding } from "@/hooks/useContentPadding";

import { Screen, type ScreenLayoutProps } from "./Screen";

interface ScrollScreenProps extends ScreenLayoutProps {
  /** Stays above the scrolling content. */
  pinnedHeader?: ReactNode;
}

export function ScrollScreen({
  pinnedHeader,
  footer,
  children,
}: PropsWithChildren<ScrollScreenProps>): ReactElement {
  const padding = useContentPadding(!!footer);
  return (
    <Screen footer={footer}>
      {pinnedHeader && (
        <View style={[styles.pinnedHeader, { paddingTop: padding.paddingTop }]}>
          {pinnedHeader}
        </View>
      )}
      <ScrollView
        contentContainerStyle={[
          styles.content,
          padding,
          !!pinnedHeader && styles.belowPinnedHeader,
        ]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  pinnedHeader: { zIndex: 1, paddingHorizontal: SPACING.lg },
  belowPinnedHeader: { paddingTop: SPACING.lg },
});
