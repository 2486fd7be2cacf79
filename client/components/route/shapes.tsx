import type { ReactElement } from "react";
import { Circle, G, Path, type PathProps } from "react-native-svg";

import type { ColorName } from "@/constants/palettes";
import { usePalette } from "@/context/PaletteContext";
import type { Point } from "@/lib/drawing/projection";

export const LINE_PROPS = {
  fill: "none",
  strokeWidth: 3,
  strokeLinecap: "round",
  strokeLinejoin: "round",
} as const;

export const GAP_PROPS = { strokeWidth: 2.5, strokeDasharray: [2, 6] };

interface RouteStrokeProps extends PathProps {
  tone?: ColorName;
}

/** Renders nothing for empty path data. */
export function RouteStroke({
  tone = "textPrimary",
  ...pathProps
}: RouteStrokeProps): ReactElement | null {
  const palette = usePalette();
  return pathProps.d ? <Path {...LINE_PROPS} stroke={palette[tone]} {...pathProps} /> : null;
}

export function StartMarker({ x, y }: Point): ReactElement {
  const palette = usePalette();
  return (
    <G fill={palette.surfaceInset}>
      <Circle cx={x} cy={y} r={9} />
      <Circle cx={x} cy={y} r={5.5} stroke={palette.textPrimary} strokeWidth={3} />
    </G>
  );
}

/** A chequered disc. */
export function FinishMarker({ x, y }: Point): ReactElement {
  const palette = usePalette();
  return (
    <G fill={palette.surfaceInset}>
      <Circle cx={x} cy={y} r={9} />
      <Circle cx={x} cy={y} r={6.2} stroke={palette.textPrimary} strokeWidth={1.6} />
      <Path d={`M${x} ${y}h-6a6 6 0 0 1 6-6v12a6 6 0 0 0 6-6z`} fill={palette.textPrimary} />
    </G>
  );
}

export function GapMarker({ x, y }: Point): ReactElement {
  const { surfaceInset, warning } = usePalette();
  return <Circle cx={x} cy={y} r={4} fill={surfaceInset} stroke={warning} strokeWidth={2} />;
}

export function SpikeMarker({ x, y }: Point): ReactElement {
  return <Circle cx={x} cy={y} r={3.5} fill={usePalette().danger} />;
}
