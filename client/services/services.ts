import pLimit, { type Limit } from "p-limit";
import { createTaskContext, type TaskContext, type TaskOptions } from "@/lib/task";
import type { UnitSystem } from "@/lib/units";
import type { AnalyticsSink } from "./analytics/analyticsSink";
import { createLocalAnalyticsSink } from "./analytics/localAnalyticsSink";
import { trackEvent } from "./analytics/trackEvent";
import { openDatabase, type Database } from "./database/database";
import type { PlatformServices } from "./platform";
import type { RepairJob } from "./repair/model";
import { recoverInterruptedJobs } from "./repair/rollback";
import { openSettingsStore, type SettingsStore } from "./settings/settingsStore";

/** A route read loads every point, so a list of rows must not start them all at once. */
const MAX_CONCURRENT_ROUTE_READS = 2;

/** The first argument of every operation. */
export interface Services extends Pick<
  PlatformServices,
  "fileAccess" | "healthStore" | "createUuid" | "computeSha256"
> {
  database: Database;
  settings: SettingsStore;
  analytics: AnalyticsSink;
  routeReadQueue: Limit;
  /** Runs file edits in call order, so that a summary always matches the stored edits. */
  fileEditQueue: Limit;
  /** Runs one write, rollback or undo at a time. */
  healthWriteQueue: Limit;
  /** The queued and running writes, by job id. */
  activeWrites: Map<string, Promise<RepairJob>>;
  createTask(options?: TaskOptions): TaskContext;
}

export interface ServiceOptions {
  /** The units of a fresh install. */
  defaultUnits?: UnitSystem;
  /** Replaces the local queue. */
  analyticsSink?: AnalyticsSink;
}

/** Rejects with a StorageError, such as `newerDatabase`, if the stored data cannot be opened. */
export async function createServices(
  platform: PlatformServices,
  { defaultUnits = "metric", analyticsSink }: ServiceOptions = {},
): Promise<Services> {
  const { keyValueStore, fileAccess, healthStore, createUuid, computeSha256 } = platform;
  const database = await openDatabase(platform.database);
  const settings = await openSettingsStore(keyValueStore, {
    units: defaultUnits,
    installId: createUuid(),
  });
  const services: Services = {
    fileAccess,
    healthStore,
    createUuid,
    computeSha256,
    database,
    settings,
    analytics:
      analyticsSink ??
      createLocalAnalyticsSink(keyValueStore, () => settings.getSnapshot().installId),
    routeReadQueue: pLimit(MAX_CONCURRENT_ROUTE_READS),
    fileEditQueue: pLimit(1),
    healthWriteQueue: pLimit(1),
    activeWrites: new Map(),
    createTask: (options) => createTaskContext(platform.yieldToEventLoop, options),
  };
  // The app can stop between turning analytics off and clearing the queue.
  if (!settings.getSnapshot().analyticsEnabled) await services.analytics.clear();
  await recoverInterruptedJobs(services);
  trackEvent(services, "appOpened");
  return services;
}
