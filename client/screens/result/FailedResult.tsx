import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/feedback/Notice";
import { ListRow } from "@/components/surface/ListRow";
import { RowGroup } from "@/components/surface/RowGroup";
import { ScrollScreen } from "@/components/surface/ScrollScreen";
import { useOpenHealthScreen } from "@/hooks/healthQueries";
import { useWriteRepairJob } from "@/hooks/useWriteRepairJob";
import { describeError } from "@/locales/errorMessages";
import type { JobError, RepairJob } from "@/services/repair/model";

import { ResultHeading } from "./ResultHeading";

const ACCESS_ERROR_CODES: JobError["code"][] = ["writeDenied", "readDenied", "healthUnavailable"];
/** Writing the same draft again would fail the same way. */
const REVIEW_ERROR_CODES: JobError["code"][] = [
  "targetChanged",
  "targetDeleted",
  "replacementExists",
  "repairBlocked",
];

interface FailedResultProps {
  job: RepairJob;
  error: JobError;
  onReview: () => void;
}

export function FailedResult({ job, error, onReview }: FailedResultProps): ReactElement {
  const { t } = useTranslation();
  const openSettings = useOpenHealthScreen("openAccessSettings");
  const { startWrite, progressSheet } = useWriteRepairJob(
    job.id,
    ({ state }) => state === "previewed" && onReview(),
  );
  const canRetry = !REVIEW_ERROR_CODES.includes(error.code);
  const rollback =
    error.details.rollback === "pending" || error.code === "writeInterrupted"
      ? "rollbackPending"
      : "rolledBack";

  return (
    <ScrollScreen
      footer={
        <>
          {canRetry && (
            <Button
              variant="accent"
              icon="refresh-cw"
              label={t("common.retry")}
              onPress={startWrite}
            />
          )}
          <Button
            variant={canRetry ? "secondary" : "accent"}
            label={t("result.review")}
            onPress={onReview}
          />
        </>
      }
    >
      <ResultHeading job={job} title={t("result.failedTitle")} />
      <Notice
        tone="danger"
        title={t("result.cause")}
        message={describeError(error)}
        action={
          ACCESS_ERROR_CODES.includes(error.code)
            ? { label: t("access.openSettings"), onPress: openSettings }
            : undefined
        }
      />
      <RowGroup>
        <ListRow
          icon="shield"
          title={t(`result.${rollback}.title`)}
          description={t(`result.${rollback}.description`)}
        />
        <ListRow
          icon="save"
          title={t("result.draftKept.title")}
          description={t("result.draftKept.description")}
        />
      </RowGroup>
      {progressSheet}
    </ScrollScreen>
  );
}
