import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/context/PaletteContext";

import { AppText } from "../AppText";
import { playSelectionHaptic } from "../feedback/haptics";
import { Icon } from "../Icon";
import { ScalePressable } from "./ScalePressable";

interface OptionCardProps {
  title: string;
  description: string;
  isSelected: boolean;
  onSelect: () => void;
  /** Disables the option and replaces the description. */
  disabledReason?: string;
}

/** One choice of a radio group. */
export function OptionCard({
  title,
  description,
  isSelected,
  onSelect,
  disabledReason,
}: OptionCardProps): ReactElement {
  const palette = usePalette();
  const isDisabled = disabledReason !== undefined;
  const detail = disabledReason ?? description;
  const cardStyle = [
    styles.card,
    {
      backgroundColor: isDisabled ? "transparent" : palette.surfaceTop,
      borderColor: isSelected ? palette.textPrimary : isDisabled ? palette.divider : "transparent",
    },
  ];
  const radioProps = {
    role: "radio",
    "aria-label": `${title}. ${detail}`,
    "aria-checked": isSelected,
  } as const;
  const text = (
    <View style={styles.text}>
      <AppText variant="bodyStrong" color={isDisabled ? "textTertiary" : "textPrimary"}>
        {title}
      </AppText>
      <AppText variant="caption" color={isDisabled ? "textTertiary" : "textSecondary"}>
        {detail}
      </AppText>
    </View>
  );

  // A disabled option is not dimmed, because its reason has to stay legible.
  if (isDisabled) {
    return (
      <View accessible aria-disabled style={cardStyle} {...radioProps}>
        {text}
        <Icon name="slash" color="textTertiary" />
      </View>
    );
  }
  return (
    <ScalePressable
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
      style={cardStyle}
      {...radioProps}
    >
      {text}
      <View
        style={[
          styles.indicator,
          isSelected
            ? { backgroundColor: palette.textPrimary }
            : { borderWidth: 1.5, borderColor: palette.textTertiary },
        ]}
      >
        {isSelected && <Icon name="check" size={14} color="textInverse" />}
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.md - 2,
    borderRadius: RADIUS.option,
    borderWidth: 2,
  },
  text: { flex: 1, gap: 2 },
  indicator: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
