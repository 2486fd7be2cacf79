import { createDefaultOptions } from "@/lib/repair/options";
import { createRepairJob } from "@/services/repair/jobs";
import { previewRepairJob } from "@/services/repair/previewRepairJob";
import { GRANTED_PERMISSIONS } from "@dev/fakeHealthStore";
import { createTestServices } from "@test/createTestServices";
import { importTrack } from "@test/serviceFixtures";
import { buildAmounts, buildRecording } from "@test/workoutBuilders";

test.each(["energy", "basalEnergy", "totalEnergy"])(
  "leaving out energy warns if the original has only %s samples",
  async (sampleType) => {
    const services = await createTestServices();
    await services.healthStore.setPermissions(GRANTED_PERMISSIONS);
    await services.healthStore.addRecording(
      buildRecording({ energyKcal: null, samples: { [sampleType]: buildAmounts(1) } }),
    );
    const options = createDefaultOptions("merge");
    const { id } = await createRepairJob(services, {
      fileId: (await importTrack(services)).id,
      targetWorkoutUuid: "original",
      options: { ...options, metricSources: { ...options.metricSources, energy: "none" } },
    });

    const { job } = await previewRepairJob(services, id);

    expect(job.warnings).toContainEqual({ code: "omittedData", items: ["energy"] });
  },
);
