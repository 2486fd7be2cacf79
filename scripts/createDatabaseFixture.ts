/**
 * Writes the database of the current schema version to test/fixtures/databases/. Run it once for
 * each release that adds a migration: npx tsx scripts/createDatabaseFixture.ts
 */
import { writeFile } from "node:fs/promises";
import { createDefaultOptions } from "@/lib/repair/options";
import { MIGRATIONS } from "@/services/database/migrations";
import { insertPendingRollback } from "@/services/database/pendingRollbackTable";
import { saveFileEdits } from "@/services/files/editFile";
import { createRepairJob } from "@/services/repair/jobs";
import { previewRepairJob } from "@/services/repair/previewRepairJob";
import { writeRepairJob } from "@/services/repair/writeRepairJob";
import { loadWorkoutDetails } from "@/services/workouts/readWorkout";
import { createTestServices } from "@test/createTestServices";
import { addWorkout, importTrack } from "@test/serviceFixtures";
import { FIXTURE_EDITS, FIXTURE_TRACK } from "@test/fixtures/databases/content";

async function createDatabaseFixture(): Promise<void> {
  const services = await createTestServices();
  const { id: fileId } = await importTrack(services, FIXTURE_TRACK);
  await saveFileEdits(services, fileId, FIXTURE_EDITS);
  const { uuid, startMs } = await addWorkout(services);
  await loadWorkoutDetails(services, uuid);

  // One job in each state that outlasts a launch: draft, previewed, failed and written.
  const setup = { fileId, targetWorkoutUuid: uuid, options: createDefaultOptions("merge") };
  async function createPreviewedJobId(): Promise<string> {
    const { id } = await createRepairJob(services, setup);
    await previewRepairJob(services, id);
    return id;
  }
  await createRepairJob(services, setup);
  await createPreviewedJobId();
  services.healthStore.setBehavior("denyPartial");
  await writeRepairJob(services, await createPreviewedJobId());
  services.healthStore.setBehavior("normal");
  await writeRepairJob(services, await createPreviewedJobId());
  const pendingRollback = { repairJobId: "deleted-job", originalUuid: uuid, startMs };
  await insertPendingRollback(services.database, pendingRollback);

  // "wx" refuses to overwrite the fixture of a released version.
  const path = `test/fixtures/databases/version${MIGRATIONS.length}.sqlite`;
  await writeFile(path, services.platform.database.exportBytes(), { flag: "wx" });
}

void createDatabaseFixture();
