import range from "lodash/range";
import { analyzeTrack } from "@/lib/track/analyzeTrack";
import { loadTrack } from "@/services/files/readFiles";
import { importFile } from "@/services/importFile";
import { createServices } from "@/services/services";
import { formatTimeRange, openFileSource, printReport } from "./commandIo";
import { createNodePlatform } from "./nodePlatform";

async function inspectFile(path: string): Promise<object> {
  const services = await createServices(await createNodePlatform());
  const { file } = await importFile(services, await openFileSource(path));
  const track = await loadTrack(services, file.id);
  const analysis = await analyzeTrack(track, file.activityType, services.createTask());
  const { statistics } = analysis;
  return {
    name: file.name,
    format: file.format,
    activityType: file.activityType,
    pointCount: statistics.pointCount,
    droppedPointCount:
      file.warnings.find((warning) => warning.code === "droppedPoints")?.count ?? 0,
    segmentCount: analysis.segments.length,
    distanceM: statistics.distanceM,
    ...formatTimeRange(statistics.timeRange),
    movingTimeSec: statistics.movingTimeSec,
    heartRatePointCount: statistics.heartRateCount,
    cadencePointCount: statistics.cadenceCount,
    powerPointCount: statistics.powerCount,
    averageCadence: statistics.averageCadence,
    averagePowerW: statistics.averagePowerW,
    elevationGainM: statistics.elevationGainM,
    gaps: analysis.gaps.map(({ kind, cause, fromIndex, seconds, meters }) => ({
      kind,
      cause,
      afterPointIdx: fromIndex,
      seconds,
      meters,
    })),
    spikeIndexes: analysis.spikes.flatMap((spike) => range(spike.startIndex, spike.endIndex)),
    warnings: file.warnings,
    problems: analysis.problems,
  };
}

async function inspectFiles(paths: string[]): Promise<void> {
  if (paths.length === 0) {
    console.error("Usage: npm run -s inspect-file -- FILE...");
    process.exitCode = 2;
  }
  for (const path of paths) await printReport(() => inspectFile(path));
}

void inspectFiles(process.argv.slice(2));
