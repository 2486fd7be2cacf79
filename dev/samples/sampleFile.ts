import { strFromU8, strToU8 } from "fflate";

import { writeGpx } from "@/lib/formats/writeGpx";
import type { ActivityType, Track } from "@/lib/track/model";
import type { FileSource } from "@/services/files/fileAccess";

import { blockingTask } from "../blockingTask";

export interface SampleFile {
  fileName: string;
  /** A GPX 1.1 document. */
  text: string;
}

export async function createSampleFile(
  name: string,
  activityType: ActivityType,
  track: Track,
): Promise<SampleFile> {
  const chunks: string[] = [];
  await writeGpx(
    { name, activityType, track },
    (bytes) => chunks.push(strFromU8(bytes)),
    blockingTask,
  );
  return { fileName: `${name}.gpx`, text: chunks.join("") };
}

export function toFileSource({ fileName, text }: SampleFile): FileSource {
  const bytes = strToU8(text);
  return {
    name: fileName,
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    release: async () => {},
  };
}
