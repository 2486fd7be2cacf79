import { useState, type ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { COLORS } from "./colors";
import { ControlPanel } from "./ControlPanel";

/** The control on a phone-size window. Its handle lies within the app's 16 pt side margin. */
export function ControlDrawer(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open dev control"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Pressable>
    );
  }
  return (
    <View style={styles.layer}>
      <Pressable
        role="button"
        aria-label="Close dev control"
        onPress={() => setIsOpen(false)}
        style={styles.scrim}
      />
      <ControlPanel style={styles.drawer} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { position: "absolute", top: "42%", right: 0, paddingVertical: 10, paddingHorizontal: 4 },
  grip: { width: 4, height: 32, borderRadius: 2, backgroundColor: "#80808099" },
  layer: { position: "absolute", inset: 0, flexDirection: "row" },
  scrim: { width: 56, backgroundColor: COLORS.scrim },
  drawer: { flex: 1, paddingHorizontal: 16, paddingVertical: 44, backgroundColor: COLORS.panel },
});
