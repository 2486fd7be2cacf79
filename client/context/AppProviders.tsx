import { StatusBar } from "expo-status-bar";
import { useSyncExternalStore, type PropsWithChildren, type ReactElement } from "react";

import { ToastHost } from "@/components/feedback/Toast";
import { OverlayProvider } from "@/components/surface/Overlay";
import type { Services } from "@/services/services";

import { FormatterProvider } from "./FormatterContext";
import { PaletteProvider, usePalette } from "./PaletteContext";
import { ServicesContext } from "./ServicesContext";

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const { subscribe, getSnapshot } = services.settings;
  const { appearance, units } = useSyncExternalStore(subscribe, getSnapshot);
  return (
    <ServicesContext value={services}>
      <PaletteProvider appearance={appearance}>
        <FormatterProvider units={units}>
          <ThemedStatusBar />
          <OverlayProvider>{children}</OverlayProvider>
          <ToastHost />
        </FormatterProvider>
      </PaletteProvider>
    </ServicesContext>
  );
}

function ThemedStatusBar(): ReactElement {
  return <StatusBar style={usePalette().isDark ? "light" : "dark"} />;
}
