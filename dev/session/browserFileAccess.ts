import { getDocumentAsync } from "expo-document-picker";

import type { ExportFile, FileAccess, FileSource } from "@/services/files/fileAccess";

async function pickFiles(): Promise<FileSource[]> {
  const { output } = await getDocumentAsync({ multiple: true, base64: false });
  return Array.from(output ?? [], (file) => ({
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    release: async () => {},
  }));
}

/** A download stands in for the share sheet. */
function createExportFile(fileName: string): ExportFile {
  const chunks: BlobPart[] = [];
  return {
    append: (bytes) => void chunks.push(bytes.slice()),
    async share() {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob(chunks));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },
    discard: () => void chunks.splice(0),
  };
}

/** No other app hands a file to a browser tab, and the tab keeps no temporary copies. */
export const browserFileAccess: FileAccess = {
  pickFiles,
  createExportFile,
  subscribeToOpenedFiles: () => () => {},
  deleteTemporaryFiles: async () => {},
};
