import type { FakePermissions } from "./fakePermissions";

export const FAKE_BEHAVIORS = [
  "normal",
  "empty", // Reads find nothing.
  "denyRead",
  "denyWrite",
  "denyPartial", // Route and heart rate cannot be written.
  "delay", // Every read and write takes `delayMs`.
  "throw", // Every read and write fails.
  "throwOnWrite", // A write fails after the workout is stored, and is rolled back.
] as const;
export type FakeBehavior = (typeof FAKE_BEHAVIORS)[number];

/** The answers that a behavior imposes, whatever the user answered in the prompt. */
export const PERMISSION_OVERRIDES: Partial<Record<FakeBehavior, Partial<FakePermissions>>> = {
  denyRead: { read: "denied" },
  denyWrite: { write: "denied" },
  denyPartial: { write: "partial" },
};
