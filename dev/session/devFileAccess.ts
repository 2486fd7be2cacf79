import type { FileAccess, FileSource } from "@/services/files/fileAccess";

import { createMemoryFileAccess } from "../commands/memoryFileAccess";

export interface DevFileAccess extends FileAccess {
  /** Simulates "Open in Routemend". */
  openFile(source: FileSource): void;
}

export function createDevFileAccess(fileAccess: FileAccess): DevFileAccess {
  const simulated = createMemoryFileAccess();
  return {
    ...fileAccess,
    openFile: simulated.openFile,
    subscribeToOpenedFiles(listener) {
      const unsubscribers = [fileAccess, simulated].map((access) =>
        access.subscribeToOpenedFiles(listener),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
