import { t } from "i18next";
import compact from "lodash/compact";
import uniq from "lodash/uniq";
import upperFirst from "lodash/upperFirst";
import type { ReactElement } from "react";

import { Button } from "@/components/controls/Button";
import { Field } from "@/components/controls/Field";
import { PillGroup } from "@/components/controls/PillGroup";
import { RowGroup } from "@/components/surface/RowGroup";
import { Sheet } from "@/components/surface/Sheet";
import { doesModeRepairRoute } from "@/lib/repair/metricSources";
import {
  METRICS,
  type MetricSource,
  type MetricSources,
  type RepairMode,
  type RepairOptions,
  type SourceBlockers,
} from "@/lib/repair/types";

const SOURCES = ["gpx", "workout", "none"] as const;

export function getSourceName(source: MetricSource, mode: RepairMode): string {
  return t(
    `setup.sourceNames.${source === "gpx" && doesModeRepairRoute(mode) ? "repairedRoute" : source}`,
  );
}

interface MetricSourcesSheetProps {
  options: Pick<RepairOptions, "mode" | "metricSources">;
  blockers: SourceBlockers;
  onChange: (metricSources: MetricSources) => void;
  onDismiss: () => void;
}

export function MetricSourcesSheet({
  options: { mode, metricSources },
  blockers,
  onChange,
  onDismiss,
}: MetricSourcesSheetProps): ReactElement {
  return (
    <Sheet
      title={t("setup.metricSources")}
      onDismiss={onDismiss}
      actions={<Button variant="solid" label={t("common.done")} onPress={onDismiss} />}
    >
      <RowGroup>
        {METRICS.map((metric) => {
          const title = upperFirst(t(`dataTypes.${metric}`));
          const reasons = uniq(compact(Object.values(blockers[metric])));
          return (
            <Field
              key={metric}
              title={title}
              hint={reasons.map((reason) => t(`setup.sourceBlockers.${reason}`)).join(" ")}
            >
              <PillGroup
                isStretched
                label={title}
                options={SOURCES.map((source) => ({
                  value: source,
                  label: getSourceName(source, metric === "distance" ? mode : "merge"),
                  isDisabled: blockers[metric][source] !== null,
                }))}
                value={metricSources[metric]}
                onChange={(source) => onChange({ ...metricSources, [metric]: source })}
              />
            </Field>
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
