import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/context/PaletteContext";
import { useFormatter } from "@/hooks/useFormatter";

import { AppText } from "../AppText";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const { formatPercent } = useFormatter();
  const percent = Math.round(fraction * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: 150 }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.caption}>
        <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="measurement">{formatPercent(fraction)}</AppText>
      </View>
      <View style={[styles.track, { backgroundColor: palette.controlFill }]}>
        <Animated.View style={[styles.track, { backgroundColor: palette.accent }, fillStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  caption: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  label: { flex: 1 },
  track: { height: 8, borderRadius: RADIUS.pill },
});
