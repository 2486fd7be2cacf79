import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { PillGroup } from "@/components/controls/PillGroup";
import { showToast } from "@/components/feedback/Toast";
import { ListRow } from "@/components/surface/ListRow";
import { RowGroup } from "@/components/surface/RowGroup";
import { Section } from "@/components/surface/Section";
import { Sheet } from "@/components/surface/Sheet";
import { ExportSheet } from "@/components/track/ExportSheet";
import { useServices } from "@/context/ServicesContext";
import { useFormatter } from "@/hooks/useFormatter";
import { getRecentPeriod } from "@/hooks/useWorkoutPages";
import { describeError } from "@/locales/errorMessages";
import { joinCaption } from "@/locales/formatter";
import { getSportName } from "@/locales/labels";
import { exportPeriod, type PeriodExportResult } from "@/services/export/exportPeriod";

const PERIODS = {
  month: () => getRecentPeriod(30),
  quarter: () => getRecentPeriod(90),
  year: () => getRecentPeriod(365),
  all: () => ({ ...getRecentPeriod(0), startMs: 0 }),
};
type PeriodName = keyof typeof PERIODS;
const PERIOD_NAMES = Object.keys(PERIODS) as PeriodName[];

/** The sheet is not virtualized. Its title gives the full count. */
const MAX_SKIPPED_ROW_COUNT = 100;

export function PeriodExportSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { formatDateTime } = useFormatter();
  const [periodName, setPeriodName] = useState<PeriodName>("quarter");
  const [partialResult, setPartialResult] = useState<PeriodExportResult>();

  function reportResult(result: PeriodExportResult): void {
    if (result.skipped.length > 0) return setPartialResult(result);
    showToast(t("exporting.exportedCount", { count: result.exportedCount }), "success");
    onDismiss();
  }

  if (partialResult) {
    const { exportedCount, skipped } = partialResult;
    return (
      <Sheet
        title={t("exporting.skippedCount", { count: skipped.length })}
        message={t("exporting.exportedCount", { count: exportedCount })}
        onDismiss={onDismiss}
        actions={<Button label={t("common.done")} onPress={onDismiss} />}
      >
        <RowGroup>
          {skipped.slice(0, MAX_SKIPPED_ROW_COUNT).map(({ workout, reason }) => (
            <ListRow
              key={workout.uuid}
              icon="alert-triangle"
              iconColor="warning"
              title={joinCaption(getSportName(workout), formatDateTime(workout.startMs))}
              description={describeError({ code: reason, details: {} })}
            />
          ))}
        </RowGroup>
      </Sheet>
    );
  }

  const names = { archiveName: t("exporting.archiveName"), getWorkoutName: getSportName };
  return (
    <ExportSheet
      title={t("exporting.periodTitle")}
      message={t("exporting.periodMessage")}
      runExport={(options) => exportPeriod(services, PERIODS[periodName](), names, options)}
      onExported={reportResult}
      onDismiss={onDismiss}
    >
      <Section title={t("exporting.period")}>
        <PillGroup
          isStretched
          label={t("exporting.period")}
          options={PERIOD_NAMES.map((value) => ({ value, label: t(`exporting.periods.${value}`) }))}
          value={periodName}
          onChange={setPeriodName}
        />
      </Section>
    </ExportSheet>
  );
}
