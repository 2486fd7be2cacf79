import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PendingScreen } from "@/components/feedback/PendingScreen";
import { useRepairJob } from "@/hooks/jobQueries";
import type { ScreenProps } from "@/navigation/types";

import { FailedResult } from "./FailedResult";
import { WrittenResult } from "./WrittenResult";

export function ResultScreen({ route, navigation }: ScreenProps<"Result">): ReactElement {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const jobQuery = useRepairJob(jobId);
  const job = jobQuery.data;

  if (job?.resultWorkoutUuid) {
    return (
      <WrittenResult job={job} workoutUuid={job.resultWorkoutUuid} onUndone={navigation.popToTop} />
    );
  }
  if (job?.error) {
    return (
      <FailedResult
        job={job}
        error={job.error}
        onDeleted={navigation.popToTop}
        onReview={() => navigation.replace("Preview", { jobId })}
      />
    );
  }
  return <PendingScreen queries={[jobQuery]} errorTitle={t("repairs.errorTitle")} layout="route" />;
}
