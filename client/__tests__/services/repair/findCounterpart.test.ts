import { addCounterpart } from "@/services/repair/findCounterpart";
import { writeRepairJob } from "@/services/repair/writeRepairJob";
import { createTestServices, type TestServices } from "@test/createTestServices";
import { addWorkout, createPreviewedJob, DAY_MS, importTrack } from "@test/serviceFixtures";
import { buildTrack, START_MS } from "@test/trackBuilders";

const NEXT_DAY_TRACK = buildTrack({ startMs: START_MS + DAY_MS });

async function findWorkoutUuid(services: TestServices, fileId: string): Promise<string | null> {
  return (await addCounterpart(services, { fileId, targetWorkoutUuid: null })).targetWorkoutUuid;
}

test("a file gets the workout of the same time", async () => {
  const services = await createTestServices();
  await addWorkout(services);
  await addWorkout(services, { track: NEXT_DAY_TRACK, uuid: "next-day" });
  expect(await findWorkoutUuid(services, (await importTrack(services)).id)).toBe("original");
});

test("a workout gets the file of the same time", async () => {
  const services = await createTestServices();
  await addWorkout(services);
  const file = await importTrack(services);
  await importTrack(services, NEXT_DAY_TRACK);
  const ids = await addCounterpart(services, { fileId: null, targetWorkoutUuid: "original" });
  expect(ids.fileId).toBe(file.id);
});

test("a workout of another day is no counterpart", async () => {
  const services = await createTestServices();
  await addWorkout(services, { track: NEXT_DAY_TRACK });
  expect(await findWorkoutUuid(services, (await importTrack(services)).id)).toBeNull();
});

test("the original is preferred to its replacement", async () => {
  const services = await createTestServices();
  const job = await writeRepairJob(services, (await createPreviewedJob(services)).id);
  expect(await findWorkoutUuid(services, job.fileId!)).toBe("original");
});

test("the health store is not read without access", async () => {
  const services = await createTestServices();
  const listWorkouts = jest.spyOn(services.healthStore, "listWorkouts");
  expect(await findWorkoutUuid(services, (await importTrack(services)).id)).toBeNull();
  expect(listWorkouts).not.toHaveBeenCalled();
});

test("two chosen sources are kept", async () => {
  const ids = { fileId: "file", targetWorkoutUuid: "workout" };
  expect(await addCounterpart(await createTestServices(), ids)).toEqual(ids);
});
