import Feather from "@expo/vector-icons/Feather";
import { QueryClientProvider, useQuery } from "@tanstack/react-query";
import { loadAsync as loadFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { FONT_ASSETS } from "./constants/typography";
import { AppProviders } from "./context/AppProviders";
import { PaletteProvider } from "./context/PaletteContext";
import { createQueryClient } from "./hooks/queryClient";
import { selectHealthStoreWording } from "./locales/i18n";
import { RootNavigator } from "./navigation/RootNavigator";
import { FatalErrorScreen } from "./screens/FatalErrorScreen";
import type { Services } from "./services/services";

interface AppProps {
  loadServices: () => Promise<Services>;
}

export function App({ loadServices }: AppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        {/* The error screen needs a palette before the settings have loaded. */}
        <PaletteProvider appearance="system">
          <Launcher loadServices={loadServices} />
        </PaletteProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen up until the fonts and the services have loaded or failed. */
function Launcher({ loadServices }: AppProps): ReactElement | null {
  const launch = useQuery({
    queryKey: ["launch"],
    staleTime: "static",
    queryFn: async () => {
      const [services] = await Promise.all([
        loadServices(),
        loadFonts({ ...FONT_ASSETS, ...Feather.font }),
      ]);
      selectHealthStoreWording(services.healthStore.name);
      return services;
    },
  });

  useEffect(() => {
    if (!launch.isPending) hideSplashScreen();
  }, [launch.isPending]);

  if (launch.isPending) return null;
  if (launch.isError)
    return (
      <FatalErrorScreen error={launch.error} resetErrorBoundary={() => void launch.refetch()} />
    );
  return (
    <ErrorBoundary FallbackComponent={FatalErrorScreen}>
      <AppProviders services={launch.data}>
        <RootNavigator />
      </AppProviders>
    </ErrorBoundary>
  );
}
