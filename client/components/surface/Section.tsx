import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";

import { AppText } from "../AppText";
import { ScalePressable } from "../controls/ScalePressable";

export interface SectionTitleProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <ScalePressable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="captionStrong">{action.label}</AppText>
        </ScalePressable>
      )}
    </View>
  );
}

export function Section({
  children,
  ...titleProps
}: PropsWithChildren<SectionTitleProps>): ReactElement {
  return (
    <View style={styles.section}>
      <SectionTitle {...titleProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The heading is as tall as a touch target, which already spaces it from what is above.
  section: { marginTop: -SPACING.md },
  heading: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center" },
  title: { flex: 1, paddingTop: SPACING.sm },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingLeft: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  content: { gap: SPACING.sm },
});
