import type { ExportFileType, FileAccess, FileSource } from "@/services/files/fileAccess";

export interface SharedFile {
  fileName: string;
  type: ExportFileType;
  bytes: Uint8Array;
}

export interface MemoryFileAccess extends FileAccess {
  /** Sets the result of a later `pickFiles` call. With none queued, the user cancels. */
  queuePickedFiles(...sources: FileSource[]): void;
  /** Simulates "Open in Routemend"; before a subscription, a cold start. */
  openFile(source: FileSource): void;
  /** Every export that reached the share sheet, oldest first. */
  readonly sharedFiles: SharedFile[];
  /** Names of the export files that are neither discarded nor deleted. */
  readonly temporaryFileNames: Set<string>;
}

export function createMemoryFileAccess(): MemoryFileAccess {
  const pickerResults: FileSource[][] = [];
  const coldStartFiles: FileSource[] = [];
  const listeners = new Set<(source: FileSource) => void>();
  const sharedFiles: SharedFile[] = [];
  const temporaryFileNames = new Set<string>();

  return {
    sharedFiles,
    temporaryFileNames,
    queuePickedFiles: (...sources) => void pickerResults.push(sources),
    pickFiles: async () => pickerResults.shift() ?? [],
    openFile(source) {
      if (listeners.size === 0) coldStartFiles.push(source);
      listeners.forEach((listener) => listener(source));
    },
    subscribeToOpenedFiles(listener) {
      listeners.add(listener);
      coldStartFiles.splice(0).forEach((source) => listener(source));
      return () => listeners.delete(listener);
    },
    createExportFile(fileName, type) {
      const chunks: Uint8Array[] = [];
      temporaryFileNames.add(fileName);
      return {
        append: (bytes) => void chunks.push(bytes.slice()),
        async share() {
          sharedFiles.push({ fileName, type, bytes: new Uint8Array(Buffer.concat(chunks)) });
        },
        discard: () => void temporaryFileNames.delete(fileName),
      };
    },
    deleteTemporaryFiles: async () => temporaryFileNames.clear(),
  };
}
