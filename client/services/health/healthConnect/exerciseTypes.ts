import type { Sport } from "@/lib/workout/model";

interface Exercise {
  /** An ExerciseSessionRecord.EXERCISE_TYPE_* value. */
  exerciseType: number;
  sport: Sport;
  isIndoor: boolean;
}

const OTHER_EXERCISE: Exercise = { exerciseType: 0, sport: "other", isIndoor: false };

const EXERCISES: Exercise[] = [
  { exerciseType: 56, sport: "run", isIndoor: false },
  { exerciseType: 57, sport: "run", isIndoor: true },
  { exerciseType: 8, sport: "ride", isIndoor: false },
  { exerciseType: 9, sport: "ride", isIndoor: true },
  { exerciseType: 79, sport: "walk", isIndoor: false },
  { exerciseType: 37, sport: "hike", isIndoor: false },
  { exerciseType: 73, sport: "swim", isIndoor: false },
  { exerciseType: 74, sport: "swim", isIndoor: true },
  { exerciseType: 53, sport: "row", isIndoor: false },
  { exerciseType: 54, sport: "row", isIndoor: true },
  { exerciseType: 61, sport: "ski", isIndoor: false },
  { exerciseType: 60, sport: "skate", isIndoor: false },
  { exerciseType: 39, sport: "skate", isIndoor: false }, // on ice
  { exerciseType: 46, sport: "paddle", isIndoor: false },
];

export function getExercise(exerciseType: number): Exercise {
  return EXERCISES.find((exercise) => exercise.exerciseType === exerciseType) ?? OTHER_EXERCISE;
}

/** For a workout from a file. */
export function getDefaultExerciseType(sport: Sport, isIndoor: boolean): number {
  const candidates = EXERCISES.filter((exercise) => exercise.sport === sport);
  const exactMatch = candidates.find((exercise) => exercise.isIndoor === isIndoor);
  return (exactMatch ?? candidates[0] ?? OTHER_EXERCISE).exerciseType;
}
