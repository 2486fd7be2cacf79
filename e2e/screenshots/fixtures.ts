import path from "node:path";

import { expect, test as baseTest, type Page } from "@playwright/test";

import { AppDriver } from "../support/appDriver";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
/** Covers what renders without a loading indicator, such as thumbnails and charts. */
const RENDER_DELAY_MS = 400;
const MAX_SCROLL_COUNT = 3;
/** Narrower phones have no camera cutout or home indicator. */
const MIN_WIDTH_WITH_INSETS = 375;

/** Scrolls the topmost scroll view by most of its height. Returns false if it is at its end. */
function scrollDown(page: Page): Promise<boolean> {
  return page.evaluate(() => {
    const scrollView = document
      .elementsFromPoint(innerWidth / 2, innerHeight * 0.7)
      .filter((element) => !element.closest("[aria-hidden=true]"))
      .find((element) => getComputedStyle(element).overflowY === "auto");
    if (!scrollView) return false;
    const { scrollTop, scrollHeight, clientHeight } = scrollView;
    if (scrollHeight - clientHeight - scrollTop < 24) return false;
    scrollView.scrollTop += clientHeight * 0.7;
    return true;
  });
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
    await this.saveScreenshot(name);
  }

  async capture(name: string): Promise<void> {
    const indicators = this.page.locator("[role=progressbar]:visible, [aria-busy=true]:visible");
    // One loading state can follow another, so the screen must be idle before and after the delay.
    do {
      await expect(indicators).toHaveCount(0);
      await this.page.waitForTimeout(RENDER_DELAY_MS);
    } while ((await indicators.count()) > 0);
    await this.saveScreenshot(name);
  }

  /** Also captures the content below the first viewport, as `name_2`, `name_3` and so on. */
  async captureScrolling(name: string): Promise<void> {
    await this.capture(name);
    for (let count = 1; count <= MAX_SCROLL_COUNT && (await scrollDown(this.page)); count++) {
      await this.capture(`${name}_${count + 1}`);
    }
  }

  private async saveScreenshot(name: string): Promise<void> {
    await this.page.screenshot({ path: path.join(this.outputDirectory, `${name}.png`) });
  }
}

export const test = baseTest.extend<{ app: ScreenshotDriver }>({
  app: ({ page }, provide, { project }) =>
    provide(new ScreenshotDriver(page, path.join(OUTPUT_DIRECTORY, project.name))),
});
