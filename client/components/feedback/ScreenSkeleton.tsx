import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DEFAULT_ROUTE_HEIGHT, RADIUS, SPACING } from "@/constants/layout";

import { RowGroup } from "../surface/RowGroup";
import { Surface } from "../surface/Surface";
import { Skeleton } from "./Skeleton";

interface ScreenSkeletonProps {
  /** Adds the outline of a route with statistics above the rows. */
  hasRoute?: boolean;
  rowCount: number;
}

export function ScreenSkeleton({ hasRoute, rowCount }: ScreenSkeletonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.container}>
      {hasRoute && (
        <Surface>
          <Skeleton height={DEFAULT_ROUTE_HEIGHT} radius={0} />
          <View style={styles.stats}>
            {[0, 1, 2, 3, 4, 5].map((index) => (
              <Skeleton key={index} height={40} width="30%" />
            ))}
          </View>
        </Surface>
      )}
      <Skeleton height={12} width={96} />
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton height={56} width={56} radius={RADIUS.thumbnail} />
            <View style={styles.lines}>
              <Skeleton height={14} width="55%" />
              <Skeleton height={10} width="40%" />
              <Skeleton height={10} width="70%" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.lg },
  stats: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md, padding: SPACING.lg },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  lines: { flex: 1, gap: SPACING.sm },
});
