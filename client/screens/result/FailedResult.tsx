import { useQuery } from "@tanstack/react-query";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/feedback/Notice";
import { ListRow } from "@/components/surface/ListRow";
import { RowGroup } from "@/components/surface/RowGroup";
import { ScrollScreen } from "@/components/surface/ScrollScreen";
import { useServices } from "@/context/ServicesContext";
import { useOpenHealthScreen } from "@/hooks/healthQueries";
import { useHeaderButton } from "@/hooks/useHeaderOptions";
import { useWriteRepairJob } from "@/hooks/useWriteRepairJob";
import { describeError } from "@/locales/errorMessages";
import type { JobError, RepairJob } from "@/services/repair/model";
import { isRollbackPending } from "@/services/repair/rollback";

import { DeleteDraftSheet } from "../repairs/DeleteDraftSheet";
import { ResultHeading } from "./ResultHeading";

const ACCESS_ERROR_CODES: JobError["code"][] = ["writeDenied", "readDenied", "healthUnavailable"];
/** Writing the same draft again would fail the same way. */
const REVIEW_ERROR_CODES: JobError["code"][] = [
  "targetChanged",
  "targetDeleted",
  "replacementExists",
  "repairBlocked",
  "invalidDraft",
];

interface FailedResultProps {
  job: RepairJob;
  error: JobError;
  onReview: () => void;
  onDeleted: () => void;
}

export function FailedResult({ job, error, onReview, onDeleted }: FailedResultProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const openSettings = useOpenHealthScreen("openAccessSettings");
  const { startWrite, progressSheet } = useWriteRepairJob(
    job.id,
    ({ state }) => state === "previewed" && onReview(),
  );
  const canRetry = !REVIEW_ERROR_CODES.includes(error.code);
  const hasLeftovers = useQuery({
    queryKey: ["jobs", job.id, "rollback"],
    queryFn: () => isRollbackPending(services, job.id),
  }).data;
  const rollback = hasLeftovers ? "rollbackPending" : "rolledBack";
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  useHeaderButton(
    "trash-2",
    t("repairs.delete"),
    useCallback(() => setIsDeleteOpen(true), []),
  );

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
        {hasLeftovers !== undefined && (
          <ListRow
            icon="shield"
            title={t(`result.${rollback}.title`)}
            description={t(`result.${rollback}.description`)}
          />
        )}
        <ListRow
          icon="save"
          title={t("result.draftKept.title")}
          description={t("result.draftKept.description")}
        />
      </RowGroup>
      {progressSheet}
      {isDeleteOpen && (
        <DeleteDraftSheet
          job={job}
          onDismiss={() => setIsDeleteOpen(false)}
          onDeleted={onDeleted}
        />
      )}
    </ScrollScreen>
  );
}
