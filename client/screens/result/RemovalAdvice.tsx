import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/feedback/Notice";
import { NextStepCard } from "@/components/surface/NextStepCard";
import { useFormatter } from "@/hooks/useFormatter";
import { listDataTypes } from "@/locales/labels";
import type { JobWarning, RepairJob } from "@/services/repair/model";

/** Names what the original has, or may have, and the replacement lacks. */
function listLostData(warnings: JobWarning[]): string[] {
  return warnings.flatMap((warning) => {
    if ("items" in warning) return warning.items;
    return warning.code === "uncoveredDistance" ? ["partOfDistance"] : [];
  });
}

/** What to do about the original of a replacement that is known to be in the store. */
export function RemovalAdvice({
  job,
  hasOriginal,
}: {
  job: RepairJob;
  hasOriginal: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  if (!hasOriginal) {
    return (
      <Notice
        tone="info"
        title={t("result.originalRemoved.title")}
        message={t("result.originalRemoved.message")}
      />
    );
  }

  const lostData = listLostData(job.warnings);
  const source = job.subject?.sourceName ?? "";
  const time = formatTime(job.subject?.startMs ?? 0);
  const isEarlierRepair = source === t("common.appName");
  return (
    <NextStepCard
      label={t("result.reminder.label")}
      title={t("result.reminder.title")}
      message={t(
        isEarlierRepair ? "result.reminder.earlierRepairMessage" : "result.reminder.message",
        { source, time },
      )}
    >
      {lostData.length > 0 && (
        <Notice
          tone="warning"
          title={t("result.lostData.title")}
          message={t("result.lostData.message", { types: listDataTypes(lostData) })}
        />
      )}
    </NextStepCard>
  );
}
