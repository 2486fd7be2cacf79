import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/feedback/Notice";
import { showToast } from "@/components/feedback/Toast";
import { WorkoutExportSheet } from "@/components/health/WorkoutExportSheet";
import { ConfirmationSheet } from "@/components/surface/ConfirmationSheet";
import { useServices } from "@/context/ServicesContext";
import { getJobTitle } from "@/locales/labels";
import type { RepairJob } from "@/services/repair/model";
import { undoRepairJob } from "@/services/repair/undoRepairJob";

interface UndoSheetProps {
  job: RepairJob;
  workoutUuid: string;
  isOnlyCopy: boolean;
  canExport: boolean;
  onUndone: () => void;
  onDismiss: () => void;
}

export function UndoSheet({
  job,
  workoutUuid,
  isOnlyCopy,
  canExport,
  onUndone,
  onDismiss,
}: UndoSheetProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const undoing = useMutation({
    mutationFn: () => undoRepairJob(services, job.id, { shouldDeleteOnlyCopy: isOnlyCopy }),
    meta: { invalidates: ["jobs", "health"] },
    onSuccess() {
      showToast(t("result.undone"), "success");
      onUndone();
    },
  });

  if (isExportOpen)
    return (
      <WorkoutExportSheet
        workoutUuid={workoutUuid}
        name={getJobTitle(job)}
        onDismiss={() => setIsExportOpen(false)}
      />
    );
  return (
    <ConfirmationSheet
      title={t("result.undoTitle")}
      message={t("result.undoMessage")}
      confirmLabel={t(isOnlyCopy ? "result.deleteOnlyCopy" : "result.undoConfirm")}
      isBusy={undoing.isPending}
      onConfirm={undoing.mutate}
      onDismiss={onDismiss}
    >
      {isOnlyCopy && (
        <Notice
          tone="danger"
          title={t("result.onlyCopy.title")}
          message={t(canExport ? "result.onlyCopy.message" : "result.onlyCopy.noExportMessage")}
          action={
            canExport
              ? { label: t("result.onlyCopy.export"), onPress: () => setIsExportOpen(true) }
              : undefined
          }
        />
      )}
    </ConfirmationSheet>
  );
}
