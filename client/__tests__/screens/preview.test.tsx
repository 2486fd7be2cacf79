import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { createDefaultOptions } from "@/lib/repair/options";
import type { RepairMode } from "@/lib/repair/types";
import { getRecordCount } from "@/lib/track/model";
import { createRepairJob } from "@/services/repair/jobs";
import { writeRepairJob } from "@/services/repair/writeRepairJob";
import type { FakeHealthStoreOptions } from "@dev/fakeHealthStore";
import { type TestServices } from "@test/createTestServices";
import { createOnboardedInstall } from "@test/launchApp";
import {
  buildDropoutTrack,
  buildSpikedTrack,
  createDeferred,
  readSharedTrack,
} from "@test/screenFixtures";
import { createPreviewedJob, importTrack, listWrittenWorkouts } from "@test/serviceFixtures";
import { buildTrack, START_MS } from "@test/trackBuilders";
import {
  expectLabel,
  expectNoText,
  expectText,
  launchDraftPreview,
  pressButtons,
  returnToForeground,
  selectOption,
} from "@test/userActions";
import { buildAmounts, buildRecording, buildWorkoutTrack } from "@test/workoutBuilders";

async function openPreview({
  mode = "merge" as RepairMode,
  track = buildWorkoutTrack(),
  recording = buildRecording(),
  storeOptions = {} as FakeHealthStoreOptions,
} = {}): Promise<TestServices> {
  const services = await createOnboardedInstall(storeOptions);
  await services.healthStore.addRecording(recording);
  const { id: fileId } = await importTrack(services, track);
  const options = createDefaultOptions(mode);
  await createRepairJob(services, { fileId, targetWorkoutUuid: "original", options });
  await launchDraftPreview(services);
  return services;
}

describe("Preview", () => {
  test("warns about an overlap under 50%", async () => {
    await openPreview({ track: buildTrack({ recordCount: 241 }) });
    await expectText(/The file covers only 40% of the workout/);
  });

  test("lists what the store cannot take", async () => {
    await openPreview({
      track: buildWorkoutTrack({ power: 200 }),
      storeOptions: { capabilities: { sampleTypes: ["distance", "energy", "heartRate"] } },
    });
    await expectText("Apple Health on this phone can’t take: power.");
  });

  test("says how many spikes are removed", async () => {
    await openPreview({ track: buildSpikedTrack() });
    await expectText("2 GPS spikes removed");
  });

  test("switches a distance that disagrees with the new route in one tap", async () => {
    const recording = buildRecording({ samples: { distance: buildAmounts(10) } });
    await openPreview({ mode: "replaceRoute", recording });
    await pressButtons("Use 1.80 km");
    await expectLabel("Distance: from 1.20 km to 1.80 km");
    await expectNoText("Distance and route disagree");
  });

  test("corrects a wrong time zone in one tap", async () => {
    await openPreview({ track: buildWorkoutTrack({ startMs: START_MS + 7_200_000 }) });
    await pressButtons("Correct the time zone");
    await expectText("100% overlap");
  });

  test("switches between the repaired route and the original", async () => {
    await openPreview({
      mode: "fillGaps",
      recording: buildRecording({ route: buildDropoutTrack() }),
    });
    await expectLabel("New route of 1.80 km");
    await selectOption("Before");
    await expectLabel(/^Original route/);
  });

  test("Cancel during the write leaves nothing in the store", async () => {
    const save = createDeferred();
    const services = await openPreview({
      storeOptions: {
        async onChange(change) {
          if (change.type === "added" && change.recording.workout.repairJobId) await save.promise;
        },
      },
    });
    await pressButtons("Write to Health");
    await waitFor(() => expect(listWrittenWorkouts(services)).toHaveLength(1));
    await pressButtons("Cancel");
    await act(async () => save.resolve());
    await expectText("Cancelled. Nothing was written.");
    expect(listWrittenWorkouts(services)).toEqual([]);
  });

  test("a double tap on Write writes once and shows no error", async () => {
    const services = await openPreview();
    const saveWorkout = jest.spyOn(services.healthStore, "saveWorkout");
    const button = await screen.findByRole("button", { name: "Write to Health", disabled: false });
    fireEvent.press(button);
    fireEvent.press(button);
    await expectText("Saved to Health");
    expect(saveWorkout).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("blocks a second repair of the same workout", async () => {
    const services = await createOnboardedInstall();
    const job = await writeRepairJob(services, (await createPreviewedJob(services)).id);
    await createRepairJob(services, job);
    await launchDraftPreview(services);
    await expectText("Already in Apple Health");
    expect(screen.getByRole("button", { name: "Write to Health" })).toBeDisabled();
  });
});

describe("a failed write", () => {
  test("Retry writes exactly one workout", async () => {
    const services = await openPreview();
    services.healthStore.setBehavior("throwOnWrite");
    await pressButtons("Write to Health");
    await expectText("Apple Health is unchanged");
    services.healthStore.setBehavior("normal");
    await pressButtons("Retry");
    await expectText("Saved to Health");
    expect(listWrittenWorkouts(services)).toHaveLength(1);
  });

  test("partial permission names the missing types and links to the settings", async () => {
    const openSystemScreen = jest.fn(async () => {});
    const services = await openPreview({ storeOptions: { openSystemScreen } });
    services.healthStore.setBehavior("denyPartial");
    await pressButtons("Write to Health");
    await expectText(/Turn on: route, heart rate\.$/);
    await pressButtons("Open settings");
    expect(openSystemScreen).toHaveBeenCalledWith("accessSettings");
  });

  test("an original that was deleted since Preview is reported without Retry", async () => {
    const services = await openPreview();
    await services.healthStore.removeWorkout("original");
    await pressButtons("Write to Health");
    await expectText("The original workout is no longer in Apple Health.");
    await expectNoText("Retry");
  });
});

describe("a written repair", () => {
  async function openResult(storeOptions?: FakeHealthStoreOptions): Promise<TestServices> {
    const services = await openPreview({ storeOptions });
    await pressButtons(/^Write to Health/);
    await expectText("Remove the original");
    return services;
  }

  async function openUndoOfOnlyCopy(): Promise<TestServices> {
    const services = await openResult();
    await services.healthStore.removeWorkout("original");
    await returnToForeground();
    await expectText("The workout that this one replaces is no longer in Apple Health.");
    await pressButtons("Undo this repair");
    await expectText("This is your only copy");
    return services;
  }

  test("is announced to screen readers", async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await openResult();
    expect(announce).toHaveBeenCalledWith("Saved to Health");
  });

  test("offers to open the Health app", async () => {
    const openSystemScreen = jest.fn(async () => {});
    await openResult({ openSystemScreen });
    await pressButtons("Open Health");
    expect(openSystemScreen).toHaveBeenCalledWith("healthApp");
  });

  test("names Health Connect on a phone that has it", async () => {
    await openResult({ name: "healthConnect" });
    await expectText("Saved to Health Connect");
    await expectNoText(/Apple Health/);
  });

  test("Undo deletes the replacement and returns the job to a draft", async () => {
    const services = await openResult();
    await pressButtons("Undo this repair", "Undo repair");
    await expectText("Continue repair");
    expect(services.healthStore.getStoredWorkouts()).toMatchObject([{ uuid: "original" }]);
  });

  test("Undo of the only copy offers an export first", async () => {
    const services = await openUndoOfOnlyCopy();
    await pressButtons("Export it first", "Export");
    expect(getRecordCount(await readSharedTrack(services))).toBe(601);
    expect(listWrittenWorkouts(services)).toHaveLength(1);
  });

  test("the only copy is deleted after an explicit confirmation", async () => {
    const services = await openUndoOfOnlyCopy();
    await pressButtons("Delete the only copy");
    await expectText("Repair undone");
    expect(services.healthStore.getStoredWorkouts()).toEqual([]);
  });

  test("Undo keeps a replacement that became the only copy while Result was open", async () => {
    const services = await openResult();
    await services.healthStore.removeWorkout("original");
    await pressButtons("Undo this repair", "Undo repair");
    await expectText("This is your only copy");
    expect(listWrittenWorkouts(services)).toHaveLength(1);
  });
});
