import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";

import { Sheet } from "../surface/Sheet";
import { Button } from "./Button";
import { TextField } from "./TextField";

interface TextInputSheetProps {
  title: string;
  label: string;
  initialText: string;
  inputProps?: TextInputProps;
  /** Returns the message to show beside the field, or undefined for valid text. */
  findError: (text: string) => string | undefined;
  isBusy?: boolean;
  onSubmit: (text: string) => void;
  onDismiss: () => void;
}

/** A form of one text field. */
export function TextInputSheet({
  title,
  label,
  initialText,
  inputProps,
  findError,
  isBusy,
  onSubmit,
  onDismiss,
}: TextInputSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errorMessage = findError(text);

  function submitText(): void {
    setHasSubmitted(true);
    if (!errorMessage) onSubmit(text);
  }

  return (
    <Sheet
      title={title}
      isLocked={text !== initialText}
      onDismiss={onDismiss}
      actions={
        <>
          <Button variant="accent" label={t("common.save")} isBusy={isBusy} onPress={submitText} />
          <Button label={t("common.cancel")} onPress={onDismiss} />
        </>
      }
    >
      {/* Uncontrolled, because props cross the overlay's portal one render late. */}
      <TextField
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        label={label}
        defaultValue={initialText}
        errorMessage={hasSubmitted ? errorMessage : undefined}
        onChangeText={setText}
        onSubmitEditing={submitText}
        {...inputProps}
      />
    </Sheet>
  );
}
