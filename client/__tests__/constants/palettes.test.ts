import {
  applyOpacity,
  DARK_PALETTE,
  LIGHT_PALETTE,
  TINT_OPACITY,
  type ColorName,
  type Palette,
} from "@/constants/palettes";

const MIN_CONTRAST_RATIO = 4.5;

/** An opaque color and the translucent layers above it. "tint:x" is x at TINT_OPACITY. */
type Ground = (ColorName | `tint:${ColorName}`)[];

const BACKGROUNDS: Ground[] = [["backgroundTop"], ["backgroundBottom"]];
const SURFACES: Ground[] = [["surfaceTop"], ["surfaceBottom"]];
const NEUTRAL_TEXT: ColorName[] = ["textPrimary", "textSecondary", "textTertiary"];
const BADGE_COLORS: ColorName[] = [
  "textSecondary",
  "warning",
  "danger",
  "success",
  "fileSource",
  "workoutSource",
];

function addLayer(grounds: Ground[], layer: Ground[number]): Ground[] {
  return grounds.map((ground) => [...ground, layer]);
}

const USAGES: [name: string, textColors: ColorName[], grounds: Ground[]][] = [
  ["text on a screen or a sheet", [...NEUTRAL_TEXT, "danger"], BACKGROUNDS],
  ["text on a surface", [...NEUTRAL_TEXT, ...BADGE_COLORS], SURFACES],
  ["text on the next-step card", ["textPrimary", "textSecondary"], [["surfaceHighlight"]]],
  ["text on the route canvas", NEUTRAL_TEXT, [["surfaceInset"]]],
  ["a selected row", ["textPrimary", "textSecondary"], addLayer(SURFACES, "controlFill")],
  ["a secondary button", ["textPrimary"], addLayer([...BACKGROUNDS, ...SURFACES], "controlFill")],
  ["an accent button", ["textOnAccent"], [["accent"]]],
  ["a solid or destructive button", ["textInverse"], [["textPrimary"], ["danger"]]],
  ...BADGE_COLORS.map((color): (typeof USAGES)[number] => [
    `a ${color} badge`,
    [color],
    addLayer(SURFACES, `tint:${color}`),
  ]),
];

/** Returns red, green, blue and alpha from 0 to 1. */
function parseColor(hex: string): number[] {
  return [1, 3, 5, 7].map((index) => parseInt(hex.slice(index, index + 2) || "FF", 16) / 255);
}

/** WCAG 2 relative luminance of the composited layers. */
function computeLuminance(palette: Palette, layers: Ground): number {
  const [red, green, blue] = layers
    .map((layer) => {
      const color = palette[layer.replace("tint:", "") as ColorName];
      return parseColor(layer.startsWith("tint:") ? applyOpacity(color, TINT_OPACITY) : color);
    })
    .reduce((below, above) =>
      below.map((value, index) => value + (above[index] - value) * above[3]),
    )
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(palette: Palette, text: ColorName, ground: Ground): number {
  const luminances = [[text], ground].map((layers) => computeLuminance(palette, layers) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test("the contrast of #767676 on white is the published 4.54", () => {
  const palette = { ...LIGHT_PALETTE, textPrimary: "#767676", surfaceTop: "#FFFFFF" };
  expect(computeContrastRatio(palette, "textPrimary", ["surfaceTop"])).toBeCloseTo(4.54, 2);
});

describe.each([
  ["dark", DARK_PALETTE],
  ["light", LIGHT_PALETTE],
])("the %s palette", (_, palette) => {
  test.each(USAGES)("%s has a contrast of 4.5", (_name, textColors, grounds) => {
    const pairs = textColors.flatMap((text) =>
      grounds.map((ground) => ({
        text,
        ground,
        ratio: computeContrastRatio(palette, text, ground),
      })),
    );
    expect(pairs.filter(({ ratio }) => ratio < MIN_CONTRAST_RATIO)).toEqual([]);
  });
});
