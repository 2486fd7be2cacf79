import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesContext";
import { updateRepairJob, upsertRepairJob } from "@/services/repair/jobs";
import type { RepairJob, RepairJobSetup } from "@/services/repair/model";

/** Updates the job `jobId`, or saves a new setup if it is undefined. */
export function useSaveRepairJob(
  jobId: string | undefined,
): UseMutationResult<RepairJob, Error, RepairJobSetup> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (setup) =>
      jobId ? updateRepairJob(services, jobId, setup) : upsertRepairJob(services, setup),
    meta: { invalidates: ["jobs"] },
    onSuccess: (job) => queryClient.setQueryData(["jobs", job.id], job),
  });
}
