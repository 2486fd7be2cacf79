import { HealthError } from "./healthStore";

/** Returns a `catch` handler that turns `readDenied` into `fallback` and rethrows other errors. */
export function replaceDeniedRead<Fallback>(fallback: Fallback): (error: unknown) => Fallback {
  return (error) => {
    if (error instanceof HealthError && error.code === "readDenied") return fallback;
    throw error;
  };
}
