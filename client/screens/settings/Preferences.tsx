import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActivityTypePills } from "@/components/controls/ActivityTypePills";
import { Field } from "@/components/controls/Field";
import { PillGroup } from "@/components/controls/PillGroup";
import { RowGroup } from "@/components/surface/RowGroup";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import { UNIT_SYSTEMS } from "@/lib/units";
import { APPEARANCES } from "@/services/settings/settingsStore";

export function Preferences(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  return (
    <RowGroup>
      <Field title={t("settings.units")}>
        <PillGroup
          isStretched
          label={t("settings.units")}
          options={UNIT_SYSTEMS.map((value) => ({
            value,
            label: t(`settings.unitSystems.${value}`),
          }))}
          value={settings.units}
          onChange={(units) => updateSettings({ units })}
        />
      </Field>
      <Field title={t("settings.defaultActivity")} hint={t("settings.defaultActivityHint")}>
        <ActivityTypePills
          label={t("settings.defaultActivity")}
          value={settings.defaultActivity}
          onChange={(defaultActivity) => updateSettings({ defaultActivity })}
        />
      </Field>
      <Field title={t("settings.appearance")}>
        <PillGroup
          isStretched
          label={t("settings.appearance")}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          value={settings.appearance}
          onChange={(appearance) => updateSettings({ appearance })}
        />
      </Field>
    </RowGroup>
  );
}
