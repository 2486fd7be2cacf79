import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const COLOR_SCHEMES = ["dark", "light"] as const;

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  projects: VIEWPORTS.flatMap((viewport) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      name: `${viewport.width}x${viewport.height}-${colorScheme}`,
      use: { viewport, colorScheme, contextOptions: { reducedMotion: "reduce" } },
    })),
  ),
});
