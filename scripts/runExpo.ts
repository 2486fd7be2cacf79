import { execFileSync } from "node:child_process";

/** Runs the Expo CLI offline and returns its standard output. Throws if it exits with an error. */
export function runExpo(commandArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...commandArguments], {
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}
