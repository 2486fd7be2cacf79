import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { runExpo } from "./runExpo";

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = "dist";
/** Source map paths start at the project root. */
const ENTRY_SOURCE = "/client/index.ts";
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e|client\/__tests__)\//;

function exportBundles(): void {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeFlags = process.arch === "arm64" ? ["--no-bytecode"] : [];
  const platformFlags = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  runExpo([
    "export",
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
    ...platformFlags,
    ...bytecodeFlags,
  ]);
}

function readSourcePaths(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), "utf8")).sources,
    );
}

exportBundles();
for (const platform of PLATFORMS) {
  const sourcePaths = readSourcePaths(platform);
  assert(sourcePaths.includes(ENTRY_SOURCE), `The ${platform} source map lacks ${ENTRY_SOURCE}.`);
  const forbiddenPaths = sourcePaths.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert(
    forbiddenPaths.length === 0,
    `The ${platform} bundle contains ${forbiddenPaths.join(", ")}.`,
  );
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/ or test/`);
}
