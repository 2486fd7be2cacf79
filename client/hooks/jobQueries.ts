import { useNavigation } from "@react-navigation/native";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesContext";
import { findMissingSource } from "@/services/repair/findMissingSource";
import { getRepairJob, listRepairJobs } from "@/services/repair/jobs";
import type { RepairJob } from "@/services/repair/model";

export function useRepairJobs(): UseQueryResult<RepairJob[]> {
  const services = useServices();
  return useQuery({ queryKey: ["jobs"], queryFn: () => listRepairJobs(services) });
}

export function useRepairJob(jobId: string | undefined): UseQueryResult<RepairJob> {
  const services = useServices();
  return useQuery({
    queryKey: ["jobs", jobId],
    queryFn: jobId === undefined ? skipToken : () => getRepairJob(services, jobId),
  });
}

export function isJobDraft(job: RepairJob): boolean {
  return job.state === "draft" || job.state === "previewed";
}

/** Returns a function that reopens a job on the screen that fits its state. */
export function useOpenRepairJob(): (job: RepairJob) => void {
  const navigation = useNavigation();
  return (job) => {
    if (!isJobDraft(job)) navigation.navigate("Result", { jobId: job.id });
    else if (findMissingSource(job)) navigation.navigate("RepairSetup", { jobId: job.id });
    else navigation.navigate("Preview", { jobId: job.id });
  };
}
