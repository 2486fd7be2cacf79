import type { FileSource } from "@/services/files/fileAccess";
import { createServices, type Services } from "@/services/services";
import { createNodePlatform, type NodePlatform } from "@dev/commands/nodePlatform";
import {
  createRecordingAnalyticsSink,
  type RecordingAnalyticsSink,
} from "./recordingAnalyticsSink";

export type TestPlatform = NodePlatform;

export interface TestServices extends Services {
  platform: TestPlatform;
  healthStore: TestPlatform["healthStore"];
  fileAccess: TestPlatform["fileAccess"];
  analytics: RecordingAnalyticsSink;
}

/** An empty device. Hand the same platform to the app a second time to simulate a relaunch. */
export async function createTestPlatform(overrides?: Partial<TestPlatform>): Promise<TestPlatform> {
  // A microtask, so that tests with fake timers do not stall.
  return {
    ...(await createNodePlatform()),
    yieldToEventLoop: () => Promise.resolve(),
    ...overrides,
  };
}

/** Launches on an empty device, or relaunches on `existingPlatform`. */
export async function createTestServices(existingPlatform?: TestPlatform): Promise<TestServices> {
  const platform = existingPlatform ?? (await createTestPlatform());
  const { healthStore, fileAccess } = platform;
  const analytics = createRecordingAnalyticsSink();
  const services = await createServices(platform, { analyticsSink: analytics });
  return { ...services, platform, healthStore, fileAccess, analytics };
}

/** Text is encoded as UTF-8. */
export function createFileSource(name: string, content: string | Uint8Array): FileSource {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    release: () => Promise.resolve(),
  };
}
