import type { PropsWithChildren, ReactElement } from "react";
import { Pressable, StyleSheet, type PressableProps } from "react-native";

import { SPACING } from "@/constants/layout";
import { usePalette } from "@/context/PaletteContext";

interface RowPressableProps extends Omit<PressableProps, "style" | "children"> {
  isSelected?: boolean;
}

/** The layout and pressed state of a row. Without `onPress` it is plain content. */
export function RowPressable({
  isSelected,
  onPress,
  children,
  ...pressableProps
}: PropsWithChildren<RowPressableProps>): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role={onPress ? "button" : undefined}
      tabIndex={onPress ? 0 : -1}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        (isSelected || (pressed && onPress)) && { backgroundColor: palette.controlFill },
      ]}
      {...pressableProps}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
