import type { ReactElement } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { COLORS } from "./colors";

interface ControlGroupProps<Value extends string> {
  title: string;
  labels: Record<Value, string>;
  selectedValue?: Value;
  onSelect(value: Value): void;
}

export function ControlGroup<Value extends string>({
  title,
  labels,
  selectedValue,
  onSelect,
}: ControlGroupProps<Value>): ReactElement {
  return (
    <View style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.buttons}>
        {(Object.keys(labels) as Value[]).map((value) => (
          <Pressable
            key={value}
            role="button"
            onPress={() => onSelect(value)}
            style={({ pressed }) => [
              styles.button,
              value === selectedValue && styles.selectedButton,
              pressed && styles.pressedButton,
            ]}
          >
            <Text style={[styles.label, value === selectedValue && styles.selectedLabel]}>
              {labels[value]}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  title: { color: COLORS.secondaryText, fontSize: 12 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  button: {
    paddingHorizontal: 11,
    paddingVertical: 8,
    borderRadius: 8,
    backgroundColor: COLORS.control,
  },
  selectedButton: { backgroundColor: COLORS.text },
  pressedButton: { opacity: 0.7 },
  label: { color: COLORS.text, fontSize: 13 },
  selectedLabel: { color: COLORS.panel },
});
