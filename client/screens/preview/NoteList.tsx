import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/surface/ListRow";
import { RowGroup } from "@/components/surface/RowGroup";
import { Section } from "@/components/surface/Section";
import type { RepairNote } from "@/lib/repair/types";

const NOTE_ICONS: Record<RepairNote["code"], IconName> = {
  clippedPoints: "scissors",
  pausedPoints: "pause-circle",
  untimedPoints: "clock",
  removedSpikes: "zap-off",
  filledGaps: "git-merge",
  estimatedTimes: "clock",
  reducedRoute: "minimize-2",
};

export function NoteList({ notes }: { notes: RepairNote[] }): ReactElement | null {
  const { t } = useTranslation();
  if (notes.length === 0) return null;
  return (
    <Section title={t("preview.changes")}>
      <RowGroup>
        {notes.map((note) => {
          const count = "count" in note ? note.count : "pointCount" in note ? note.pointCount : 0;
          return (
            <ListRow
              key={note.code}
              icon={NOTE_ICONS[note.code]}
              title={t(`notes.${note.code}.title`, { count })}
              description={t(`notes.${note.code}.description`)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
