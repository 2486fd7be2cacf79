import { compareWithDraft } from "@/lib/workout/compareWithDraft";
import type { WorkoutDraft } from "@/lib/workout/model";
import { task } from "@test/task";
import { buildTrack, displacePoints } from "@test/trackBuilders";
import {
  buildAmounts,
  buildSeries,
  buildTimeRange,
  buildWorkout,
  convertToRecording,
} from "@test/workoutBuilders";

const route = buildTrack();
const samples = {
  heartRate: buildSeries(140.4),
  power: buildSeries(200.4),
  distance: buildAmounts(15.1),
};
const draft: WorkoutDraft = {
  ...buildWorkout({ distanceM: 1812, pauses: [buildTimeRange(200, 260)] }),
  repairJobId: "job",
  route,
  samples,
};

function compareChanged(changes: Partial<WorkoutDraft>): Promise<string[]> {
  return compareWithDraft(draft, convertToRecording({ ...draft, ...changes }), task);
}

test.each<[string, Partial<WorkoutDraft>]>([
  ["an exact copy", {}],
  ["whole-number heart rate", { samples: { ...samples, heartRate: buildSeries(140) } }],
  ["single precision", { samples: { ...samples, distance: buildAmounts(Math.fround(15.1)) } }],
  ["a time that is off by 1 ms", { endMs: draft.endMs - 1 }],
])("accepts %s", async (_, changes) => {
  expect(await compareChanged(changes)).toEqual([]);
});

test.each<[string, Partial<WorkoutDraft>]>([
  ["sport", { sport: "other" }],
  ["bounds", { endMs: draft.endMs + 1000 }],
  ["pauses count", { pauses: [] }],
  ["pauses", { pauses: [buildTimeRange(200, 261)] }],
  ["distanceM", { distanceM: 1790 }],
  ["energyKcal", { energyKcal: 5 }],
  ["route point count", { route: null }],
  [
    "changed route point count",
    { route: displacePoints(route, { startIndex: 5, endIndex: 6 }, 1) },
  ],
  [
    "heartRate sample count",
    { samples: { ...samples, heartRate: buildSeries(140.4, { count: 240 }) } },
  ],
  ["heartRate sample sum", { samples: { ...samples, heartRate: buildSeries(139) } }],
  ["power sample sum", { samples: { ...samples, power: buildSeries(200) } }],
])("reports a difference in %s", async (name, changes) => {
  expect(await compareChanged(changes)).toEqual([expect.stringMatching(`^${name}: expected`)]);
});

test("accepts a total that the store prorated by under 1%", async () => {
  expect(await compareChanged({ distanceM: 1800 })).toEqual([]);
});
