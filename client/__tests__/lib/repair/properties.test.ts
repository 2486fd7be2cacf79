import * as fc from "fast-check";

import { REPAIR_MODES, type RepairMode } from "@/lib/repair/types";
import type { Track } from "@/lib/track/model";
import { compareWithDraft } from "@/lib/workout/compareWithDraft";
import type { WorkoutDraft } from "@/lib/workout/model";
import { task } from "@test/task";
import { displacePoints, removeRecords } from "@test/trackBuilders";
import {
  buildAmounts,
  buildPlan,
  buildReadyPlan,
  buildRecording,
  buildSeries,
  buildTimeRange,
  buildWorkoutTrack,
  convertToRecording,
  sumValues,
  type PlanOptions,
} from "@test/workoutBuilders";

fc.configureGlobal({ ...fc.readConfigureGlobal(), numRuns: 20 });

const generateRange = (min: number, max: number, minLength: number, maxLength: number) =>
  fc
    .tuple(fc.integer({ min, max }), fc.integer({ min: minLength, max: maxLength }))
    .map(([startIndex, length]) => ({ startIndex, endIndex: startIndex + length }));

/** A route with a bend, a spike and a dropout, and a second device's recording of it. */
const damagedRun = fc
  .record({
    bendIndex: fc.integer({ min: 0, max: 600 }),
    spike: generateRange(20, 80, 1, 4),
    dropout: generateRange(150, 300, 60, 200),
    deviceErrorM: fc.integer({ min: -15, max: 15 }),
  })
  .map(({ bendIndex, spike, dropout, deviceErrorM }) => {
    const intact = buildWorkoutTrack({
      eastM: (index) => 2 * Math.max(0, index - bendIndex),
      cadence: 85,
      heartRate: 150,
    });
    return {
      goodPoints: removeRecords(removeRecords(intact, dropout), spike),
      route: removeRecords(displacePoints(intact, spike, 700), dropout),
      track: displacePoints(intact, { startIndex: 0, endIndex: 601 }, deviceErrorM),
    };
  });

const anyOptions = fc
  .record({
    run: damagedRun,
    pause: generateRange(0, 500, 0, 100),
    isPlanned: fc.boolean(),
    swappedIndex: fc.integer({ min: 0, max: 599 }),
    offsetSec: fc.oneof(fc.constant(0), fc.integer({ min: -500, max: 500 })),
    shouldExtendToFile: fc.boolean(),
    maxRoutePointCount: fc.option(fc.integer({ min: 2, max: 700 })),
  })
  .map(({ run, pause, isPlanned, swappedIndex, maxRoutePointCount, ...options }): PlanOptions => {
    const timeMs = run.track.timeMs.map((value) => (isPlanned ? NaN : value + 0.4));
    timeMs.subarray(swappedIndex, swappedIndex + 2).reverse();
    const samples = {
      heartRate: buildSeries(140, { startSec: -10 }),
      energy: buildAmounts(0.7, 125),
      distance: buildAmounts(15),
    };
    const pauses = [buildTimeRange(pause.startIndex, pause.endIndex)];
    return {
      ...options,
      track: { ...run.track, timeMs },
      recording: buildRecording({ route: run.route, samples, pauses }),
      capabilities: { maxRoutePointCount },
    };
  });

function assertForDrafts(
  mode: RepairMode,
  checkDraft: (draft: WorkoutDraft) => void,
): Promise<void> {
  return fc.assert(
    fc.asyncProperty(anyOptions, async (options) => {
      const plan = await buildPlan(mode, options);
      if (plan.status === "ready") checkDraft(plan.draft);
    }),
  );
}

function listPoints({ timeMs, latitude, longitude }: Track): string[] {
  return Array.from(timeMs, (value, index) => `${value} ${latitude[index]} ${longitude[index]}`);
}

describe.each(REPAIR_MODES)("a %s draft", (mode) => {
  test("has positions at increasing integer times, within bounds and outside pauses", () =>
    assertForDrafts(mode, ({ route, startMs, endMs, pauses }) => {
      const invalidTimesMs = route?.timeMs.filter(
        (timeMs, index) =>
          !Number.isInteger(timeMs) ||
          timeMs < startMs ||
          timeMs >= endMs ||
          timeMs <= route.timeMs[index - 1] ||
          pauses.some((pause) => timeMs > pause.startMs && timeMs < pause.endMs) ||
          !Number.isFinite(route.latitude[index] + route.longitude[index]),
      );
      expect(invalidTimesMs ?? []).toHaveLength(0);
    }));

  test("has finite, ascending samples within bounds", () =>
    assertForDrafts(mode, (draft) => {
      for (const { startMs, endMs, values } of Object.values(draft.samples)) {
        const invalidValues = values.filter(
          (value, index) =>
            !Number.isFinite(value) ||
            startMs[index] < Math.max(draft.startMs, startMs[index - 1] ?? 0) ||
            endMs[index] < startMs[index] ||
            endMs[index] > draft.endMs,
        );
        expect(invalidValues).toHaveLength(0);
      }
    }));

  test("has samples that sum to its totals", () =>
    assertForDrafts(mode, ({ samples, distanceM, energyKcal }) => {
      expect(sumValues(samples.distance)).toBeCloseTo(distanceM ?? 0, 6);
      expect(sumValues(samples.energy)).toBeCloseTo(energyKcal ?? 0, 6);
    }));
});

test.each(["fillGaps", "removeSpikes"] as const)("%s never alters a good point", (mode) =>
  fc.assert(
    fc.asyncProperty(damagedRun, async ({ route, track, goodPoints }) => {
      const recording = buildRecording({ route, ...buildTimeRange(0, 601) });
      const { draft } = await buildReadyPlan(mode, { track, recording });
      const draftPoints = new Set(listPoints(draft.route!));
      expect(listPoints(goodPoints).filter((point) => !draftPoints.has(point))).toEqual([]);
    }),
  ),
);

test.each([
  ["fillGaps", "noGapsToFill"],
  ["removeSpikes", "noSpikesFound"],
] as const)("%s finds nothing to repair in its own result", (mode, blocker) =>
  fc.assert(
    fc.asyncProperty(damagedRun, async ({ route, track }) => {
      const { draft } = await buildReadyPlan(mode, { track, recording: buildRecording({ route }) });
      expect(await buildPlan(mode, { track, recording: convertToRecording(draft) })).toMatchObject({
        blocker,
      });
    }),
  ),
);

test.each(["merge", "replaceRoute"] as const)("%s changes nothing when applied twice", (mode) =>
  fc.assert(
    fc.asyncProperty(anyOptions, async (options) => {
      const first = await buildPlan(mode, options);
      if (first.status === "blocked") return;
      const recording = convertToRecording(first.draft);
      const { draft } = await buildReadyPlan(mode, { ...options, recording });
      expect(await compareWithDraft(draft, recording, task)).toEqual([]);
    }),
  ),
);
