import { defineConfig } from "@playwright/test";

import { findChromium } from "./scripts/findChromium";

const HOST = `127.0.0.1:${process.env.E2E_PORT ?? 8090}`;

export default defineConfig({
  testDir: "e2e/tests",
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://${HOST}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    // `expo serve` cannot be restricted to the loopback interface.
    command: `npm run export --workspace dev && npx esbuild --servedir=dev/dist --serve=${HOST} --log-level=warning`,
    cwd: __dirname,
    url: `http://${HOST}`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
