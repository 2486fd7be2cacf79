import { Platform } from "react-native";

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { thumbnail: 12, option: 16, surface: 20, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const DEFAULT_ROUTE_HEIGHT = 236;

/** On iOS, content scrolls under the header and the tab bar. On Android both are opaque. */
export const HAS_BLURRED_BARS = Platform.OS === "ios";
