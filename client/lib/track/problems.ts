import type { TaskContext } from "../task";
import type { Steps } from "./steps";
import type { Problem, TrackAnalysis, WorkoutTimes } from "./types";

export async function findProblems(
  steps: Steps,
  findings: Omit<TrackAnalysis, "problems">,
  workout: WorkoutTimes | undefined,
  task: TaskContext,
): Promise<Problem[]> {
  const { timeMs } = steps.track;
  const startMs = workout?.startMs ?? findings.statistics.timeRange?.startMs ?? NaN;
  const base = (index: number) => ({
    elapsedSec: (timeMs[index] - startMs) / 1000 || null,
    count: 1,
    segmentIndex: null,
  });
  await task.yieldIfDue();
  return [
    ...findings.spikes.map((spike): Problem => ({
      ...base(spike.startIndex),
      kind: "spike",
      startIndex: spike.startIndex,
      endIndex: spike.endIndex,
      seconds: null,
      meters: spike.addedDistanceM,
    })),
    ...findings.gaps
      .filter((gap) => gap.kind === "timeGap" && gap.cause === "signalLoss")
      .map((gap): Problem => ({
        ...base(gap.fromIndex),
        kind: "signalLoss",
        startIndex: gap.fromIndex,
        endIndex: gap.toIndex + 1,
        seconds: gap.seconds,
        meters: gap.meters,
      })),
  ].sort((first, second) => (second.meters ?? 0) - (first.meters ?? 0));
}
