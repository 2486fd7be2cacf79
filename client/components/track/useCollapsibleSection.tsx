import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListSection } from "../surface/ListScreen";
import { ListRow } from "../surface/ListRow";

/** Rows that one press adds. Even the item list of 100,000 gaps would block the UI. */
const PAGE_ROW_COUNT = 100;

interface CollapsibleSection<Row> {
  key: string;
  title: string;
  rows: Row[];
  /** Rows shown while collapsed. */
  initialRowCount: number;
  renderRow: (row: Row) => ReactElement;
  action?: ListSection["action"];
}

/** Returns a section that shows its first rows and more on request, or none without rows. */
export function useCollapsibleSection<Row>({
  key,
  title,
  rows,
  initialRowCount,
  renderRow,
  action,
}: CollapsibleSection<Row>): ListSection[] {
  const { t } = useTranslation();
  const [pageCount, setPageCount] = useState(0);
  if (rows.length === 0) return [];

  const visibleRows = rows.slice(0, initialRowCount + pageCount * PAGE_ROW_COUNT);
  const hiddenCount = rows.length - visibleRows.length;
  const data = visibleRows.map((row, index) => ({
    key: `${key}-${index}`,
    render: () => renderRow(row),
  }));
  if (hiddenCount > 0) {
    const count = Math.min(hiddenCount, PAGE_ROW_COUNT);
    const label =
      visibleRows.length === 0
        ? t("track.showRows", { count: hiddenCount })
        : t("track.showMore", { count });
    data.push({
      key: `${key}-more`,
      render: () => (
        <ListRow
          title={label}
          titleColor="textSecondary"
          trailingIcon="chevron-down"
          onPress={() => setPageCount(pageCount + 1)}
        />
      ),
    });
  }
  const collapseAction = { label: t("track.showLess"), onPress: () => setPageCount(0) };
  return [{ key, title, data, action: pageCount > 0 ? collapseAction : action }];
}
