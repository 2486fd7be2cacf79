import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/constants/palettes";

import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";

export interface RowContentProps {
  title: string;
  description?: string;
  icon?: IconName;
  iconColor?: ColorName;
  titleColor?: ColorName;
}

export function RowContent({
  title,
  description,
  icon,
  iconColor = "textSecondary",
  titleColor,
}: RowContentProps): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {!!description && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 2 } });
