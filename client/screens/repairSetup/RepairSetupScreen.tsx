import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PendingScreen } from "@/components/feedback/PendingScreen";
import { useRepairJob } from "@/hooks/jobQueries";
import type { ScreenProps } from "@/navigation/types";

import { SetupForm } from "./SetupForm";
import type { SetupChoices } from "./useRepairSetup";

export function RepairSetupScreen({ route, navigation }: ScreenProps<"RepairSetup">): ReactElement {
  const { t } = useTranslation();
  const { jobId, fileId = null, workoutUuid = null, mode } = route.params;
  const jobQuery = useRepairJob(jobId);
  const job = jobQuery.data;
  if (jobId && !job)
    return <PendingScreen queries={[jobQuery]} errorTitle={t("setup.errorTitle")} layout="list" />;

  const initialChoices: SetupChoices = job
    ? { fileId: job.fileId, targetWorkoutUuid: job.targetWorkoutUuid, options: job.options }
    : { fileId, targetWorkoutUuid: workoutUuid, options: mode ? { mode } : {} };
  return (
    <SetupForm
      // Preview can change the saved job, and the form then starts again from it.
      key={JSON.stringify(initialChoices)}
      jobId={jobId}
      initialChoices={initialChoices}
      onPreview={(savedJobId) => {
        navigation.setParams({ jobId: savedJobId });
        navigation.navigate("Preview", { jobId: savedJobId });
      }}
    />
  );
}
