import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { COLORS } from "./colors";

/**
 * A page cannot set `env(safe-area-inset-*)`. react-native-safe-area-context reads those values
 * from the padding of a hidden element, which this rule overrides.
 */
const SAFE_AREA_RULE = `body > [style*="safe-area-inset"] { padding: 47px 0 34px !important; }`;

/** Gives a browser the safe-area insets, camera cutout and home indicator of a phone. */
export function SystemBars(): ReactElement {
  return (
    <View style={styles.layer}>
      <style>{SAFE_AREA_RULE}</style>
      <View style={styles.cutout} />
      <View style={styles.homeIndicator} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "space-between",
    paddingTop: 10,
    paddingBottom: 8,
    pointerEvents: "none",
  },
  cutout: { width: 108, height: 30, borderRadius: 15, backgroundColor: COLORS.bezel },
  homeIndicator: { width: 134, height: 5, borderRadius: 3, backgroundColor: "#808080" },
});
