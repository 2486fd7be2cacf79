import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, RADIUS } from "@/constants/layout";
import type { ColorName } from "@/constants/palettes";
import { usePalette } from "@/context/PaletteContext";

import { Icon, type IconName } from "../Icon";
import { ScalePressable } from "./ScalePressable";

interface IconButtonProps {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFilled,
  isDisabled,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && { backgroundColor: palette.controlFill }]}
    >
      <Icon name={icon} size={isFilled ? 18 : 22} color={color} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
