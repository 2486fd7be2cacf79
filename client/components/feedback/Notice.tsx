import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import { applyOpacity, type ColorName } from "@/constants/palettes";
import { usePalette } from "@/context/PaletteContext";

import { AppText } from "../AppText";
import { Button } from "../controls/Button";
import { Icon, type IconName } from "../Icon";

const TONES = {
  info: { icon: "info", color: "textSecondary" },
  warning: { icon: "alert-triangle", color: "warning" },
  danger: { icon: "alert-octagon", color: "danger" },
} as const satisfies Record<string, { icon: IconName; color: ColorName }>;

export interface NoticeProps {
  tone: keyof typeof TONES;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone, title, message, action }: NoticeProps): ReactElement {
  const palette = usePalette();
  const { icon, color } = TONES[tone];
  const borderColor = tone === "info" ? palette.divider : applyOpacity(palette[color], 0.6);
  return (
    <View style={[styles.notice, { backgroundColor: palette.surfaceTop, borderColor }]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        <View accessible role={tone === "danger" ? "alert" : undefined} style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {message && (
            <AppText variant="caption" color="textSecondary">
              {message}
            </AppText>
          )}
        </View>
        {action && <Button isCompact {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.option,
    borderWidth: 1,
  },
  content: { flex: 1, alignItems: "flex-start", gap: SPACING.md },
  text: { alignSelf: "stretch", gap: 2 },
});
