import { randomUUID } from "node:crypto";

import type { HealthConnectLibrary } from "@/services/health/healthConnect/nativeTypes";

import {
  createNativeError,
  parseRecord,
  requireArgument,
  type Fields,
} from "./healthConnectRecords";
import { requireThat, type NativeCalls } from "./nativeCalls";

export const OWN_PACKAGE = "app.routemend";
const MAX_RECORDS_PER_CALL = 1000;

/** Record types that another type's permission covers. */
const PERMISSION_OWNERS: Fields = {
  CyclingPedalingCadence: "ExerciseSession",
  StepsCadence: "Steps",
};

/** Simulates react-native-health-connect 4.1.3 with patches/ applied, on Android 13. */
export function simulateHealthConnect(calls: NativeCalls) {
  const state = {
    records: [] as Fields[],
    sdkStatus: 3,
    isInitialized: false,
    /** Entries such as "read HeartRate". */
    grants: new Set<string>(),
    /** Without the history permission, earlier records are hidden, this app's included. */
    historyStartMs: 0,
    canReadAllRoutes: true,
    openedScreens: [] as string[],
    /** How the user answers each switch of a prompt; "routeConsent" is that prompt's only one. */
    answerPrompt: (_permission: string) => true,
  };

  const appStateListeners = new Set<(nextState: string) => void>();
  const appState = {
    currentState: "active",
    addEventListener(_type: "change", listener: (nextState: string) => void) {
      appStateListeners.add(listener);
      return { remove: () => void appStateListeners.delete(listener) };
    },
    setState(nextState: string) {
      appState.currentState = nextState;
      appStateListeners.forEach((listener) => listener(nextState));
    },
  };

  function isGranted(accessType: string, recordType: string) {
    requireThat(state.isInitialized, () =>
      createNativeError("CLIENT_NOT_INITIALIZED", "Not initialized"),
    );
    return state.grants.has(`${accessType} ${PERMISSION_OWNERS[recordType] ?? recordType}`);
  }

  function requirePermission(isPermitted: boolean) {
    requireThat(isPermitted, () => createNativeError("PERMISSION_ERROR", "Missing permission"));
  }

  function requireFound(isFound: unknown): asserts isFound {
    requireThat(isFound, () =>
      createNativeError("UNDERLYING_ERROR", "Request contains invalid UID."),
    );
  }

  function isOwn({ metadata }: Fields) {
    return metadata.dataOrigin === OWN_PACKAGE;
  }

  /** In the background, or with the write permission alone, only this app's records are read. */
  function queryRecords(recordType: string) {
    const canReadOthers = isGranted("read", recordType) && appState.currentState === "active";
    requirePermission(canReadOthers || isGranted("write", recordType));
    const earliestMs = isGranted("read", "ReadHealthDataHistory") ? 0 : state.historyStartMs;
    return state.records
      .filter((record) => record.recordType === recordType && (canReadOthers || isOwn(record)))
      .filter(({ startTime }) => Date.parse(startTime) >= earliestMs);
  }

  function toResult({ locations, ...record }: Fields, includesRoutePoints: boolean) {
    if (!locations) return record;
    const readableType = isOwn(record) || state.canReadAllRoutes ? "DATA" : "CONSENT_REQUIRED";
    const type = locations.length === 0 ? "NO_DATA" : readableType;
    return {
      ...record,
      exerciseRoute: { type, route: type === "DATA" && includesRoutePoints ? locations : [] },
    };
  }

  /** Upserts by client record id, in one transaction. */
  function storeRecords(records: Fields[], dataOrigin: string): string[] {
    const inserted = records.map((record) => ({
      ...parseRecord(record),
      metadata: {
        clientRecordId: null,
        device: null,
        recordingMethod: 0,
        ...record.metadata,
        id: randomUUID(),
        dataOrigin,
      },
    }));
    const getKey = ({ recordType, metadata }: Fields) =>
      `${metadata.dataOrigin} ${recordType} ${metadata.clientRecordId ?? metadata.id}`;
    const byKey = new Map(
      [...state.records, ...inserted].map((record) => [getKey(record), record]),
    );
    state.records = Array.from(byKey.values());
    return inserted.map(({ metadata }) => metadata.id);
  }

  function listGrants() {
    const recordTypes = [
      ...Array.from(state.grants, (grant) => grant.split(" ")[1]),
      ...Object.keys(PERMISSION_OWNERS),
    ];
    return recordTypes
      .flatMap((recordType) => ["read", "write"].map((accessType) => ({ accessType, recordType })))
      .filter(({ accessType, recordType }) => isGranted(accessType, recordType));
  }

  function openScreen(name: string) {
    requireThat(state.sdkStatus === 3, () => new Error("ActivityNotFoundException"));
    state.openedScreens.push(name);
  }

  const library = {
    openHealthConnectSettings: () => openScreen("settings"),
    openHealthConnectDataManagement: () => openScreen("data"),
    ...calls.intercept({
      getSdkStatus: () => state.sdkStatus,
      initialize() {
        requireThat(state.sdkStatus === 3, () =>
          createNativeError("SERVICE_UNAVAILABLE", "Not available"),
        );
        return (state.isInitialized = true);
      },
      getGrantedPermissions: listGrants,
      requestPermission(permissions: Fields[]) {
        const names = permissions.map(
          ({ accessType, recordType }) => `${accessType} ${recordType}`,
        );
        requireThat(!names.includes("read ExerciseRoute"), () => new Error("InvalidRecordType"));
        for (const name of names) if (state.answerPrompt(name)) state.grants.add(name);
        return listGrants();
      },
      requestExerciseRoute(recordId: string) {
        requireThat(state.answerPrompt("routeConsent"), () =>
          createNativeError("UNKNOWN_ERROR", "Request to access exercise route denied"),
        );
        return state.records.find(({ metadata }) => metadata.id === recordId)!.locations;
      },
      readRecord(recordType: string, recordId: string) {
        const record = queryRecords(recordType).find(({ metadata }) => metadata.id === recordId);
        requireFound(record);
        return toResult(record, true);
      },
      readRecords(recordType: string, options: Fields) {
        const {
          timeRangeFilter: range,
          dataOriginFilter,
          ascendingOrder = true,
          pageSize = 1000,
        } = options;
        requireArgument(range.startTime < range.endTime, "end time needs be after start time");
        const matches = queryRecords(recordType)
          .filter(({ startTime }) => range.startTime <= startTime && startTime < range.endTime)
          .filter(({ metadata }) => dataOriginFilter?.includes(metadata.dataOrigin) ?? true)
          .sort((first, second) => Date.parse(first.startTime) - Date.parse(second.startTime));
        if (!ascendingOrder) matches.reverse();
        const endIndex = Number(options.pageToken ?? 0) + pageSize;
        return {
          records: matches
            .slice(endIndex - pageSize, endIndex)
            .map((record) => toResult(record, false)),
          pageToken: endIndex < matches.length ? String(endIndex) : null,
        };
      },
      insertRecords(records: Fields[]) {
        const recordTypes = new Set(records.map(({ recordType }) => recordType));
        requireArgument(recordTypes.size === 1, "records are empty or of mixed types");
        requireArgument(records.length <= MAX_RECORDS_PER_CALL, "too many records");
        requirePermission(isGranted("write", records[0].recordType));
        requirePermission(!records[0].exerciseRoute || isGranted("write", "ExerciseRoute"));
        return storeRecords(records, OWN_PACKAGE);
      },
      deleteRecordsByUuids(recordType: string, recordIds: string[]) {
        requirePermission(isGranted("write", recordType));
        const ids = new Set(recordIds);
        const isDeleted = (record: Fields) =>
          record.recordType === recordType && isOwn(record) && ids.has(record.metadata.id);
        requireFound(ids.size > 0 && state.records.filter(isDeleted).length === ids.size);
        state.records = state.records.filter((record) => !isDeleted(record));
      },
    }),
  };
  return {
    healthConnect: library as unknown as HealthConnectLibrary,
    state,
    appState,
    storeRecords,
  };
}
