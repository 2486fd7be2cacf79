import { strToU8 } from "fflate";
import sum from "lodash/sum";

import { readActivityFile } from "@/lib/formats/readActivityFile";
import { analyzeTrack } from "@/lib/track/analyzeTrack";
import type { WorkoutRecording } from "@/lib/workout/model";
import { createBrokenFile, createIntactFile } from "@dev/samples/files";
import { createWorkoutHistory } from "@dev/samples/history";
import { createBrokenRunPair } from "@dev/samples/pairs";
import type { SampleFile } from "@dev/samples/sampleFile";
import { createPausedHike, createSpikedRun } from "@dev/samples/workouts";
import { task } from "@test/task";

const TODAY_MS = Date.UTC(2025, 2, 15, 12);

async function listFileProblems({ text }: SampleFile): Promise<string[]> {
  const { track, activityType } = await readActivityFile(strToU8(text), task);
  const { problems } = await analyzeTrack(track, activityType!, task);
  return problems.map(({ kind }) => kind).sort();
}

async function listWorkoutProblems({ workout, route }: WorkoutRecording): Promise<string[]> {
  const { problems } = await analyzeTrack(route!, workout.activityType, task, workout);
  return problems.map(({ kind }) => kind).sort();
}

it("generates the same pair for the same day", async () => {
  expect(await createBrokenRunPair(TODAY_MS)).toEqual(await createBrokenRunPair(TODAY_MS));
});

it("gives the broken run a dropout and two spikes, and its file none", async () => {
  const { file, recording } = await createBrokenRunPair(TODAY_MS);
  expect(await listWorkoutProblems(recording)).toEqual(["signalLoss", "spike", "spike"]);
  expect(await listFileProblems(file)).toEqual([]);
});

it("gives the broken file a dropout and a spike", async () => {
  expect(await listFileProblems(await createBrokenFile(TODAY_MS))).toEqual(["signalLoss", "spike"]);
});

it("gives the intact file no problem", async () => {
  expect(await listFileProblems(await createIntactFile(TODAY_MS))).toEqual([]);
});

it("gives the spiked run spikes only", async () => {
  expect(await listWorkoutProblems(await createSpikedRun(TODAY_MS))).toEqual([
    "spike",
    "spike",
    "spike",
  ]);
});

it("gives the paused hike no problem", async () => {
  expect(await listWorkoutProblems(await createPausedHike(TODAY_MS))).toEqual([]);
});

it("generates distance samples that sum to the listed distance of a lazy workout", async () => {
  const [{ workout, load }] = createWorkoutHistory(TODAY_MS, {
    count: 1,
    firstDaysAgo: 1,
    spacingDays: 1,
  });
  const { samples } = await load();
  expect(sum(samples.distance!.values)).toBeCloseTo(workout.distanceM!);
});

it("samples a watch's heart rate every 5 s", async () => {
  const { startMs } = (await createSpikedRun(TODAY_MS)).samples.heartRate!;
  expect(new Set(startMs.slice(1).map((timeMs, index) => timeMs - startMs[index]))).toEqual(
    new Set([5000]),
  );
});

it("gives a watch run steps and no cadence", async () => {
  const { workout, samples } = await createSpikedRun(TODAY_MS);
  const durationMinutes = (workout.endMs - workout.startMs) / 60_000;
  expect(sum(samples.steps!.values) / durationMinutes).toBeCloseTo(170, -1);
  expect(samples.cadence).toBeUndefined();
});
