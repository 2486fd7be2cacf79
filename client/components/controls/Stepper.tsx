import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";

import { playSelectionHaptic } from "../feedback/haptics";
import { IconButton } from "./IconButton";

interface StepperProps {
  decreaseLabel: string;
  increaseLabel: string;
  onStep: (direction: -1 | 1) => void;
}

/** Minus and plus buttons on either side of `children`. */
export function Stepper({
  decreaseLabel,
  increaseLabel,
  onStep,
  children,
}: PropsWithChildren<StepperProps>): ReactElement {
  function handleStep(direction: -1 | 1): void {
    playSelectionHaptic();
    onStep(direction);
  }
  return (
    <View style={styles.stepper}>
      <IconButton isFilled icon="minus" label={decreaseLabel} onPress={() => handleStep(-1)} />
      <View style={styles.content}>{children}</View>
      <IconButton isFilled icon="plus" label={increaseLabel} onPress={() => handleStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  content: { flex: 1 },
});
