import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/constants/layout";
import { usePalette } from "@/context/PaletteContext";

import { Divider } from "./Divider";

interface RowGroupItemProps {
  index: number;
  rowCount: number;
}

/** One row's share of a RowGroup, for virtualized lists, whose rows have no common parent. */
export function RowGroupItem({
  index,
  rowCount,
  children,
}: PropsWithChildren<RowGroupItemProps>): ReactElement {
  const palette = usePalette();
  const isFirst = index === 0;
  const isLast = index === rowCount - 1;
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: palette.surfaceTop },
        isFirst && styles.first,
        isLast && [styles.last, { boxShadow: `0 14px 20px -8px ${palette.shadow}` }],
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { overflow: "hidden" },
  first: { borderTopLeftRadius: RADIUS.surface, borderTopRightRadius: RADIUS.surface },
  last: { borderBottomLeftRadius: RADIUS.surface, borderBottomRightRadius: RADIUS.surface },
});
