import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { Pressable, StyleSheet, View, type PressableProps } from "react-native";

import { SPACING } from "@/constants/layout";
import { usePalette } from "@/context/PaletteContext";

interface RowPressableProps extends Omit<PressableProps, "style" | "children"> {
  isSelected?: boolean;
  /** Shares the row's background, but not its press. */
  sibling?: ReactNode;
}

/** The layout and pressed state of a row. Without `onPress` it is plain content. */
export function RowPressable({
  isSelected,
  sibling,
  onPress,
  children,
  ...pressableProps
}: PropsWithChildren<RowPressableProps>): ReactElement {
  const palette = usePalette();
  const [isPressed, setIsPressed] = useState(false);
  return (
    <View
      style={[
        styles.row,
        (isSelected || (isPressed && !pressableProps.disabled)) && {
          backgroundColor: palette.controlFill,
        },
      ]}
    >
      <Pressable
        role={onPress ? "button" : undefined}
        tabIndex={onPress ? 0 : -1}
        onPress={onPress}
        onPressIn={() => setIsPressed(!!onPress)}
        onPressOut={() => setIsPressed(false)}
        style={styles.content}
        {...pressableProps}
      >
        {children}
      </Pressable>
      {sibling}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
