import type { ComponentProps, PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { SPACING } from "@/constants/layout";

import { AppText } from "../AppText";
import { RouteIllustration } from "../route/RouteIllustration";

interface StateMessageProps {
  illustration: ComponentProps<typeof RouteIllustration>["variant"];
  title: string;
  message: string;
}

/** An empty or error state, centred in the remaining space. `children` are its buttons. */
export function StateMessage({
  illustration,
  title,
  message,
  children,
}: PropsWithChildren<StateMessageProps>): ReactElement {
  return (
    <Animated.View entering={FadeIn.duration(200)} style={styles.container}>
      <RouteIllustration variant={illustration} />
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", gap: SPACING.lg },
  text: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  actions: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});
