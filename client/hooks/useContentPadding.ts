import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { HeaderHeightContext, HeaderShownContext } from "@react-navigation/elements";
import { useContext } from "react";
import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HAS_BLURRED_BARS, SPACING } from "@/constants/layout";

/** Padding that keeps scrolling content clear of the header, the tab bar and the safe area. */
export function useContentPadding(hasFooter: boolean): ViewStyle & { paddingTop: number } {
  const hasHeader = useContext(HeaderShownContext);
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();

  function getTopOverlap(): number {
    if (!hasHeader) return insets.top;
    return HAS_BLURRED_BARS ? headerHeight : 0;
  }

  function getBottomOverlap(): number {
    if (hasFooter) return 0;
    if (tabBarHeight === undefined) return insets.bottom;
    return HAS_BLURRED_BARS ? tabBarHeight : 0;
  }

  return {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: getTopOverlap() + SPACING.sm,
    paddingBottom: getBottomOverlap() + SPACING.xl,
  };
}
