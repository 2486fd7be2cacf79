import type { ReactElement } from "react";

import type { IconName } from "../Icon";
import { ListRow } from "./ListRow";
import { RowGroup } from "./RowGroup";
import { Sheet } from "./Sheet";

export interface MenuItem {
  title: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onSelect: () => void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onDismiss: () => void;
}

/** Dismisses itself before it calls an item's `onSelect`. */
export function MenuSheet({ title, items, onDismiss }: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <RowGroup>
        {items.map(({ isDestructive, onSelect, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            iconColor={isDestructive ? "danger" : undefined}
            titleColor={isDestructive ? "danger" : undefined}
            onPress={() => {
              onDismiss();
              onSelect();
            }}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
