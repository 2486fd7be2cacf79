import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createGpxSource } from "@test/serviceFixtures";
import { buildTrack } from "@test/trackBuilders";

const directory = mkdtempSync(join(tmpdir(), "routemend-commands-"));
const gpxPath = join(directory, "run.gpx");

beforeAll(async () => {
  const source = await createGpxSource(buildTrack({ heartRate: 150, cadence: 85 }));
  writeFileSync(gpxPath, await source.readBytes());
});
afterAll(() => rmSync(directory, { recursive: true }));

function runCommand(commandName: string, commandArguments: string[]) {
  const nodeArguments = ["--import", "tsx", `dev/commands/${commandName}.ts`, ...commandArguments];
  const { status, stdout } = spawnSync(process.execPath, nodeArguments, { encoding: "utf8" });
  return {
    status,
    reports: stdout
      .trimEnd()
      .split("\n")
      .map((line) => JSON.parse(line)),
  };
}

test("inspect-file prints one line per file and exits 1 if one is refused", () => {
  expect(runCommand("inspectFile", [join(directory, "missing.gpx"), gpxPath])).toMatchObject({
    status: 1,
    reports: [
      { error: "unreadableFile" },
      { name: "Loop", pointCount: 100, startAt: "2024-06-01T10:00:00.000Z", gaps: [] },
    ],
  });
});

test("run-repair prints the workout read back from the store", () => {
  const sources = ["--gpx", gpxPath, "--workout", gpxPath, "--without-route"];
  const workout = { routePointCount: 90, sampleCounts: { heartRate: 100, power: 0 } };
  expect(runCommand("runRepair", ["--mode", "merge", ...sources, "--offset", "-10"])).toMatchObject(
    {
      status: 0,
      reports: [{ state: "written", offsetSec: -10, error: null, workout }],
    },
  );
});
