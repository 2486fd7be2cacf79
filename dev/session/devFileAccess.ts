import * as documentPicker from "expo-document-picker";
import * as fileSystem from "expo-file-system";
import * as sharing from "expo-sharing";
import { Linking, Platform } from "react-native";

import { createExpoFileAccess } from "@/services/files/expoFileAccess";
import type { FileAccess, FileSource } from "@/services/files/fileAccess";

import { createMemoryFileAccess } from "../commands/memoryFileAccess";
import { browserFileAccess } from "./browserFileAccess";

export interface DevFileAccess extends FileAccess {
  /** Simulates "Open in Routemend". */
  openFile(source: FileSource): void;
}

export function createDevFileAccess(): DevFileAccess {
  const fileAccess =
    Platform.OS === "web"
      ? browserFileAccess
      : createExpoFileAccess({ documentPicker, fileSystem, sharing, linking: Linking });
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
