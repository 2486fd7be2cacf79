import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/context/PaletteContext";

import { AppText } from "../AppText";
import { playSelectionHaptic } from "../feedback/haptics";
import { ScalePressable } from "./ScalePressable";

export interface PillOption<Value> {
  value: Value;
  label: string;
  isDisabled?: boolean;
}

interface PillGroupProps<Value> {
  /** Spoken by screen readers. */
  label: string;
  options: readonly PillOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Spreads the pills over the full width. */
  isStretched?: boolean;
}

export function PillGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isStretched,
}: PillGroupProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[
              styles.pill,
              isStretched && styles.stretchedPill,
              { backgroundColor: isSelected ? palette.textPrimary : palette.controlFill },
            ]}
          >
            <AppText variant="captionStrong" color={isSelected ? "textInverse" : "textPrimary"}>
              {option.label}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  stretchedPill: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
