import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { HeaderHeightContext } from "@react-navigation/elements";
import { useContext } from "react";
import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HAS_BLURRED_BARS, SPACING } from "@/constants/layout";

/** Padding that keeps scrolling content clear of the header, the tab bar and the home bar. */
export function useContentPadding(): ViewStyle & { paddingTop: number } {
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  const tabBarOverlap = HAS_BLURRED_BARS ? tabBarHeight : 0;
  const bottomOverlap = tabBarHeight === undefined ? insets.bottom : (tabBarOverlap ?? 0);
  return {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: (HAS_BLURRED_BARS ? headerHeight : 0) + SPACING.sm,
    paddingBottom: bottomOverlap + SPACING.xl,
  };
}
