export interface Palette {
  isDark: boolean;
  backgroundTop: string;
  backgroundBottom: string;
  surfaceTop: string;
  surfaceBottom: string;
  /** Tints the one surface that holds the next step. */
  surfaceHighlight: string;
  /** Recessed areas: the route canvas, thumbnails, tracks of bars. */
  surfaceInset: string;
  surfaceEdge: string;
  /** Translucent fill of secondary controls and pressed rows. */
  controlFill: string;
  divider: string;
  shadow: string;
  scrim: string;
  /** Also draws routes. */
  textPrimary: string;
  textSecondary: string;
  textTertiary: string;
  /** Text on a `textPrimary` or `danger` fill. */
  textInverse: string;
  /** The screen's one action. */
  accent: string;
  textOnAccent: string;
  /** Data from the file. */
  fileSource: string;
  /** Data from the health store. */
  workoutSource: string;
  /** Gaps and warnings. */
  warning: string;
  /** Spikes, errors and deletion. */
  danger: string;
  success: string;
}

export type ColorName = Exclude<keyof Palette, "isDark">;

export const DARK_PALETTE: Palette = {
  isDark: true,
  backgroundTop: "#1F242B",
  backgroundBottom: "#101215",
  surfaceTop: "#2A3038",
  surfaceBottom: "#20252B",
  surfaceHighlight: "#3E2C23",
  surfaceInset: "#1B1F24",
  surfaceEdge: "#FFFFFF1A",
  controlFill: "#FFFFFF14",
  divider: "#FFFFFF14",
  shadow: "#00000059",
  scrim: "#000000A6",
  textPrimary: "#EEEBE4",
  textSecondary: "#BCC1BD",
  textTertiary: "#9AA09D",
  textInverse: "#16181B",
  accent: "#FF7033",
  textOnAccent: "#1C0C04",
  fileSource: "#43C6B2",
  workoutSource: "#F484AC",
  warning: "#F2BE3C",
  danger: "#FF7F74",
  success: "#5CCB8A",
};

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  backgroundTop: "#EFEBE5",
  backgroundBottom: "#E0DBD3",
  surfaceTop: "#FFFFFF",
  surfaceBottom: "#F8F6F2",
  surfaceHighlight: "#FFEFE4",
  surfaceInset: "#F1EFEC",
  surfaceEdge: "#FFFFFF",
  controlFill: "#16181B12",
  divider: "#16181B17",
  shadow: "#3A2E1F24",
  scrim: "#16181B73",
  textPrimary: "#16181B",
  textSecondary: "#4F5558",
  textTertiary: "#5A6063",
  textInverse: "#FFFFFF",
  accent: "#F5652A",
  textOnAccent: "#1C0C04",
  fileSource: "#0A7365",
  workoutSource: "#B92C66",
  warning: "#8A5A00",
  danger: "#B4291E",
  success: "#1B7343",
};

/** Opacity of a colour used as the fill behind text or an icon of the same colour. */
export const TINT_OPACITY = 0.1;

/** `color` is #RRGGBB and `opacity` runs from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alphaHex = Math.round(opacity * 255)
    .toString(16)
    .padStart(2, "0");
  return `${color}${alphaHex}`;
}
