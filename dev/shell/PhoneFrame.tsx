import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { COLORS } from "./colors";

const SCREEN = { width: 390, height: 844, radius: 46 };
const BEZEL_WIDTH = 10;

/** Keeps the same view tree when `isVisible` changes, so that resizing does not restart the app. */
export function PhoneFrame({
  isVisible,
  children,
}: PropsWithChildren<{ isVisible: boolean }>): ReactElement {
  return (
    <View style={isVisible ? styles.bezel : styles.fill}>
      <View style={[styles.fill, isVisible && styles.screen]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: "hidden" },
  bezel: {
    width: SCREEN.width + 2 * BEZEL_WIDTH,
    height: SCREEN.height + 2 * BEZEL_WIDTH,
    maxHeight: "100%",
    padding: BEZEL_WIDTH,
    borderRadius: SCREEN.radius + BEZEL_WIDTH,
    backgroundColor: COLORS.bezel,
    boxShadow: `0 0 0 2px ${COLORS.bezelEdge}, 0 24px 60px ${COLORS.scrim}`,
  },
  screen: { borderRadius: SCREEN.radius },
});
