import upperFirst from "lodash/upperFirst";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { RowGroup } from "@/components/surface/RowGroup";
import { Section } from "@/components/surface/Section";
import { getAverageSpeedMps, getSpeedLabel } from "@/components/track/trackStats";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useFormatter } from "@/hooks/useFormatter";
import type { ReadyRepair, WorkoutSummary } from "@/lib/repair/types";
import { SAMPLE_TYPES } from "@/lib/workout/model";

import { NoteList } from "./NoteList";

interface Figure {
  label: string;
  getValue: (summary: WorkoutSummary) => number | null | undefined;
  format: (value: number) => string;
}

/** The totals and the sample counts before and after the repair, and what it changed. */
export function ChangeTable({ plan }: { plan: ReadyRepair }): ReactElement {
  const { t } = useTranslation();
  const {
    formatElapsedTime,
    formatDistance,
    formatEnergy,
    formatInteger,
    formatLength,
    formatSpeed,
  } = useFormatter();
  const { activityType } = plan.draft;
  const totals: Figure[] = [
    {
      label: t("stats.distance"),
      getValue: (summary) => summary.distanceM,
      format: (value) => formatDistance(value).text,
    },
    {
      label: t("stats.duration"),
      getValue: (summary) => summary.durationSec,
      format: formatElapsedTime,
    },
    {
      label: getSpeedLabel(activityType),
      getValue: getAverageSpeedMps,
      format: (value) => formatSpeed(value, activityType).text,
    },
    {
      label: t("stats.energy"),
      getValue: (summary) => summary.energyKcal,
      format: (value) => formatEnergy(value).text,
    },
    {
      label: t("stats.elevationGain"),
      getValue: (summary) => summary.elevationGainM,
      format: (value) => formatLength(value).text,
    },
  ];
  const counts: Figure[] = [
    {
      label: t("preview.routePoints"),
      getValue: (summary) => summary.routePointCount,
      format: formatInteger,
    },
    ...SAMPLE_TYPES.map((type): Figure => ({
      label: upperFirst(t(`dataTypes.${type}`)),
      getValue: (summary) => summary.sampleCounts[type],
      format: formatInteger,
    })),
  ];
  return (
    <>
      <FigureSection title={t("preview.totals")} figures={totals} plan={plan} />
      <NoteList notes={plan.notes} />
      <FigureSection title={t("preview.samples")} figures={counts} plan={plan} />
    </>
  );
}

function FigureSection({
  title,
  figures,
  plan: { before, after },
}: {
  title: string;
  figures: Figure[];
  plan: ReadyRepair;
}): ReactElement {
  const { t } = useTranslation();
  const presentFigures = figures.filter(
    ({ getValue }) => getValue(after) || (before && getValue(before)),
  );
  return (
    <Section title={title}>
      <RowGroup>
        {presentFigures.map(({ label, getValue, format }) => {
          const formatSummary = (summary: WorkoutSummary): string => {
            const value = getValue(summary);
            return value ? format(value) : t("preview.nothing");
          };
          return (
            <FigureRow
              key={label}
              label={label}
              beforeText={before && formatSummary(before)}
              afterText={formatSummary(after)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

function FigureRow({
  label,
  beforeText,
  afterText,
}: {
  label: string;
  beforeText: string | null;
  afterText: string;
}): ReactElement {
  const { t } = useTranslation();
  const hasChanged = beforeText !== null && beforeText !== afterText;
  return (
    <View
      accessible
      aria-label={
        hasChanged
          ? t("preview.spokenChange", { label, beforeText, afterText })
          : `${label}: ${afterText}`
      }
      style={styles.row}
    >
      <AppText>{label}</AppText>
      <View style={styles.values}>
        {hasChanged && (
          <>
            <AppText variant="measurementSmall" color="textTertiary">
              {beforeText}
            </AppText>
            <Icon name="arrow-right" size={13} color="textTertiary" />
          </>
        )}
        <AppText variant="measurement">{afterText}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  values: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.sm,
  },
});
