import { doesModeNeedFile, doesModeNeedWorkout } from "@/lib/repair/options";

import type { RepairJobSetup } from "./model";

/** Returns the first source that the mode needs and that is not chosen yet. */
export function findMissingSource({
  fileId,
  targetWorkoutUuid,
  options,
}: RepairJobSetup): "file" | "workout" | null {
  if (doesModeNeedFile(options.mode) && fileId === null) return "file";
  if (doesModeNeedWorkout(options.mode) && targetWorkoutUuid === null) return "workout";
  return null;
}
