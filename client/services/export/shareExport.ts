import attempt from "lodash/attempt";
import type { AppendBytes } from "@/lib/formats/bytes";
import { mapStorageErrors } from "../database/storageError";
import type { ExportFileType, FileAccess } from "../files/fileAccess";

/** Writes a temporary file and opens the share sheet. A failure or cancellation deletes the file. */
export function shareExport(
  fileAccess: FileAccess,
  fileName: string,
  type: ExportFileType,
  writeContent: (appendBytes: AppendBytes) => Promise<void>,
): Promise<void> {
  return mapStorageErrors(async () => {
    const file = fileAccess.createExportFile(fileName, type);
    try {
      await writeContent((bytes) => file.append(bytes));
      await file.share();
    } catch (error) {
      // A failed cleanup must not replace the error that caused it.
      attempt(() => file.discard());
      throw error;
    }
  });
}
