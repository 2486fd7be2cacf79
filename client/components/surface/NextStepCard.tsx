import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";

import { AppText } from "../AppText";
import { Surface } from "./Surface";

interface NextStepCardProps {
  label: string;
  title: string;
  message: string;
}

/** The thing to do next. `children` are its buttons. */
export function NextStepCard({
  label,
  title,
  message,
  children,
}: PropsWithChildren<NextStepCardProps>): ReactElement {
  return (
    <Surface isHighlighted isPadded>
      <View style={styles.text}>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <AppText role="heading" variant="title" numberOfLines={3}>
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({ text: { gap: SPACING.xs } });
