import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/controls/Button";
import { RouteIllustration } from "@/components/route/RouteIllustration";
import { ListRow } from "@/components/surface/ListRow";
import { ScrollScreen } from "@/components/surface/ScrollScreen";
import { Wordmark } from "@/components/Wordmark";
import { SPACING } from "@/constants/layout";
import { useHealthAccess, useRequestReadAccess } from "@/hooks/healthQueries";
import { useUpdateSettings } from "@/hooks/useSettings";

const PRINCIPLES = [
  { key: "local", icon: "smartphone" },
  { key: "preview", icon: "eye" },
  { key: "original", icon: "shield" },
] as const;
const STAGGER_MS = 80;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const access = useHealthAccess().data;
  const request = useRequestReadAccess();
  const settings = useUpdateSettings();
  const finishOnboarding = (): void => settings.mutate({ onboardingDone: true });
  const canConnect = !access || access.availability === "available";

  return (
    <ScrollScreen
      footer={
        canConnect ? (
          <>
            <Button
              variant="solid"
              icon="heart"
              label={t("onboarding.connect")}
              isBusy={request.isPending}
              onPress={() => request.mutate(undefined, { onSettled: finishOnboarding })}
            />
            <Button label={t("onboarding.skip")} onPress={finishOnboarding} />
          </>
        ) : (
          <Button variant="solid" label={t("onboarding.start")} onPress={finishOnboarding} />
        )
      }
    >
      <View style={styles.content}>
        <RouteIllustration variant="onboarding" />
        <View style={styles.heading}>
          <Wordmark variant="display" />
          <AppText color="textSecondary" isCentered>
            {t("onboarding.tagline")}
          </AppText>
        </View>
        <View>
          {PRINCIPLES.map(({ key, icon }, index) => (
            <Animated.View key={key} entering={FadeInDown.delay(index * STAGGER_MS)}>
              <ListRow
                icon={icon}
                iconColor="textPrimary"
                title={t(`onboarding.${key}.title`)}
                description={t(`onboarding.${key}.description`)}
              />
            </Animated.View>
          ))}
        </View>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: SPACING.lg },
  heading: { alignItems: "center", gap: SPACING.xs, paddingHorizontal: SPACING.lg },
});
