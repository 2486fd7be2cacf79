import type { StoreAdapter } from "../storeAdapter";

/** Android 14 and later say "No records"; the Health Connect app says "invalid UID". */
export function isRecordNotFound(nativeError: unknown): boolean {
  return /No records|invalid UU?ID/i.test(String(nativeError));
}

function isConsentDenied(nativeError: unknown): boolean {
  return String(nativeError).includes("Request to access exercise route denied");
}

export function classifyError(nativeError: unknown): ReturnType<StoreAdapter["classifyError"]> {
  // The library gives a quota error the code of an unavailable service.
  if (/quota|rate limit/i.test(String(nativeError))) return "rateLimited";
  if (isConsentDenied(nativeError)) return "routeConsentDenied";
  const { code } = nativeError as { code?: string };
  if (code === "PERMISSION_ERROR") return "accessDenied";
  return code === "SDK_VERSION_ERROR" ? "healthUnavailable" : "storeFailure";
}
