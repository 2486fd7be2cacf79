import type { Download, Locator, Page } from "@playwright/test";

import type { FakeBehavior } from "@dev/health/fakeBehavior";
import type { SampleFile } from "@dev/samples/sampleFile";

/** A string matches the whole accessible name or text. */
type Name = string | RegExp;
type Role = Parameters<Page["getByRole"]>[0];

const LAUNCH_TIMEOUT_MS = 120_000;
const DRAG_STEP_COUNT = 12;

/** Operates the app as a user does: by role, visible text, file chooser and download. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** `parameters` are the URL parameters in docs/development.md. */
  async launch(parameters: Record<string, string>): Promise<void> {
    await this.page.goto(`/?${new URLSearchParams({ control: "hidden", ...parameters })}`);
    await this.getByRole("heading").first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  /** Screens below the top of the stack stay in the document, so only visible elements match. */
  getByRole(role: Role, name?: Name): Locator {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  getByText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async waitForText(text: Name): Promise<void> {
    await this.getByText(text).first().waitFor();
  }

  /** Presses the first enabled match of each name in turn. */
  async pressButton(...names: Name[]): Promise<void> {
    for (const name of names) await this.getByRole("button", name).first().click();
  }

  async selectOption(name: Name): Promise<void> {
    await this.getByRole("radio", name).click();
  }

  async openTab(name: string): Promise<void> {
    await this.getByRole("tab", name).click();
  }

  /** Presses the scrim at its top edge, which a sheet never covers. */
  async dismissSheet(): Promise<void> {
    await this.getByRole("button", "Close").click({ position: { x: 8, y: 8 } });
    await this.page.getByRole("dialog").waitFor({ state: "detached" });
  }

  async submitText(text: string): Promise<void> {
    await this.getByRole("textbox").fill(text);
    await this.pressButton("Save");
  }

  async importFiles(...files: SampleFile[]): Promise<void> {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.pressButton("Import");
    const payloads = files.map(({ fileName, text }) => ({
      name: fileName,
      mimeType: "application/gpx+xml",
      buffer: Buffer.from(text),
    }));
    await (await fileChooser).setFiles(payloads);
  }

  async confirmExport(): Promise<Download> {
    const download = this.page.waitForEvent("download");
    await this.pressButton("Export");
    return download;
  }

  /** Drags a finger between two fractions of `target`'s width. `beforeRelease` runs at the end. */
  async drag(
    target: Locator,
    [startFraction, endFraction]: [number, number],
    beforeRelease?: () => Promise<void>,
  ): Promise<void> {
    await target.evaluate((element) => element.scrollIntoView({ block: "center" }));
    await target.tap({ trial: true });
    const { x, y, width, height } = (await target.boundingBox())!;
    // Playwright's touchscreen can only tap.
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
      const fraction = startFraction + ((endFraction - startFraction) * step) / DRAG_STEP_COUNT;
      await session.send("Input.dispatchTouchEvent", {
        type: step === 0 ? "touchStart" : "touchMove",
        touchPoints: [{ x: x + width * fraction, y: y + height / 2 }],
      });
    }
    await beforeRelease?.();
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }

  async setStoreBehavior(behavior: FakeBehavior): Promise<void> {
    await this.page.evaluate((name) => window.routemendDev.setBehavior(name), behavior);
  }
}
