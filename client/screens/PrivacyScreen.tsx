import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/surface/ListRow";
import { RowGroup } from "@/components/surface/RowGroup";
import { ScrollScreen } from "@/components/surface/ScrollScreen";

const TOPICS = [
  { key: "local", icon: "smartphone" },
  { key: "reading", icon: "eye" },
  { key: "writing", icon: "edit-3" },
  { key: "exports", icon: "share" },
  { key: "analytics", icon: "bar-chart-2" },
  { key: "deletion", icon: "trash-2" },
] as const;

/** Also the privacy rationale that Health Connect links to. */
export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <RowGroup>
        {TOPICS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`privacy.${key}.title`)}
            description={t(`privacy.${key}.description`)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
