import type { StoreAdapter } from "../storeAdapter";

type ErrorClass = ReturnType<StoreAdapter["classifyError"]>;

/** HKError.Code.errorNoData. */
export const NO_DATA_CODE = 11;

/** By HKError.Code. */
const ERROR_CLASSES: Record<number, ErrorClass | undefined> = {
  1: "healthUnavailable", // errorHealthDataUnavailable
  2: "healthUnavailable", // errorHealthDataRestricted
  4: "accessDenied", // errorAuthorizationDenied
  5: "accessDenied", // errorAuthorizationNotDetermined
  6: "deviceLocked", // errorDatabaseInaccessible
};

/** An NSError reaches JavaScript only as its description. Returns NaN for other errors. */
export function getErrorCode(nativeError: unknown): number {
  return Number(/Domain=com\.apple\.healthkit Code=(\d+)/.exec(String(nativeError))?.[1]);
}

export function classifyError(nativeError: unknown): ErrorClass {
  return ERROR_CLASSES[getErrorCode(nativeError)] ?? "storeFailure";
}
