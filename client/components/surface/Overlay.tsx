import { Portal, PortalHost, PortalProvider } from "@gorhom/portal";
import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";

import { useAndroidBack } from "@/hooks/useAndroidBack";

const HOST_NAME = "overlay";

const useOverlayCount = create(() => 0);

/** Hosts overlays above `children`, and hides `children` from screen readers while one is open. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const hasOverlay = useOverlayCount((count) => count > 0);
  return (
    <PortalProvider shouldAddRootHost={false}>
      <View aria-hidden={hasOverlay} collapsable={false} style={styles.content}>
        {children}
      </View>
      <PortalHost name={HOST_NAME} />
    </PortalProvider>
  );
}

/**
 * Covers the whole app while mounted. It is a view and not a native modal, because iOS refuses to
 * present the picker, the share sheet or a permission prompt while a modal is being dismissed.
 * Its children are outside the navigation context.
 */
export function Overlay({
  onDismiss,
  children,
}: PropsWithChildren<{ onDismiss: () => void }>): ReactElement {
  const navigation = useContext(NavigationContext);
  useAndroidBack(onDismiss);
  // A link or an opened file can push another screen underneath.
  useEffect(() => navigation?.addListener("blur", onDismiss), [navigation, onDismiss]);
  useEffect(() => {
    useOverlayCount.setState((count) => count + 1);
    return () => useOverlayCount.setState((count) => count - 1);
  }, []);

  return (
    <Portal hostName={HOST_NAME}>
      <View role="dialog" onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
