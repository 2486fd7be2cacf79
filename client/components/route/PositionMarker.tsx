import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { applyOpacity, type ColorName } from "@/constants/palettes";
import { usePalette } from "@/context/PaletteContext";
import type { Point } from "@/lib/drawing/projection";

const HALO_RADIUS = 13;
const DOT_RADIUS = 7;

interface PositionMarkerProps extends Point {
  color?: ColorName;
  testID?: string;
}

/** The scrubbed position. It is a view, so that moving it does not redraw the SVG below. */
export function PositionMarker({
  x,
  y,
  color = "textPrimary",
  testID,
}: PositionMarkerProps): ReactElement {
  const palette = usePalette();
  const haloColor = applyOpacity(palette[color], 0.24);
  return (
    <View
      testID={testID}
      style={[
        styles.halo,
        { backgroundColor: haloColor, transform: [{ translateX: x }, { translateY: y }] },
      ]}
    >
      <View
        style={[styles.dot, { backgroundColor: palette[color], borderColor: palette.surfaceInset }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: "absolute",
    left: -HALO_RADIUS,
    top: -HALO_RADIUS,
    padding: HALO_RADIUS - DOT_RADIUS,
    borderRadius: HALO_RADIUS,
    pointerEvents: "none",
  },
  dot: { width: 2 * DOT_RADIUS, height: 2 * DOT_RADIUS, borderRadius: DOT_RADIUS, borderWidth: 2 },
});
