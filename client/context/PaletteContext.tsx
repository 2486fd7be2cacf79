import {
  createContext,
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { Appearance as SystemAppearance, useColorScheme } from "react-native";

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "@/constants/palettes";
import type { Appearance } from "@/services/settings/settingsStore";

const PaletteContext = createContext(LIGHT_PALETTE);

/** Subscribes to the system's colour scheme once, instead of in every text and icon. */
export function PaletteProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: Appearance }>): ReactElement {
  // Also applies to what the system draws: the share sheet, the keyboard and header buttons.
  useEffect(
    () => SystemAppearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
    [appearance],
  );
  const systemScheme = useColorScheme();
  const scheme = appearance === "system" ? systemScheme : appearance;
  return (
    <PaletteContext value={scheme === "dark" ? DARK_PALETTE : LIGHT_PALETTE}>
      {children}
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
