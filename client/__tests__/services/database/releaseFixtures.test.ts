import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import range from "lodash/range";
import { MIGRATIONS } from "@/services/database/migrations";
import { listFiles, loadTrack } from "@/services/files/readFiles";
import { listRepairJobs } from "@/services/repair/jobs";
import { previewRepairJob } from "@/services/repair/previewRepairJob";
import { selectListItems } from "@/services/database/workoutRefTable";
import { createSqlJsDatabase } from "@dev/sqlJsDatabase";
import {
  createTestPlatform,
  createTestServices,
  type TestServices,
} from "@test/createTestServices";
import { FIXTURE_EDITS, FIXTURE_TRACK } from "@test/fixtures/databases/content";
import { addWorkout, countRows } from "@test/serviceFixtures";

describe.each(range(1, MIGRATIONS.length + 1))("the database of schema version %i", (version) => {
  let services: TestServices;
  beforeEach(async () => {
    const bytes = readFileSync(`test/fixtures/databases/version${version}.sqlite`);
    const database = await createSqlJsDatabase(new Uint8Array(bytes));
    services = await createTestServices(await createTestPlatform({ database }));
  });

  async function selectRows(source: string) {
    return services.database.getAllAsync<Record<string, Uint8Array>>(source, []);
  }

  test("passes SQLite's integrity checks", async () => {
    expect(await selectRows("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
    expect(await selectRows("PRAGMA foreign_key_check")).toEqual([]);
  });

  test("has the schema of a new database", async () => {
    const source = "SELECT sql FROM sqlite_schema ORDER BY name";
    const { database } = await createTestServices();
    expect(await selectRows(source)).toEqual(await database.getAllAsync(source, []));
  });

  test("keeps the file with its edits and summary", async () => {
    expect(await listFiles(services)).toMatchObject([
      { name: "Loop", edits: FIXTURE_EDITS, summary: { pointCount: 79, hasPower: true } },
    ]);
  });

  test("keeps the track", async () => {
    const [{ id }] = await listFiles(services);
    expect(await loadTrack(services, id)).toEqual(FIXTURE_TRACK);
  });

  test("keeps the imported bytes", async () => {
    const [{ sha256 }] = await listFiles(services);
    const [{ bytes }] = await selectRows("SELECT bytes FROM sourceChunks");
    expect(createHash("sha256").update(bytes).digest("hex")).toBe(sha256);
  });

  test("keeps the jobs", async () => {
    expect(await listRepairJobs(services)).toMatchObject([
      { state: "written", title: "Loop", resultSummary: { routePointCount: 79 } },
      { state: "failed", error: { details: { missingPermissions: ["route", "heartRate"] } } },
      { state: "previewed", subject: { sport: "run" } },
      { state: "draft", options: { mode: "merge" } },
    ]);
  });

  test("can preview a stored draft", async () => {
    await addWorkout(services);
    const draft = (await listRepairJobs(services)).at(-1)!;
    expect((await previewRepairJob(services, draft.id)).plan.status).toBe("ready");
  });

  test("keeps the workout cache", async () => {
    expect(await selectListItems(services.database, [await addWorkout(services)])).toMatchObject([
      { hasReplacement: true, routeSummary: { status: "available" } },
    ]);
  });

  test("keeps the pending rollback", async () => {
    expect(await countRows(services, "pendingRollbacks")).toBe(1);
  });
});
