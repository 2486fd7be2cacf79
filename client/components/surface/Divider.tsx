import type { ReactElement } from "react";
import { View } from "react-native";

import { SPACING } from "@/constants/layout";
import { usePalette } from "@/context/PaletteContext";

export function Divider(): ReactElement {
  const palette = usePalette();
  return (
    <View style={{ height: 1, marginHorizontal: SPACING.lg, backgroundColor: palette.divider }} />
  );
}
