import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { RADIUS } from "@/constants/layout";
import { usePalette } from "@/context/PaletteContext";

import { playSelectionHaptic } from "../feedback/haptics";
import { RowContent, type RowContentProps } from "../surface/RowContent";
import { RowPressable } from "../surface/RowPressable";

const THUMB_SIZE = 20;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <RowPressable
      role="switch"
      aria-label={content.title}
      aria-checked={isOn}
      accessibilityHint={content.description}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
    >
      <RowContent {...content} />
      <View
        style={[
          styles.track,
          isOn
            ? { backgroundColor: palette.textPrimary, borderColor: palette.textPrimary }
            : { borderColor: palette.textTertiary },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            thumbStyle,
            { backgroundColor: isOn ? palette.textInverse : palette.textTertiary },
          ]}
        />
      </View>
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  track: {
    padding: 3,
    paddingRight: 3 + THUMB_TRAVEL,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
});
