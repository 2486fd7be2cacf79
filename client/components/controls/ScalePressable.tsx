import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = { duration: 110 };

interface ScalePressableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable that shrinks and dims while pressed, and is dimmed while disabled. */
export function ScalePressable({
  style,
  disabled,
  ...pressableProps
}: ScalePressableProps): ReactElement {
  const pressAmount = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? 0.45 : 1 - 0.15 * pressAmount.get(),
    transform: [{ scale: 1 - 0.025 * pressAmount.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressAmount.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressAmount.set(withTiming(0, PRESS_TIMING))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
