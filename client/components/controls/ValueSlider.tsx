import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { applyOpacity } from "@/constants/palettes";
import { usePalette } from "@/context/PaletteContext";

/** The library allocates an entry per step on every render, and a finger resolves no more. */
const MAX_STEP_COUNT = 720;

interface ValueSliderProps {
  label: string;
  value: number;
  /** The value as a screen reader speaks it. */
  valueText: string;
  minimum: number;
  maximum: number;
  lowerLimit?: number;
  upperLimit?: number;
  /** The side of the thumb whose track is emphasized. */
  filledSide?: "start" | "end" | "none";
  onChange: (value: number) => void;
}

export function ValueSlider({
  label,
  value,
  valueText,
  minimum,
  maximum,
  lowerLimit,
  upperLimit,
  filledSide = "start",
  onChange,
}: ValueSliderProps): ReactElement {
  const palette = usePalette();
  const step = Math.max(1, Math.ceil((maximum - minimum) / MAX_STEP_COUNT));
  const trackColor = applyOpacity(palette.textTertiary, 0.4);
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      // The library treats a value of 0 as absent, so its scale starts at 0 whatever `minimum` is.
      value={value - minimum}
      maximumValue={maximum - minimum}
      lowerLimit={lowerLimit && lowerLimit - minimum}
      upperLimit={upperLimit && upperLimit - minimum}
      step={step}
      onValueChange={(position) =>
        onChange(position + minimum + step > maximum ? maximum : position + minimum)
      }
      minimumTrackTintColor={filledSide === "start" ? palette.textPrimary : trackColor}
      maximumTrackTintColor={filledSide === "end" ? palette.textPrimary : trackColor}
      thumbTintColor={palette.textPrimary}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
