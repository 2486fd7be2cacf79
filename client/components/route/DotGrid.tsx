import range from "lodash/range";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path, type PathProps } from "react-native-svg";

import { usePalette } from "@/context/PaletteContext";
import type { Size } from "@/lib/drawing/projection";

const DOT_SPACING = 18;

/** Path props that draw a centered grid of dots as dashed rows. */
export function getDotGridProps({ width, height }: Size): PathProps {
  const left = (width / 2) % DOT_SPACING;
  const rows = range((height / 2) % DOT_SPACING, height, DOT_SPACING);
  return {
    d: rows.map((y) => `M${left} ${y}H${width}`).join(""),
    strokeWidth: 1.8,
    strokeLinecap: "round",
    strokeDasharray: [0.01, DOT_SPACING - 0.01],
  };
}

export const DotGrid = memo(function DotGrid(size: Size): ReactElement {
  const palette = usePalette();
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Path {...getDotGridProps(size)} stroke={palette.textPrimary} strokeOpacity={0.13} />
    </Svg>
  );
});
