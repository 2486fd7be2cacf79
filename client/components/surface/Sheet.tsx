import noop from "lodash/noop";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  FadeIn,
  FadeInDown,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/context/PaletteContext";

import { AppText } from "../AppText";
import { Overlay } from "./Overlay";

const ANIMATION_MS = 180;
const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps {
  title: string;
  message?: string;
  /** Buttons that stay visible below the scrolling content. */
  actions?: ReactNode;
  /** Only its own buttons close it, so that typed text and running work are not lost by accident. */
  isLocked?: boolean;
  onDismiss: () => void;
}

/** A bottom sheet that is open while mounted. */
export function Sheet(props: PropsWithChildren<SheetProps>): ReactElement {
  return (
    <Overlay onDismiss={props.isLocked ? noop : props.onDismiss}>
      <SheetContent {...props} />
    </Overlay>
  );
}

function SheetContent({
  title,
  message,
  actions,
  isLocked = false,
  onDismiss,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const bottomInset = Math.max(insets.bottom, SPACING.lg);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .enabled(!isLocked)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onDismiss);
      else dragOffset.set(withTiming(0));
    });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Animated.View
        entering={FadeIn.duration(ANIMATION_MS)}
        exiting={FadeOut.duration(ANIMATION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
      >
        {!isLocked && (
          <Pressable
            role="button"
            aria-label={t("common.close")}
            onPress={() => onDismiss()}
            style={styles.container}
          />
        )}
      </Animated.View>
      <Animated.View
        entering={FadeInDown.duration(ANIMATION_MS)}
        style={[styles.frame, { marginTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          style={[
            styles.sheet,
            dragStyle,
            {
              backgroundColor: palette.backgroundTop,
              paddingBottom: actions ? bottomInset : 0,
            },
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.heading}>
              <View
                style={[
                  styles.handle,
                  { backgroundColor: palette.textTertiary, opacity: isLocked ? 0 : 0.5 },
                ]}
              />
              <AppText role="heading" variant="header" numberOfLines={2}>
                {title}
              </AppText>
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              !actions && { paddingBottom: bottomInset + SPACING.sm },
            ]}
          >
            {message && <AppText color="textSecondary">{message}</AppText>}
            {children}
          </ScrollView>
          {actions && <View style={styles.actions}>{actions}</View>}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end" },
  frame: { flexShrink: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  heading: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  handle: { alignSelf: "center", width: 36, height: 4, borderRadius: RADIUS.pill },
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  actions: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
