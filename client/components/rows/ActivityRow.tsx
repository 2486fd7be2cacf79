import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";

import { AppText } from "../AppText";
import { SwipeToDelete } from "../controls/SwipeToDelete";
import { Badge, type BadgeProps } from "../feedback/Badge";
import { Icon, type IconName } from "../Icon";
import { RouteThumbnail } from "../route/RouteThumbnail";
import { RowPressable } from "../surface/RowPressable";

export interface ActivityRowProps {
  thumbnail: string | null;
  /** Shown in place of a missing thumbnail. */
  icon?: IconName;
  title: string;
  caption: string;
  measurements?: string;
  badge?: BadgeProps | null;
  hasChevron?: boolean;
  onPress?: () => void;
  /** Offered by a swipe, a long press and a screen reader action. */
  onDelete?: () => void;
}

/** A file, a workout or a repair in a list. */
export function ActivityRow({
  thumbnail,
  icon,
  title,
  caption,
  measurements,
  badge,
  hasChevron,
  onPress,
  onDelete,
}: ActivityRowProps): ReactNode {
  const { t } = useTranslation();
  const renderRow = (isSwiped: boolean): ReactElement => (
    <RowPressable
      aria-label={[title, caption, measurements, badge?.label].filter(Boolean).join(". ")}
      disabled={isSwiped}
      onPress={onPress && (() => onPress())}
      onLongPress={onDelete}
      accessibilityActions={onDelete && [{ name: "delete", label: t("common.delete") }]}
      onAccessibilityAction={onDelete}
    >
      <RouteThumbnail path={thumbnail} icon={icon} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {badge && <Badge {...badge} />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        {measurements && (
          <AppText variant="measurementSmall" color="textSecondary">
            {measurements}
          </AppText>
        )}
      </View>
      {hasChevron && <Icon name="chevron-right" size={18} color="textTertiary" />}
    </RowPressable>
  );
  return onDelete ? (
    <SwipeToDelete onDelete={onDelete}>{renderRow}</SwipeToDelete>
  ) : (
    renderRow(false)
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
  titleLine: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.sm },
  title: { flex: 1 },
});
