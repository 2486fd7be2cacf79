import type { HealthAccess } from "../health/healthStore";

export function canReadWorkouts(access: HealthAccess | undefined): boolean {
  return (
    access?.availability === "available" &&
    (access.read === "granted" || access.read === "requested")
  );
}
