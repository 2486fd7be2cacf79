import type { ReactElement } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { usePendingDialogs } from "../session/systemDialog";
import { COLORS } from "./colors";

function DialogButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
    >
      <Text style={styles.buttonLabel}>{label}</Text>
    </Pressable>
  );
}

export function SystemDialogHost(): ReactElement | null {
  const dialog = usePendingDialogs(({ dialogs }) => dialogs[0]);
  if (!dialog) return null;
  return (
    <View style={styles.scrim}>
      <View role="alertdialog" aria-modal aria-label={dialog.title} style={styles.dialog}>
        <View style={styles.content}>
          <Text style={styles.title}>{dialog.title}</Text>
          <Text style={styles.message}>{dialog.message}</Text>
          <Text style={styles.footnote}>Stand-in for a system screen</Text>
        </View>
        <View style={styles.buttons}>
          <DialogButton label={dialog.cancelLabel} onPress={() => dialog.resolve(false)} />
          <DialogButton label={dialog.confirmLabel} onPress={() => dialog.resolve(true)} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: COLORS.scrim,
  },
  dialog: { width: 288, borderRadius: 16, overflow: "hidden", backgroundColor: COLORS.panel },
  content: { padding: 20, gap: 8, alignItems: "center" },
  title: { color: COLORS.text, fontSize: 17, fontWeight: "600" },
  message: { color: COLORS.text, fontSize: 14, lineHeight: 19, textAlign: "center" },
  footnote: { color: COLORS.secondaryText, fontSize: 11 },
  buttons: { flexDirection: "row", gap: 1, paddingTop: 1, backgroundColor: COLORS.divider },
  button: {
    flex: 1,
    minHeight: 46,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: COLORS.panel,
  },
  pressedButton: { backgroundColor: COLORS.control },
  buttonLabel: { color: COLORS.link, fontSize: 16 },
});
