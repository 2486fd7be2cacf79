import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";

import type { ColorName } from "@/constants/palettes";
import { usePalette } from "@/context/PaletteContext";

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or the adjacent text carries the label. */
export function Icon({ name, size = 20, color = "textPrimary" }: IconProps): ReactElement {
  const palette = usePalette();
  return <Feather aria-hidden name={name} size={size} color={palette[color]} />;
}
