import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "@/constants/palettes";

/** The user's override of the system's colour scheme. */
export const AppearanceContext = createContext<"system" | "dark" | "light">("system");

export function usePalette(): Palette {
  const appearance = useContext(AppearanceContext);
  const systemScheme = useColorScheme();
  const scheme = appearance === "system" ? systemScheme : appearance;
  return scheme === "dark" ? DARK_PALETTE : LIGHT_PALETTE;
}
