import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";

import { AppText } from "../AppText";

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
      {title}
    </AppText>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View>
      <SectionTitle title={title} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  content: { gap: SPACING.sm },
});
