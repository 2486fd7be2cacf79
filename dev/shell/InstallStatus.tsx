import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import { useInstallStatus } from "../session/loadDevServices";
import { COLORS } from "./colors";

export function InstallStatus(): ReactElement | null {
  const status = useInstallStatus();
  return status ? <Text style={styles.status}>{status}</Text> : null;
}

const styles = StyleSheet.create({
  status: {
    position: "absolute",
    bottom: 64,
    alignSelf: "center",
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 16,
    backgroundColor: COLORS.panel,
    color: COLORS.secondaryText,
    fontVariant: ["tabular-nums"],
  },
});
