import { parseArgs } from "node:util";
import { z } from "zod";
import { CodedError } from "@/lib/errors";
import { readActivityFile } from "@/lib/formats/readActivityFile";
import { findAlignment } from "@/lib/repair/alignment";
import { assessSources } from "@/lib/repair/assessSources";
import { createDefaultOptions } from "@/lib/repair/options";
import { REPAIR_MODES } from "@/lib/repair/types";
import { summarizeWorkout } from "@/lib/workout/summary";
import { importFile } from "@/services/importFile";
import { createRepairJob } from "@/services/repair/jobs";
import { loadRepairSources } from "@/services/repair/planRepair";
import { previewRepairJob } from "@/services/repair/previewRepairJob";
import { writeRepairJob } from "@/services/repair/writeRepairJob";
import { createServices, type Services } from "@/services/services";
import { loadRecording } from "@/services/workouts/readWorkout";
import { requestReadAccess } from "@/services/workouts/requestAccess";
import { createWatchRecording } from "../watchRecording";
import { formatTimeRange, openFileSource, printReport } from "./commandIo";
import { createNodePlatform } from "./nodePlatform";

const USAGE =
  `Usage: npm run -s run-repair -- --mode ${REPAIR_MODES.join("|")} [--gpx FILE] ` +
  "[--workout FILE] [--without-route] [--offset SECONDS | --auto-align]";

const ARGUMENTS_SCHEMA = z
  .strictObject({
    mode: z.enum(REPAIR_MODES),
    gpx: z.string().optional(),
    workout: z.string().optional(),
    "without-route": z.boolean().optional(),
    offset: z.string().transform(Number).pipe(z.number()).optional(),
    "auto-align": z.boolean().optional(),
  })
  .refine((values) => values.offset === undefined || !values["auto-align"]);

function readArguments(): z.infer<typeof ARGUMENTS_SCHEMA> {
  const { values } = parseArgs({
    // Strict parsing takes the value in "--offset -30" for an option. The schema validates instead.
    strict: false,
    options: {
      mode: { type: "string" },
      gpx: { type: "string" },
      workout: { type: "string" },
      offset: { type: "string" },
    },
  });
  const { data } = ARGUMENTS_SCHEMA.safeParse(values);
  if (!data) throw new CodedError("invalidArguments", USAGE);
  return data;
}

async function describeStoredWorkout(services: Services, uuid: string): Promise<object> {
  const { workout, route, samples } = await loadRecording(services, uuid);
  const { sampleCounts, ...summary } = summarizeWorkout(workout, route, samples);
  return {
    ...formatTimeRange(summary),
    durationSec: summary.durationSec,
    distanceM: summary.distanceM,
    energyKcal: summary.energyKcal,
    routePointCount: summary.routePointCount,
    sampleCounts: {
      heartRate: sampleCounts.heartRate ?? 0,
      energy: sampleCounts.energy ?? 0,
      distance: sampleCounts.distance ?? 0,
      power: sampleCounts.power ?? 0,
      // On foot, cadence is written as steps.
      cadence: sampleCounts.steps ?? sampleCounts.cadence ?? 0,
    },
  };
}

async function runRepair(): Promise<object> {
  const { mode, gpx, workout, offset = 0, ...flags } = readArguments();
  const platform = await createNodePlatform();
  const services = await createServices(platform);
  const task = services.createTask();
  await requestReadAccess(services);

  let targetWorkoutUuid: string | null = null;
  if (workout) {
    const parsed = await readActivityFile(await (await openFileSource(workout)).readBytes(), task);
    const recording = await createWatchRecording(parsed, { hasRoute: !flags["without-route"] });
    await platform.healthStore.addRecording(recording);
    targetWorkoutUuid = recording.workout.uuid;
  }
  const fileId = gpx ? (await importFile(services, await openFileSource(gpx))).file.id : null;

  const sources = await loadRepairSources(services, { fileId, targetWorkoutUuid });
  const metricSources = (await assessSources(sources, task)).modes[mode].defaultMetricSources;
  const alignment = flags["auto-align"] ? await findAlignment(sources, 0, task) : null;
  const offsetSec = alignment?.offsetSec ?? offset;
  const options = { ...createDefaultOptions(mode), metricSources, offsetSec };

  const { id } = await createRepairJob(services, { fileId, targetWorkoutUuid, options });
  const { plan, job: previewedJob } = await previewRepairJob(services, id);
  const job = plan.status === "ready" ? await writeRepairJob(services, id) : previewedJob;
  if (job.state !== "written") process.exitCode = 1;
  return {
    state: job.state,
    offsetSec,
    evidence: alignment?.evidence ?? null,
    warnings: job.warnings,
    notes: plan.status === "ready" ? plan.notes : [],
    error: plan.status === "blocked" ? plan.blocker : (job.error?.code ?? null),
    errorDetails: job.error?.details ?? null,
    workout:
      job.resultWorkoutUuid && (await describeStoredWorkout(services, job.resultWorkoutUuid)),
  };
}

void printReport(runRepair);
