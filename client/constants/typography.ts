import { Archivo_400Regular } from "@expo-google-fonts/archivo/400Regular";
import { Archivo_600SemiBold } from "@expo-google-fonts/archivo/600SemiBold";
import { IBMPlexMono_400Regular } from "@expo-google-fonts/ibm-plex-mono/400Regular";
import { IBMPlexMono_500Medium } from "@expo-google-fonts/ibm-plex-mono/500Medium";
import { Oswald_600SemiBold } from "@expo-google-fonts/oswald/600SemiBold";
import type { TextStyle } from "react-native";

export const FONT_ASSETS = {
  Archivo_400Regular,
  Archivo_600SemiBold,
  IBMPlexMono_400Regular,
  IBMPlexMono_500Medium,
  Oswald_600SemiBold,
};

export const FONTS = {
  heading: "Oswald_600SemiBold",
  body: "Archivo_400Regular",
  bodyStrong: "Archivo_600SemiBold",
  mono: "IBMPlexMono_400Regular",
  monoStrong: "IBMPlexMono_500Medium",
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.heading, fontSize: 44, lineHeight: 56, letterSpacing: 0.4 },
  title: { fontFamily: FONTS.heading, fontSize: 28, lineHeight: 37 },
  header: {
    fontFamily: FONTS.heading,
    fontSize: 19,
    lineHeight: 26,
    letterSpacing: 0.4,
    textTransform: "uppercase",
  },
  label: {
    fontFamily: FONTS.heading,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1.3,
    textTransform: "uppercase",
  },
  button: { fontFamily: FONTS.bodyStrong, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.bodyStrong, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.body, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: FONTS.bodyStrong, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.body, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.bodyStrong, fontSize: 11, lineHeight: 15 },
  measurementLarge: { fontFamily: FONTS.monoStrong, fontSize: 20, lineHeight: 26 },
  measurement: { fontFamily: FONTS.monoStrong, fontSize: 14, lineHeight: 19 },
  measurementSmall: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
