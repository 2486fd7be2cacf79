import type { TimeRange } from "@/lib/ranges";
import type { WorkoutRecording } from "@/lib/workout/model";
import { createHealthConnectStore } from "@/services/health/healthConnect/createHealthConnectStore";
import { deferReads } from "@/services/health/healthConnect/deferReads";
import { createMemoryKeyValueStore } from "@dev/memoryKeyValueStore";

import { createValueFields, isSeriesType, type Fields } from "./healthConnectRecords";
import { OWN_PACKAGE, simulateHealthConnect } from "./healthConnectSimulator";
import { createNativeCalls } from "./nativeCalls";
import { listPoints, listSamples } from "./recordings";

export const WATCH_PACKAGE = "com.sec.android.app.shealth";

const EXERCISE_TYPES: Fields = { run: 56, ride: 8, walk: 79, hike: 37 };
const INDOOR_EXERCISE_TYPES: Fields = { run: 57, ride: 9 };
const RECORD_TYPES: Fields = {
  heartRate: "HeartRate",
  energy: "ActiveCaloriesBurned",
  distance: "Distance",
  steps: "Steps",
  power: "Power",
};

function formatTime(timeMs: number) {
  return new Date(timeMs).toISOString();
}

export function createInterval({ startMs, endMs }: TimeRange) {
  return { startTime: formatTime(startMs), endTime: formatTime(endMs) };
}

export function createHealthConnectHarness() {
  const calls = createNativeCalls();
  const { healthConnect, state, appState, storeRecords } = simulateHealthConnect(calls);

  /** `samples` are (startMs, endMs, value). Readings go into one series record. */
  function addSamples(
    recordType: string,
    samples: number[][],
    { dataOrigin = WATCH_PACKAGE, ...metadata }: Fields = {},
  ) {
    const toRecord = (startMs: number, endMs: number, fields: Fields) => ({
      recordType,
      metadata,
      ...createInterval({ startMs, endMs }),
      ...fields,
    });
    const readings = samples.map(([timeMs, , value]) => ({
      time: formatTime(timeMs),
      ...createValueFields(recordType, value),
    }));
    const records = isSeriesType(recordType)
      ? [toRecord(samples[0][0], samples[samples.length - 1][1] + 1, { samples: readings })]
      : samples.map(([startMs, endMs, value]) =>
          toRecord(startMs, endMs, createValueFields(recordType, value)),
        );
    storeRecords(records, dataOrigin);
  }

  function addRecording({ workout, route, samples }: WorkoutRecording, sessionFields: Fields = {}) {
    for (const [type, series] of Object.entries(samples))
      addSamples(RECORD_TYPES[type], listSamples(series));
    const locations = (route ? listPoints(route) : []).map(
      ({ timeMs, elevationM, ...position }) => ({
        ...position,
        time: formatTime(timeMs),
        altitude: Number.isNaN(elevationM) ? null : { value: elevationM, unit: "meters" },
      }),
    );
    const session = {
      recordType: "ExerciseSession",
      ...createInterval(workout),
      exerciseType: (workout.isIndoor ? INDOOR_EXERCISE_TYPES : EXERCISE_TYPES)[workout.sport],
      segments: workout.pauses.map((pause) => ({
        ...createInterval(pause),
        segmentType: 39,
        repetitions: 0,
      })),
      laps: workout.laps.map(createInterval),
      exerciseRoute: { route: locations },
      ...sessionFields,
    };
    return storeRecords([session], WATCH_PACKAGE)[0];
  }

  return {
    store: createHealthConnectStore({
      healthConnect: deferReads(healthConnect, appState),
      packageName: OWN_PACKAGE,
      keyValueStore: createMemoryKeyValueStore(),
      openUrl: async (url) => void state.openedScreens.push(url),
    }),
    state,
    appState,
    calls,
    addRecording,
    addSamples,
    getRecord: (uuid: string) => state.records.find(({ metadata }) => metadata.id === uuid)!,
    removeWorkout(uuid: string) {
      state.records = state.records.filter(({ metadata }) => metadata.id !== uuid);
    },
    countOwnObjects: () =>
      state.records.filter(({ metadata }) => metadata.dataOrigin === OWN_PACKAGE).length,
    refuseRouteAndHeartRate() {
      const refused = ["write ExerciseRoute", "write HeartRate"];
      for (const permission of refused) state.grants.delete(permission);
      state.answerPrompt = (permission) => !refused.includes(permission);
    },
    makeUnavailable() {
      state.sdkStatus = 1;
    },
  };
}
