import type * as FileSystem from "expo-file-system";

export type FileSystemLibrary = Pick<typeof FileSystem, "Directory" | "File" | "Paths">;

export function getExportDirectory({ Directory, Paths }: FileSystemLibrary): FileSystem.Directory {
  return new Directory(Paths.cache, "Exports");
}

/**
 * iOS copies an opened file to Documents/Inbox and a picked one to tmp/<bundle id>-Inbox. Neither
 * exists on Android, which hands over a content:// URI of the user's own file.
 */
export function listTemporaryDirectories(fileSystem: FileSystemLibrary): FileSystem.Directory[] {
  const { Directory, Paths } = fileSystem;
  const pickerInboxes = listContents(new Directory(Paths.document.parentDirectory, "tmp")).filter(
    (entry): entry is FileSystem.Directory =>
      entry instanceof Directory && entry.name.endsWith("-Inbox"),
  );
  return [getExportDirectory(fileSystem), new Directory(Paths.document, "Inbox"), ...pickerInboxes];
}

/** Whether `file` is a copy that belongs to this app, as opposed to the user's own file. */
export function isTemporaryFile(fileSystem: FileSystemLibrary, file: FileSystem.File): boolean {
  if (!file.uri.startsWith("file:")) return false;
  const parentUri = getCanonicalUri(file.parentDirectory);
  return listTemporaryDirectories(fileSystem).some((directory) =>
    parentUri.startsWith(getCanonicalUri(directory)),
  );
}

export function deleteDirectoryContents(directory: FileSystem.Directory): void {
  for (const entry of listContents(directory)) entry.delete();
}

function listContents(directory: FileSystem.Directory): (FileSystem.Directory | FileSystem.File)[] {
  return directory.exists ? directory.list() : [];
}

/** On iOS, /var is a symbolic link to /private/var, and URIs come in both spellings. */
function getCanonicalUri(directory: FileSystem.Directory): string {
  return directory.uri.replace("file:///private/", "file:///").replace(/\/?$/, "/");
}
