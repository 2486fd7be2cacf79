import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { NextStepCard } from "@/components/surface/NextStepCard";
import { isJobDraft, useOpenRepairJob, useRepairJobs } from "@/hooks/jobQueries";
import { useFormatter } from "@/hooks/useFormatter";
import { joinCaption } from "@/locales/formatter";
import { getJobTitle } from "@/locales/labels";

/** Leads back to the most recent draft, if there is one. */
export function DraftCard(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const openJob = useOpenRepairJob();
  const draft = useRepairJobs().data?.find(isJobDraft);
  if (!draft) return null;
  return (
    <NextStepCard
      label={joinCaption(t("repairs.states.draft"), formatDate(draft.updatedAtMs))}
      title={getJobTitle(draft)}
      message={t(`modes.${draft.options.mode}.title`)}
    >
      <Button
        variant="accent"
        icon="tool"
        label={t("repairs.continue")}
        onPress={() => openJob(draft)}
      />
    </NextStepCard>
  );
}
