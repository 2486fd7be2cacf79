import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns undefined if PATH has none, which makes Playwright use the browser it installed. */
export function findChromium(): string | undefined {
  const searchPath: string = process.env.PATH ?? "";
  return searchPath
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
}
