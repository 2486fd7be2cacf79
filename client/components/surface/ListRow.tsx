import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import type { ColorName } from "@/constants/palettes";

import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";
import { RowPressable } from "./RowPressable";

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  iconColor?: ColorName;
  titleColor?: ColorName;
  onPress?: () => void;
  isSelected?: boolean;
  /** Tells where a press leads. */
  trailingIcon?: IconName;
  /** A control beside the row, pressed and focused separately. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  description,
  icon,
  iconColor = "textSecondary",
  titleColor,
  onPress,
  isSelected,
  trailingIcon,
  trailing,
}: ListRowProps): ReactElement {
  return (
    <View style={styles.container}>
      <RowPressable
        aria-label={description ? `${title}. ${description}` : title}
        isSelected={isSelected}
        onPress={onPress && (() => onPress())}
      >
        {icon && <Icon name={icon} color={iconColor} />}
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={titleColor}>
            {title}
          </AppText>
          {description && (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
        {trailingIcon && <Icon name={trailingIcon} size={18} color="textTertiary" />}
      </RowPressable>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row" },
  text: { flex: 1, gap: 2 },
  trailing: { justifyContent: "center", paddingRight: SPACING.lg, maxWidth: "45%" },
});
