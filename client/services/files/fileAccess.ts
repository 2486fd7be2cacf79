/** A file that the user picked, or that another app handed over. */
export interface FileSource {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the app's temporary copy, if there is one. Never deletes the user's file. */
  release(): Promise<void>;
}

/** A temporary file for the share sheet. */
export interface ExportFile {
  append(bytes: Uint8Array): void;
  /** Closes the file and opens the share sheet. */
  share(): Promise<void>;
  /** Closes and deletes the file. */
  discard(): void;
}

export type ExportFileType = "gpx" | "zip";

export interface FileAccess {
  /** Opens the system picker. Returns an empty array if the user cancels. */
  pickFiles(): Promise<FileSource[]>;
  /** Reports "Open in Routemend" files, a cold start's included. Returns the unsubscriber. */
  subscribeToOpenedFiles(listener: (source: FileSource) => void): () => void;
  createExportFile(fileName: string, type: ExportFileType): ExportFile;
  /** Deletes every picker, inbox and export copy. */
  deleteTemporaryFiles(): Promise<void>;
}
