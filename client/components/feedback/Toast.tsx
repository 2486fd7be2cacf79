import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, Pressable, StyleSheet, View } from "react-native";
import Animated, { FadeInUp, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/context/PaletteContext";

import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { playResultHaptic } from "./haptics";

const SUCCESS_TIMEOUT_MS = 3000;
const ERROR_TIMEOUT_MS = 8000;
/** Keeps the header's buttons reachable. */
const HEADER_CLEARANCE = 56;

interface Toast {
  message: string;
  isSuccess: boolean;
}

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

function hideToast(): void {
  useToast.setState({ toast: null });
}

/** Shows and announces the result of an action. */
export function showToast(message: string, result: "success" | "error"): void {
  const isSuccess = result === "success";
  useToast.setState({ toast: { message, isSuccess } });
  playResultHaptic(isSuccess);
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { toast } = useToast();

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(hideToast, toast.isSuccess ? SUCCESS_TIMEOUT_MS : ERROR_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <View style={[styles.host, { top: insets.top + HEADER_CLEARANCE }]}>
      {toast && (
        <Animated.View entering={FadeInUp.duration(180)} exiting={FadeOut.duration(180)}>
          <Pressable
            role="alert"
            onPress={hideToast}
            style={[
              styles.toast,
              { backgroundColor: palette.textPrimary, boxShadow: `0 8px 20px ${palette.shadow}` },
            ]}
          >
            <Icon name={toast.isSuccess ? "check" : "alert-circle"} size={18} color="textInverse" />
            <AppText variant="captionStrong" color="textInverse" style={styles.message}>
              {toast.message}
            </AppText>
          </Pressable>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    left: SPACING.xl,
    right: SPACING.xl,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.surface,
  },
  message: { flexShrink: 1 },
});
