import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { Fragment, type ComponentType, type PropsWithChildren, type ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { App } from "./App";
import { initializeI18n } from "./locales/i18n";
import type { Services } from "./services/services";

interface AppRegistration {
  loadServices: () => Promise<Services>;
  /** Rendered around the app. */
  Wrapper?: ComponentType<PropsWithChildren>;
}

export function registerApp({ loadServices, Wrapper = Fragment }: AppRegistration): void {
  void preventAutoHideAsync();
  initializeI18n();
  registerRootComponent(function Root(): ReactElement {
    return (
      <SafeAreaProvider>
        <Wrapper>
          <App loadServices={loadServices} />
        </Wrapper>
      </SafeAreaProvider>
    );
  });
}
