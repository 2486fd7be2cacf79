import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";

import { Icon, type IconName } from "../Icon";
import { RowContent, type RowContentProps } from "./RowContent";
import { RowPressable } from "./RowPressable";

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  isSelected?: boolean;
  /** Tells where a press leads. */
  trailingIcon?: IconName;
  /** A control beside the row, pressed and focused separately. */
  trailing?: ReactNode;
}

export function ListRow({
  onPress,
  isSelected,
  trailingIcon,
  trailing,
  ...content
}: ListRowProps): ReactElement {
  const { title, description } = content;
  return (
    <RowPressable
      aria-label={description ? `${title}. ${description}` : title}
      isSelected={isSelected}
      onPress={onPress && (() => onPress())}
      sibling={trailing && <View style={styles.trailing}>{trailing}</View>}
    >
      <RowContent {...content} />
      {trailingIcon && <Icon name={trailingIcon} size={18} color="textTertiary" />}
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  trailing: { justifyContent: "center", paddingRight: SPACING.lg, maxWidth: "45%" },
});
