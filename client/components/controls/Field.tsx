import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";

import { AppText } from "../AppText";

/** A titled control in a RowGroup. */
export function Field({
  title,
  hint,
  children,
}: PropsWithChildren<{ title: string; hint?: string }>): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{title}</AppText>
      {children}
      {!!hint && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm, padding: SPACING.lg } });
