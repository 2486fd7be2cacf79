import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesContext";
import { createRepairJob, updateRepairJob } from "@/services/repair/jobs";
import type { RepairJob, RepairJobSetup } from "@/services/repair/model";

/** Updates the job `jobId`, or creates one if it is undefined. */
export function useSaveRepairJob(
  jobId: string | undefined,
): UseMutationResult<RepairJob, Error, RepairJobSetup> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (setup) =>
      jobId ? updateRepairJob(services, jobId, setup) : createRepairJob(services, setup),
    meta: { invalidates: ["jobs"] },
    onSuccess: (job) => queryClient.setQueryData(["jobs", job.id], job),
  });
}
