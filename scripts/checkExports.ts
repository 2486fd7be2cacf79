/**
 * Exports each recording as GPX and validates the result with xmllint.
 * Usage: checkExports.ts SCHEMA_DIRECTORY RECORDING...
 */
import { execFileSync } from "node:child_process";
import { appendFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { readActivityFile } from "@/lib/formats/readActivityFile";
import { ImportError } from "@/lib/formats/types";
import { writeGpx } from "@/lib/formats/writeGpx";
import { blockingTask } from "@dev/blockingTask";

const SCHEMA_FILE_NAMES = {
  "http://www.topografix.com/GPX/1/1": "gpx-1.1.xsd",
  "http://www.garmin.com/xmlschemas/TrackPointExtension/v1": "TrackPointExtensionv1.xsd",
  "http://www.garmin.com/xmlschemas/PowerExtension/v1": "PowerExtensionv1.xsd",
};

/** xmllint takes one schema, and checks extensions only against those that it imports. */
function buildCombinedSchema(schemaDirectory: string): string {
  const imports = Object.entries(SCHEMA_FILE_NAMES).map(([namespace, fileName]) => {
    const location = pathToFileURL(path.resolve(schemaDirectory, fileName));
    return `<import namespace="${namespace}" schemaLocation="${location}"/>`;
  });
  return `<schema xmlns="http://www.w3.org/2001/XMLSchema">${imports.join("")}</schema>`;
}

/** Returns false for a recording that the app refuses to import. */
async function exportRecording(recordingPath: string, outputPath: string): Promise<boolean> {
  try {
    const { name, activityType, track } = await readActivityFile(
      readFileSync(recordingPath),
      blockingTask,
    );
    const document = { name: name ?? "", activityType: activityType ?? "other", track };
    await writeGpx(document, (bytes) => appendFileSync(outputPath, bytes), blockingTask);
    return true;
  } catch (error) {
    if (error instanceof ImportError) return false;
    throw error;
  }
}

async function checkExports(schemaDirectory: string, recordingPaths: string[]): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "routemend-exports-"));
  const schemaPath = path.join(outputDirectory, "combined.xsd");
  writeFileSync(schemaPath, buildCombinedSchema(schemaDirectory));

  const exportPaths: string[] = [];
  for (const recordingPath of recordingPaths) {
    const outputPath = path.join(outputDirectory, `${path.basename(recordingPath)}.gpx`);
    if (await exportRecording(recordingPath, outputPath)) exportPaths.push(outputPath);
  }
  // Throws with xmllint's report, and leaves the files for inspection, if one is invalid.
  execFileSync("xmllint", ["--noout", "--nonet", "--schema", schemaPath, ...exportPaths], {
    stdio: "pipe",
  });
  rmSync(outputDirectory, { recursive: true });
  console.log(`${exportPaths.length} exports are valid`);
}

const [schemaDirectory, ...recordingPaths] = process.argv.slice(2);
void checkExports(schemaDirectory, recordingPaths);
