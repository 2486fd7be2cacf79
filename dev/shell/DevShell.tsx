import type { PropsWithChildren, ReactElement } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";

import { useIsControlHidden, useScenario } from "../session/scenario";
import { COLORS } from "./colors";
import { ControlDrawer } from "./ControlDrawer";
import { ControlPanel } from "./ControlPanel";
import { InstallStatus } from "./InstallStatus";
import { PhoneFrame } from "./PhoneFrame";
import { SystemBars } from "./SystemBars";
import { SystemDialogHost } from "./SystemDialogHost";

const MIN_WIDE_WINDOW_WIDTH = 780;

/** Surrounds the app with the dev control and the stand-ins for system UI. */
export function DevShell({ children }: PropsWithChildren): ReactElement {
  const { width } = useWindowDimensions();
  const { control, insets } = useScenario();
  const isControlVisible = !useIsControlHidden() && control === "visible";
  const isBrowser = Platform.OS === "web";
  const isWide = isBrowser && width >= MIN_WIDE_WINDOW_WIDTH;
  return (
    <View style={[styles.root, isWide && styles.wideRoot]}>
      <PhoneFrame isVisible={isWide}>
        {children}
        {(isWide || (isBrowser && insets === "phone")) && <SystemBars />}
        <InstallStatus />
        <SystemDialogHost />
      </PhoneFrame>
      {isControlVisible && (isWide ? <ControlPanel style={styles.sidePanel} /> : <ControlDrawer />)}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  wideRoot: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 40,
    paddingVertical: 12,
    backgroundColor: COLORS.desktop,
  },
  sidePanel: { width: 290, maxHeight: "100%", flexGrow: 0 },
});
