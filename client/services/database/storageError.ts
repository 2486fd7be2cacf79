import { CodedError } from "@/lib/errors";

export type StorageErrorCode =
  "storageFull" | "newerDatabase" | "fileNotFound" | "jobNotFound" | "storageFailure";

export class StorageError extends CodedError<StorageErrorCode> {}

/**
 * The messages of SQLite, Android and iOS for a full disk. SQLite rolls back by itself when COMMIT
 * runs out of space, so expo-sqlite reports the failure of its own ROLLBACK instead.
 */
const STORAGE_FULL_PATTERN =
  /disk is full|no transaction is active|ENOSPC|no space left|out of space|enough space/i;

/** Runs `access` and converts a native error to a StorageError. A CodedError passes through. */
export async function mapStorageErrors<Result>(access: () => Promise<Result>): Promise<Result> {
  try {
    return await access();
  } catch (cause) {
    if (cause instanceof CodedError) throw cause;
    const code = STORAGE_FULL_PATTERN.test(String(cause)) ? "storageFull" : "storageFailure";
    throw new StorageError(code, `Storage access failed: ${String(cause)}`, { cause });
  }
}
