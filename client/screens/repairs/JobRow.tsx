import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActivityRow, type ActivityRowProps } from "@/components/rows/ActivityRow";
import type { ColorName } from "@/constants/palettes";
import { useFormatter } from "@/hooks/useFormatter";
import type { RepairJobState } from "@/lib/repair/types";
import { joinCaption } from "@/locales/formatter";
import { getJobTitle } from "@/locales/labels";
import type { RepairJob } from "@/services/repair/model";

const STATE_COLORS: Record<RepairJobState, ColorName> = {
  draft: "textSecondary",
  previewed: "textSecondary",
  writing: "warning",
  written: "success",
  failed: "danger",
};

export function JobRow({
  job,
  ...rowProps
}: { job: RepairJob } & Partial<ActivityRowProps>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDistance } = useFormatter();
  const startMs = job.subject?.startMs;
  const distanceM = job.resultSummary?.distanceM;
  return (
    <ActivityRow
      thumbnail={job.thumbnail}
      icon="tool"
      title={getJobTitle(job)}
      caption={t(`modes.${job.options.mode}.title`)}
      measurements={
        joinCaption(
          !!startMs && formatDateTime(startMs),
          !!distanceM && formatDistance(distanceM).text,
        ) || undefined
      }
      badge={{ label: t(`repairs.states.${job.state}`), color: STATE_COLORS[job.state] }}
      {...rowProps}
    />
  );
}
