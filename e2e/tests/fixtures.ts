import { readFile } from "node:fs/promises";

import { expect, test as baseTest, type Download, type Page } from "@playwright/test";

import { readActivityFile } from "@/lib/formats/readActivityFile";
import type { Track } from "@/lib/track/model";
import type { WorkoutRecording } from "@/lib/workout/model";
import { task } from "@test/task";

import { AppDriver } from "../support/appDriver";

/** Each test starts from a fresh install, and fails on a console error or an external request. */
export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ context, page, baseURL }, provide) {
    const errorMessages: string[] = [];
    const externalUrls: string[] = [];
    page.on("pageerror", (error) => errorMessages.push(error.message));
    page.on("console", (message) => {
      if (message.type() === "error") errorMessages.push(message.text());
    });
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        externalUrls.push(route.request().url());
        return route.abort();
      },
    );

    const app = new AppDriver(page);
    await app.launch({ data: "fresh" });
    await provide(app);

    expect(externalUrls).toEqual([]);
    expect(errorMessages).toEqual([]);
  },
});

export function readStoredRecording(page: Page, uuid: string): Promise<WorkoutRecording | null> {
  return page.evaluate((workoutUuid) => window.routemendDev.getStoredRecording(workoutUuid), uuid);
}

/** Asserts that the store holds exactly one replacement of `originalUuid`, and returns it. */
export async function readReplacement(page: Page, originalUuid: string): Promise<WorkoutRecording> {
  const workouts = await page.evaluate(() => window.routemendDev.getStoredWorkouts());
  const replacements = workouts.filter((workout) => workout.originalUuid === originalUuid);
  expect(replacements).toHaveLength(1);
  return (await readStoredRecording(page, replacements[0].uuid))!;
}

export async function readDownload(download: Download): Promise<Uint8Array> {
  return readFile(await download.path());
}

export async function parseTrack(bytes: Uint8Array): Promise<Track> {
  return (await readActivityFile(bytes, task)).track;
}
