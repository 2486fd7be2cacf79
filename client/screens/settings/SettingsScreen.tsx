import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { SwitchRow } from "@/components/controls/SwitchRow";
import { ListRow } from "@/components/surface/ListRow";
import { RowGroup } from "@/components/surface/RowGroup";
import { ScrollScreen } from "@/components/surface/ScrollScreen";
import { Section } from "@/components/surface/Section";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";

import { DeleteDataSheet } from "./DeleteDataSheet";
import { HealthAccessRow } from "./HealthAccessRow";
import { Preferences } from "./Preferences";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { analyticsEnabled } = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const version = Constants.expoConfig?.version;

  return (
    <ScrollScreen>
      <Section title={t("access.label")}>
        <RowGroup>
          <HealthAccessRow />
        </RowGroup>
      </Section>
      <Section title={t("settings.preferences")}>
        <Preferences />
      </Section>
      <Section title={t("settings.yourData")}>
        <RowGroup>
          <SwitchRow
            icon="bar-chart-2"
            title={t("settings.analytics")}
            description={t("settings.analyticsHint")}
            isOn={analyticsEnabled}
            onChange={(isOn) => updateSettings({ analyticsEnabled: isOn })}
          />
          <ListRow
            icon="shield"
            title={t("privacy.title")}
            trailingIcon="chevron-right"
            onPress={() => navigation.navigate("Privacy")}
          />
          <ListRow
            icon="trash-2"
            iconColor="danger"
            titleColor="danger"
            title={t("settings.deleteAll")}
            onPress={() => setIsDeleteOpen(true)}
          />
        </RowGroup>
      </Section>
      <Section title={t("settings.about")}>
        <AppText variant="caption" color="textSecondary">
          {t("settings.aboutText")}
        </AppText>
        {version && (
          <AppText variant="measurementSmall" color="textTertiary">
            {t("settings.version", { version })}
          </AppText>
        )}
      </Section>
      {isDeleteOpen && <DeleteDataSheet onDismiss={() => setIsDeleteOpen(false)} />}
    </ScrollScreen>
  );
}
