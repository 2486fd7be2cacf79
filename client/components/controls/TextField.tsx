import type { ReactElement } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { BUTTON_HEIGHT, RADIUS, SPACING } from "@/constants/layout";
import { FONTS } from "@/constants/typography";
import { usePalette } from "@/context/PaletteContext";

import { AppText } from "../AppText";

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string;
}

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance={palette.isDark ? "dark" : "light"}
        selectionColor={palette.accent}
        style={[
          styles.input,
          {
            color: palette.textPrimary,
            backgroundColor: palette.surfaceInset,
            borderColor: errorMessage ? palette.danger : palette.textTertiary,
          },
        ]}
        {...inputProps}
      />
      {errorMessage && (
        <AppText role="alert" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.thumbnail,
    borderWidth: 1,
    fontFamily: FONTS.body,
    fontSize: 17,
  },
});
