import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "@/constants/palettes";

import { findChromium } from "./findChromium";

const IMAGE_SIZE_PX = 1024;
/** Keeps the mark inside the central 66 dp circle of Android's 108 dp adaptive icon. */
const ADAPTIVE_ICON_SCALE = 0.68;

interface IconSpec {
  hasBackground?: boolean;
  mark?: { scale: number; colors: Pick<Palette, "textPrimary" | "fileSource"> };
}

const ICONS: Record<string, IconSpec> = {
  icon: { hasBackground: true, mark: { scale: 1, colors: DARK_PALETTE } },
  "android-background": { hasBackground: true },
  "android-foreground": { mark: { scale: ADAPTIVE_ICON_SCALE, colors: DARK_PALETTE } },
  "android-monochrome": {
    mark: { scale: ADAPTIVE_ICON_SCALE, colors: { textPrimary: "#000", fileSource: "#000" } },
  },
  "splash-dark": { mark: { scale: 1, colors: DARK_PALETTE } },
  "splash-light": { mark: { scale: 1, colors: LIGHT_PALETTE } },
};

function buildLayer(sourceName: string, style = ""): string {
  const svg = readFileSync(`assets/source/${sourceName}.svg`, "utf8");
  return `<div style="position: fixed; inset: 0; ${style}">${svg}</div>`;
}

function buildHtml({ hasBackground, mark }: IconSpec): string {
  const background = hasBackground ? buildLayer("background") : "";
  if (!mark) return background;
  const { textPrimary, fileSource } = mark.colors;
  const style = `scale: ${mark.scale}; --route-color: ${textPrimary}; --mend-color: ${fileSource}`;
  return background + buildLayer("mark", style);
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const [name, icon] of Object.entries(ICONS)) {
    await page.setContent(buildHtml(icon));
    await page.screenshot({
      path: `assets/images/${name}.png`,
      omitBackground: !icon.hasBackground,
    });
  }
  await browser.close();
}

void renderIcons();
