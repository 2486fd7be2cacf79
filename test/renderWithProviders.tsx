import { render } from "@testing-library/react-native";
import type { PropsWithChildren, ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { OverlayProvider } from "@/components/surface/Overlay";
import { FormatterProvider } from "@/context/FormatterContext";
import { ServicesContext } from "@/context/ServicesContext";

import { createTestServices } from "./createTestServices";

/** Renders one component with the contexts that shared components need. */
export async function renderWithProviders(element: ReactElement) {
  const services = await createTestServices();
  function Providers({ children }: PropsWithChildren) {
    return (
      <GestureHandlerRootView>
        <ErrorBoundary fallback={null}>
          <ServicesContext value={services}>
            <FormatterProvider units="metric">
              <OverlayProvider>{children}</OverlayProvider>
            </FormatterProvider>
          </ServicesContext>
        </ErrorBoundary>
      </GestureHandlerRootView>
    );
  }
  return render(element, { wrapper: Providers });
}
