import { t } from "i18next";

import { Button } from "@/components/controls/Button";
import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/surface/ListRow";
import type { ListItem, ListSection } from "@/components/surface/ListScreen";
import type { EditAction } from "@/lib/inspection/editActions";
import type { TrackEdits } from "@/lib/track/types";

/** Lists the trim and the removed spikes, each with Undo. A dropped segment has its own row. */
export function buildEditSections(
  edits: TrackEdits,
  onEdit: (action: EditAction) => void,
): ListSection[] {
  function buildItem(icon: IconName, title: string, undoAction: EditAction): ListItem {
    const label = t("common.undo");
    return {
      key: undoAction.type,
      render: () => (
        <ListRow
          icon={icon}
          title={title}
          trailing={
            <Button
              isCompact
              label={label}
              accessibilityLabel={`${label}: ${title}`}
              onPress={() => onEdit(undoAction)}
            />
          }
        />
      ),
    };
  }

  const data: ListItem[] = [];
  const spikeCount = edits.removedSpikes.length;
  if (spikeCount > 0) {
    data.push(
      buildItem("zap-off", t("fileDetail.spikesRemoved", { count: spikeCount }), {
        type: "restoreSpikes",
      }),
    );
  }
  if (edits.trim)
    data.push(buildItem("crop", t("fileDetail.trimmed"), { type: "trim", range: null }));
  return data.length > 0 ? [{ key: "edits", title: t("fileDetail.edits"), data }] : [];
}
