import groupBy from "lodash/groupBy";
import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/components/controls/SwitchRow";
import { ListRow } from "@/components/surface/ListRow";
import { RowGroup } from "@/components/surface/RowGroup";
import { Section } from "@/components/surface/Section";
import { METRICS, type ModeAssessment, type RepairOptions } from "@/lib/repair/types";
import { listDataTypes } from "@/locales/labels";

import { getSourceName, MetricSourcesSheet } from "./MetricSourcesSheet";

interface DataOptionsProps extends Pick<
  RepairOptions,
  "mode" | "metricSources" | "shouldRemoveSpikes"
> {
  assessment: ModeAssessment;
  onChange: (options: Partial<RepairOptions>) => void;
}

export const DataOptions = memo(function DataOptions({
  assessment,
  mode,
  metricSources,
  shouldRemoveSpikes,
  onChange,
}: DataOptionsProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const metricsBySource = groupBy(METRICS, (metric) => metricSources[metric]);
  const summary = (["gpx", "workout"] as const)
    .filter((source) => metricsBySource[source])
    .map((source) => `${getSourceName(source, mode)}: ${listDataTypes(metricsBySource[source])}`)
    .join("\n");

  return (
    <Section title={t("setup.data")}>
      <RowGroup>
        <ListRow
          icon="sliders"
          title={t("setup.metricSources")}
          description={summary}
          trailingIcon="chevron-right"
          onPress={() => setIsSheetOpen(true)}
        />
        {mode !== "removeSpikes" && (
          <SwitchRow
            icon="zap-off"
            title={t("setup.removeSpikes.title")}
            description={t("setup.removeSpikes.description")}
            isOn={shouldRemoveSpikes}
            onChange={(isOn) => onChange({ shouldRemoveSpikes: isOn })}
          />
        )}
      </RowGroup>
      {isSheetOpen && (
        <MetricSourcesSheet
          options={{ mode, metricSources }}
          blockers={assessment.sourceBlockers}
          onChange={(sources) => onChange({ metricSources: sources })}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
});
