import type { TaskContext } from "@/lib/task";
import type { StoredFile } from "../files/model";
import type { SqlConnection } from "./database";
import { StorageError } from "./storageError";
import { defineTable } from "./table";

const SOURCE_CHUNK_SIZE_BYTES = 512 * 1024;

const files = defineTable<StoredFile>("files", ["warnings", "summary", "edits"]);

export const insertFile = files.insert;

/** Most recent import first. */
export function selectFiles(connection: SqlConnection): Promise<StoredFile[]> {
  return files.select(connection, "ORDER BY importedAtMs DESC, rowid DESC", []);
}

export async function selectFile(connection: SqlConnection, fileId: string): Promise<StoredFile> {
  const [file] = await files.select(connection, "WHERE id = ?", [fileId]);
  if (!file) throw new StorageError("fileNotFound", `No file has id ${fileId}.`);
  return file;
}

export async function selectFileBySha256(
  connection: SqlConnection,
  sha256: string,
): Promise<StoredFile | null> {
  const [file] = await files.select(connection, "WHERE sha256 = ?", [sha256]);
  return file ?? null;
}

export async function updateFileRow(
  connection: SqlConnection,
  fileId: string,
  changes: Partial<StoredFile>,
): Promise<StoredFile> {
  await files.update(connection, changes, "WHERE id = ?", [fileId]);
  return selectFile(connection, fileId);
}

/** The file's track and source chunks are deleted by cascade. */
export async function deleteFileRow(connection: SqlConnection, fileId: string): Promise<void> {
  await connection.runAsync("DELETE FROM files WHERE id = ?", [fileId]);
}

export async function insertSourceBytes(
  connection: SqlConnection,
  fileId: string,
  bytes: Uint8Array,
  task: TaskContext,
): Promise<void> {
  for (let byteOffset = 0; byteOffset < bytes.length; byteOffset += SOURCE_CHUNK_SIZE_BYTES) {
    await connection.runAsync("INSERT INTO sourceChunks VALUES (?, ?, ?)", [
      fileId,
      byteOffset,
      bytes.slice(byteOffset, byteOffset + SOURCE_CHUNK_SIZE_BYTES),
    ]);
    task.reportProgress(byteOffset / bytes.length);
    await task.yieldIfDue();
  }
}
