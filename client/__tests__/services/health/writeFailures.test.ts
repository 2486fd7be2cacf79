import { CancellationError } from "@/lib/errors";
import type { WorkoutDraft } from "@/lib/workout/model";
import { HealthError } from "@/services/health/healthStore";
import { ADAPTER_HARNESSES } from "@test/health/harnesses";
import type { Fault } from "@test/health/nativeCalls";
import {
  createDraft,
  createRange,
  createRun,
  createSample,
  createSeries,
  readRecording,
  writeDraft,
} from "@test/health/recordings";
import { task } from "@test/task";
import { buildTrack } from "@test/trackBuilders";

const DRAFT = createDraft(createRun(), { elevationGainM: 8 });

function buildHeartRateDraft(...samples: number[][]) {
  return { samples: { heartRate: createSeries(samples) } };
}

const INVALID_DRAFTS: [string, Partial<WorkoutDraft>][] = [
  ["no duration", createRange(0, 0)],
  ["overlapping pauses", { pauses: [createRange(10, 30), createRange(20, 40)] }],
  ["a lap past the end", { laps: [createRange(0, 601)] }],
  ["an empty route", { route: buildTrack({ recordCount: 0 }) }],
  ["a point without a position", { route: buildTrack({ latitude: [47, NaN] }) }],
  ["two points at one time", { route: buildTrack({ elapsedSec: [1, 1] }) }],
  ["a point at the end", { route: buildTrack({ elapsedSec: [0, 600] }) }],
  ["an empty series", buildHeartRateDraft()],
  ["a NaN sample", buildHeartRateDraft(createSample(1, 1, NaN))],
  ["a reversed sample", buildHeartRateDraft(createSample(2, 1, 100))],
  ["a sample before the start", buildHeartRateDraft(createSample(-1, -1, 100))],
  [
    "a type that the store lacks",
    {
      activityType: "ride",
      sport: "ride",
      samples: { strideLength: createSeries([createSample(1, 1, 1)]) },
    },
  ],
];

describe.each(ADAPTER_HARNESSES)("%s", (_name, createHarness) => {
  async function createAuthorizedHarness() {
    const harness = createHarness();
    await harness.store.requestWrite(DRAFT);
    harness.calls.setFault(null);
    return harness;
  }

  async function measureWrite() {
    const { store, calls, countOwnObjects } = await createAuthorizedHarness();
    await store.saveWorkout(DRAFT, task);
    return { callCount: calls.names.length, objectCount: countOwnObjects() };
  }

  /** Returns, for each native call of a write, a store whose write failed at that call. */
  async function failEachCall(fault: Omit<Fault, "callIndex">) {
    const { callCount } = await measureWrite();
    expect(callCount).toBeGreaterThan(10);
    const failWrite = async (_: unknown, callIndex: number) => {
      const harness = await createAuthorizedHarness();
      harness.calls.setFault({ ...fault, callIndex });
      await expect(harness.store.saveWorkout(DRAFT, task)).rejects.toThrow(HealthError);
      harness.calls.setFault(null);
      return harness;
    };
    return Promise.all(Array.from({ length: callCount }, failWrite));
  }

  describe.each(["before", "after"] as const)("a failure %s each native call", (timing) => {
    it("leaves no object", async () => {
      for (const harness of await failEachCall({ timing }))
        expect(harness.countOwnObjects()).toBe(0);
    });

    it("leaves no object after deleteRepair if the rollback failed too", async () => {
      for (const harness of await failEachCall({ timing, isPermanent: true })) {
        await harness.store.deleteRepair(DRAFT.repairJobId);
        expect(harness.countOwnObjects()).toBe(0);
      }
    });

    it.each([false, true])(
      "leaves one whole copy after Retry (isPermanent: %s)",
      async (isPermanent) => {
        const { objectCount } = await measureWrite();
        for (const { store, countOwnObjects } of await failEachCall({ timing, isPermanent })) {
          const recording = await readRecording(store, await store.saveWorkout(DRAFT, task));
          expect(recording).toMatchObject({ route: DRAFT.route, samples: DRAFT.samples });
          expect(countOwnObjects()).toBe(objectCount);
        }
      },
    );
  });

  it("leaves no object after a cancellation during each native call", async () => {
    const { callCount } = await measureWrite();
    for (let callIndex = 0; callIndex < callCount; callIndex++) {
      const { store, calls, countOwnObjects } = await createAuthorizedHarness();
      const yieldIfDue = async () => {
        if (calls.names.length > callIndex) throw new CancellationError();
      };
      await expect(store.saveWorkout(DRAFT, { ...task, yieldIfDue })).rejects.toThrow(
        CancellationError,
      );
      expect(countOwnObjects()).toBe(0);
    }
  });

  it("completes a deletion that stopped at each native call", async () => {
    for (let callIndex = 0, isInterrupted = true; isInterrupted; callIndex++) {
      const { store, calls, countOwnObjects } = await createAuthorizedHarness();
      await store.saveWorkout(DRAFT, task);
      calls.setFault({ callIndex, timing: "before" });
      isInterrupted = await store.deleteRepair(DRAFT.repairJobId).then(
        () => false,
        () => true,
      );
      calls.setFault(null);
      await store.deleteRepair(DRAFT.repairJobId);
      expect(countOwnObjects()).toBe(0);
    }
  });

  it("deletes nothing if a permission that the deletion needs was revoked", async () => {
    const harness = createHarness();
    await writeDraft(harness.store, DRAFT);
    const objectCount = harness.countOwnObjects();
    harness.refuseRouteAndHeartRate();
    await expect(harness.store.deleteRepair(DRAFT.repairJobId)).rejects.toMatchObject({
      code: "writeDenied",
      details: { missingPermissions: expect.arrayContaining(["heartRate"]) },
    });
    expect(harness.countOwnObjects()).toBe(objectCount);
  });

  it.each(INVALID_DRAFTS)(
    "rejects a draft with %s before any native call",
    async (_, overrides) => {
      const { store, calls } = await createAuthorizedHarness();
      await expect(store.saveWorkout({ ...DRAFT, ...overrides }, task)).rejects.toMatchObject({
        code: "invalidDraft",
      });
      expect(calls.names).toEqual([]);
    },
  );
});
