import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { playResultHaptic } from "@/components/feedback/haptics";
import { ProgressSheet } from "@/components/feedback/ProgressSheet";
import { showToast } from "@/components/feedback/Toast";
import { useServices } from "@/context/ServicesContext";
import type { RepairJob } from "@/services/repair/model";
import { writeRepairJob } from "@/services/repair/writeRepairJob";

import { useCancellableMutation } from "./useCancellableMutation";

interface RepairWrite {
  startWrite: () => void;
  /** Open while the write runs. */
  progressSheet: ReactElement | null;
}

/** `onFinished` receives the job as written, failed, or previewed after a cancellation. */
export function useWriteRepairJob(
  jobId: string,
  onFinished: (job: RepairJob) => void,
): RepairWrite {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const writing = useCancellableMutation(
    (_: void, options) => writeRepairJob(services, jobId, options),
    {
      meta: { invalidates: ["jobs", "health"] },
      onSuccess(job) {
        queryClient.setQueryData(["jobs", jobId], job);
        if (job.state === "previewed") {
          showToast(t("preview.writeCancelled"), "success");
        } else {
          const isWritten = job.state === "written";
          playResultHaptic(isWritten);
          AccessibilityInfo.announceForAccessibility(
            t(isWritten ? "result.savedTitle" : "result.failedTitle"),
          );
        }
        onFinished(job);
      },
    },
  );

  return {
    startWrite: () => writing.isPending || writing.mutate(),
    progressSheet: writing.isPending ? (
      <ProgressSheet
        title={t("preview.writingTitle")}
        message={t("preview.writingMessage")}
        label={t("preview.writingLabel")}
        fraction={writing.progress}
        onCancel={writing.cancel}
      />
    ) : null,
  };
}
