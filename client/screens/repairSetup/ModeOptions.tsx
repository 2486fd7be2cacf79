import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { OptionCard } from "@/components/controls/OptionCard";
import { Section } from "@/components/surface/Section";
import { SPACING } from "@/constants/layout";
import { doesModeRepairRoute } from "@/lib/repair/metricSources";
import { REPAIR_MODES, type RepairMode } from "@/lib/repair/types";

import type { LoadedSources } from "./useRepairSetup";

interface ModeOptionsProps {
  loaded: LoadedSources | undefined;
  selectedMode: RepairMode;
  onSelect: (mode: RepairMode) => void;
}

export const ModeOptions = memo(function ModeOptions({
  loaded,
  selectedMode,
  onSelect,
}: ModeOptionsProps): ReactElement {
  const { t } = useTranslation();
  const hasRoute = !!loaded?.sources.recording?.route;
  const modes = REPAIR_MODES.filter(
    (mode) => hasRoute || mode === selectedMode || !doesModeRepairRoute(mode),
  );

  function getDisabledReason(mode: RepairMode): string | undefined {
    const blocker = loaded?.assessment.modes[mode].blocker;
    // A missing source can be chosen after the mode.
    if (!blocker || blocker === "fileRequired" || blocker === "workoutRequired") return undefined;
    return t(`blockers.${blocker}.title`);
  }

  return (
    <Section title={t("setup.mode")}>
      <View role="radiogroup" aria-label={t("setup.mode")} style={{ gap: SPACING.sm }}>
        {modes.map((mode) => (
          <OptionCard
            key={mode}
            title={t(`modes.${mode}.title`)}
            description={t(`modes.${mode}.description`)}
            isSelected={mode === selectedMode}
            disabledReason={getDisabledReason(mode)}
            onSelect={() => onSelect(mode)}
          />
        ))}
      </View>
    </Section>
  );
});
