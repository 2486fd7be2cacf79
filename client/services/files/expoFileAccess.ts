import type * as DocumentPicker from "expo-document-picker";
import type * as FileSystem from "expo-file-system";
import type * as Sharing from "expo-sharing";
import type { Linking } from "react-native";
import type { ExportFile, ExportFileType, FileAccess, FileSource } from "./fileAccess";
import {
  deleteDirectoryContents,
  getExportDirectory,
  isTemporaryFile,
  listTemporaryDirectories,
  type FileSystemLibrary,
} from "./temporaryDirectories";

export interface FileLibraries {
  documentPicker: Pick<typeof DocumentPicker, "getDocumentAsync">;
  fileSystem: FileSystemLibrary;
  sharing: Pick<typeof Sharing, "shareAsync">;
  linking: Pick<Linking, "getInitialURL" | "addEventListener">;
}

const FILE_URL_PATTERN = /^(file|content):/i;

const SHARING_OPTIONS: Record<ExportFileType, Sharing.SharingOptions> = {
  gpx: { mimeType: "application/gpx+xml", UTI: "com.topografix.gpx" },
  zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
};

export function createExpoFileAccess(libraries: FileLibraries): FileAccess {
  const { documentPicker, fileSystem, linking } = libraries;
  let hasReportedInitialUrl = false;

  return {
    async pickFiles() {
      const { assets } = await documentPicker.getDocumentAsync({
        // Any narrower type greys out a valid file whose extension another app has claimed.
        type: "*/*",
        multiple: true,
        // Android would copy a file before its size is checked, and iOS hands over a copy already.
        copyToCacheDirectory: false,
      });
      return (assets ?? []).map(({ uri, name }) => ({ ...openSource(fileSystem, uri), name }));
    },

    subscribeToOpenedFiles(listener) {
      let isSubscribed = true;
      function reportUrl(url: string | null): void {
        if (url !== null && FILE_URL_PATTERN.test(url)) listener(openSource(fileSystem, url));
      }
      const subscription = linking.addEventListener("url", ({ url }) => reportUrl(url));
      // getInitialURL returns the same URL for the life of the process.
      void linking.getInitialURL().then((url) => {
        if (!isSubscribed || hasReportedInitialUrl) return;
        hasReportedInitialUrl = true;
        reportUrl(url);
      });
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },

    createExportFile: (fileName, type) => openExportFile(libraries, fileName, type),

    async deleteTemporaryFiles() {
      listTemporaryDirectories(fileSystem).forEach(deleteDirectoryContents);
    },
  };
}

/** Never throws: for a malformed `uri`, `readBytes` rejects, which the import reports. */
function openSource(fileSystem: FileSystemLibrary, uri: string): FileSource {
  try {
    return toFileSource(fileSystem, new fileSystem.File(uri));
  } catch (error) {
    return {
      name: uri.slice(uri.lastIndexOf("/") + 1),
      sizeBytes: 0,
      readBytes: () => Promise.reject(error),
      release: () => Promise.resolve(),
    };
  }
}

function toFileSource(fileSystem: FileSystemLibrary, file: FileSystem.File): FileSource {
  return {
    name: file.name,
    // The native size is null for a file that cannot be opened.
    sizeBytes: file.size ?? 0,
    readBytes: () => file.bytes(),
    async release() {
      if (isTemporaryFile(fileSystem, file)) file.delete();
    },
  };
}

function openExportFile(
  { fileSystem, sharing }: FileLibraries,
  fileName: string,
  type: ExportFileType,
): ExportFile {
  // A receiving app can still be reading when shareAsync resolves, so the next export deletes it.
  const directory = getExportDirectory(fileSystem);
  deleteDirectoryContents(directory);
  // The library's own join leaves "[", "]" and "^" unescaped, which java.net.URI rejects.
  const file = new fileSystem.File(`${directory.uri}/${encodeURIComponent(fileName)}`);
  file.create({ intermediates: true });

  // Unlike File.write with `append`, a handle reports a full disk on iOS as a catchable error.
  let handle: FileSystem.FileHandle | null = file.open();
  function closeHandle(): void {
    handle?.close();
    handle = null;
  }

  return {
    append: (bytes) => handle?.writeBytes(bytes),
    async share() {
      closeHandle();
      await sharing.shareAsync(file.uri, SHARING_OPTIONS[type]);
    },
    discard() {
      closeHandle();
      if (file.exists) file.delete();
    },
  };
}
