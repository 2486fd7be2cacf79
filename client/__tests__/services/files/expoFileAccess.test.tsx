import * as fileSystem from "expo-file-system";
import { createExpoFileAccess } from "@/services/files/expoFileAccess";
import type { FileSource } from "@/services/files/fileAccess";

// Runs the library's own JavaScript on the in-memory native module that it ships for Jest.
const { Directory, File, Paths } = fileSystem;

const BYTES = new Uint8Array([1, 2, 3]);
const inbox = new Directory(Paths.document, "Inbox");
const pickerInbox = new Directory(Paths.document.parentDirectory, "tmp", "app.routemend-Inbox");

function createFile(...pathSegments: ConstructorParameters<typeof File>) {
  const file = new File(...pathSegments);
  file.create({ intermediates: true, overwrite: true });
  file.write(BYTES);
  return file;
}

function createAccess(initialUrl: string | null = null) {
  const getDocumentAsync = jest.fn();
  const shareAsync = jest.fn();
  const addEventListener = jest.fn().mockReturnValue({ remove: jest.fn() });
  const fileAccess = createExpoFileAccess({
    fileSystem,
    documentPicker: { getDocumentAsync },
    sharing: { shareAsync },
    linking: { addEventListener, getInitialURL: async () => initialUrl },
  });
  return { fileAccess, getDocumentAsync, shareAsync, addEventListener };
}

function openUrl(url: string): FileSource[] {
  const { fileAccess, addEventListener } = createAccess();
  const sources: FileSource[] = [];
  fileAccess.subscribeToOpenedFiles((source) => sources.push(source));
  addEventListener.mock.calls[0][1]({ url });
  return sources;
}

describe("picking", () => {
  test("returns a source with the picker's name", async () => {
    const { fileAccess, getDocumentAsync } = createAccess();
    const { uri } = createFile(pickerInbox, "1234");
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: "Run.gpx" }] });
    const [source] = await fileAccess.pickFiles();
    expect([source.name, source.sizeBytes, await source.readBytes()]).toEqual([
      "Run.gpx",
      3,
      BYTES,
    ]);
  });

  test("returns nothing when the user cancels", async () => {
    const { fileAccess, getDocumentAsync } = createAccess();
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await fileAccess.pickFiles()).toEqual([]);
  });
});

describe("opening", () => {
  test("decodes the name", () => {
    expect(openUrl(createFile(inbox, "Läufe 1.gpx").uri)[0].name).toBe("Läufe 1.gpx");
  });

  test("ignores a link that is not a file", () => {
    expect(openUrl("routemend://settings")).toEqual([]);
  });

  test("reports a malformed URI as a source that cannot be read", async () => {
    await expect(openUrl("content://mail/100%")[0].readBytes()).rejects.toThrow();
  });

  test("reports a cold start's file once, to a listener that is still subscribed", async () => {
    const { fileAccess } = createAccess(createFile(inbox, "cold.gpx").uri);
    const listeners = [jest.fn(), jest.fn(), jest.fn()];
    const [unsubscribe] = listeners.map(fileAccess.subscribeToOpenedFiles);
    unsubscribe();
    await Promise.resolve();
    expect(listeners.map(({ mock }) => mock.calls.length)).toEqual([0, 1, 0]);
  });
});

describe("releasing", () => {
  test.each([inbox.uri, pickerInbox.uri])("deletes the app's copy in %s", async (directoryUri) => {
    const file = createFile(directoryUri, "copy.gpx");
    await openUrl(file.uri)[0].release();
    expect(file.exists).toBe(false);
  });

  test.each([
    "content://downloads/original.gpx",
    "file:///iCloud/Inbox/original.gpx",
    `${Paths.document.uri}Inbox2/original.gpx`,
    `${Paths.document.uri}Inbox/../original.gpx`,
  ])("keeps the user's file %s", async (uri) => {
    const file = createFile(uri);
    await openUrl(uri)[0].release();
    expect(file.exists).toBe(true);
  });
});

describe("exporting", () => {
  async function shareBytes(fileName: string) {
    const { fileAccess, shareAsync } = createAccess();
    const exportFile = fileAccess.createExportFile(fileName, "gpx");
    exportFile.append(BYTES);
    exportFile.append(BYTES);
    await exportFile.share();
    return { exportFile, file: new File(shareAsync.mock.calls[0][0]) };
  }

  test("shares the appended bytes under the file name", async () => {
    const { file } = await shareBytes("Läufe 1.gpx");
    expect([file.name, [...(await file.bytes())]]).toEqual(["Läufe 1.gpx", [1, 2, 3, 1, 2, 3]]);
  });

  test("shares a URI that java.net.URI accepts", async () => {
    const { file } = await shareBytes("[Race] 5^k {1}.gpx");
    expect(file.uri).toMatch(/\/Exports\/%5BRace%5D%205%5Ek%20%7B1%7D\.gpx$/);
  });

  test("deletes the previous export", async () => {
    const { file } = await shareBytes("first.gpx");
    await shareBytes("second.gpx");
    expect(file.exists).toBe(false);
  });

  test("can discard a file that was closed for sharing", async () => {
    const { exportFile, file } = await shareBytes("route.gpx");
    exportFile.discard();
    expect(file.exists).toBe(false);
  });
});

test("deleteTemporaryFiles deletes every copy and nothing else", async () => {
  const files = [
    createFile(inbox, "opened.gpx"),
    createFile(pickerInbox, "picked.gpx"),
    createFile(Paths.cache, "Exports", "shared.gpx"),
    createFile(Paths.document, "SQLite", "routemend.db"),
  ];
  await createAccess().fileAccess.deleteTemporaryFiles();
  expect(files.map((file) => file.exists)).toEqual([false, false, false, true]);
});
