import { rm } from "node:fs/promises";
import path from "node:path";

import { expect, test as baseTest, type Page } from "@playwright/test";

import { AppDriver } from "../support/appDriver";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
/** Covers what renders without a loading indicator, such as thumbnails and charts. */
const RENDER_DELAY_MS = 400;
const MAX_PART_COUNT = 4;
const SCROLL_HEIGHT_MULTIPLE = 0.7;
const MIN_SCROLL_PX = 24;
/** Narrower phones have no camera cutout or home indicator. */
const MIN_WIDTH_WITH_INSETS = 375;

/** Scrolls the topmost scroll view by a multiple of its height, and returns the pixels moved. */
function scrollBy(page: Page, heightMultiple: number): Promise<number> {
  return page.evaluate((multiple) => {
    const scrollView = document
      .elementsFromPoint(innerWidth / 2, innerHeight * 0.7)
      .filter((element) => !element.closest("[aria-hidden=true]"))
      .find((element) => getComputedStyle(element).overflowY === "auto");
    if (!scrollView) return 0;
    const { scrollTop, clientHeight } = scrollView;
    scrollView.scrollTop = Math.max(0, scrollTop + clientHeight * multiple);
    return scrollView.scrollTop - scrollTop;
  }, heightMultiple);
}

class ScreenshotDriver extends AppDriver {
  constructor(
    page: Page,
    private readonly outputDirectory: string,
  ) {
    super(page);
  }

  /** Defaults to the sample data, after onboarding and with health access. "" omits a default. */
  override launch(parameters: Record<string, string> = {}): Promise<void> {
    const insets = this.page.viewportSize()!.width >= MIN_WIDTH_WITH_INSETS ? "phone" : "auto";
    const defaults = { data: "samples", onboarded: "1", access: "granted", insets };
    const entries = Object.entries({ ...defaults, ...parameters });
    return super.launch(Object.fromEntries(entries.filter(([, value]) => value !== "")));
  }

  /** Captures a state without waiting for its work to end. */
  async capturePending(name: string): Promise<void> {
    await this.page.waitForTimeout(RENDER_DELAY_MS);
    await this.page.screenshot({ path: this.getPath(name) });
  }

  async capture(name: string): Promise<void> {
    const indicators = this.page.locator("[role=progressbar]:visible, [aria-busy=true]:visible");
    // One loading state can follow another, so the screen must be idle before and after the delay.
    do {
      await expect(indicators).toHaveCount(0);
      await this.page.waitForTimeout(RENDER_DELAY_MS);
    } while ((await indicators.count()) > 0);
    await this.page.screenshot({ path: this.getPath(name) });
  }

  /** Captures from the top down, as `name`, `name_2` and so on, and returns to the top. */
  async captureScrolling(name: string): Promise<void> {
    await scrollBy(this.page, -Infinity);
    await this.capture(name);
    for (let partNumber = 2; partNumber <= MAX_PART_COUNT; partNumber++) {
      const partName = `${name}_${partNumber}`;
      const hasMoved = (await scrollBy(this.page, SCROLL_HEIGHT_MULTIPLE)) >= MIN_SCROLL_PX;
      if (hasMoved) await this.capture(partName);
      else await rm(this.getPath(partName), { force: true });
    }
    await scrollBy(this.page, -Infinity);
  }

  private getPath(name: string): string {
    return path.join(this.outputDirectory, `${name}.png`);
  }
}

export const test = baseTest.extend<{ app: ScreenshotDriver }>({
  app: ({ page }, provide, { project }) =>
    provide(new ScreenshotDriver(page, path.join(OUTPUT_DIRECTORY, project.name))),
});
