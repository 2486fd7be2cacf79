import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/hooks/useFormatter";
import type { Gap } from "@/lib/track/types";
import { joinCaption } from "@/locales/formatter";

import { ListRow } from "../surface/ListRow";

const GAP_ICONS = {
  stop: "pause-circle",
  signalLoss: "pause-circle",
  sparseRecording: "more-horizontal",
  segmentBreak: "scissors",
} as const;

interface GapRowProps {
  gap: Gap;
  /** Seconds from the start of the recording; NaN if unknown. */
  elapsedSec: number;
  isSelected: boolean;
  onSelect: () => void;
}

/** A gap that is not a problem. */
export function GapRow({ gap, elapsedSec, isSelected, onSelect }: GapRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatElapsedTime, formatDistance, formatDuration } = useFormatter();
  const type = gap.kind === "timeGap" && gap.cause ? gap.cause : "segmentBreak";
  const name = t(`gaps.${type}`);
  return (
    <ListRow
      icon={GAP_ICONS[type]}
      title={
        elapsedSec >= 0
          ? t("track.nameAtTime", { name, time: formatElapsedTime(elapsedSec) })
          : name
      }
      description={joinCaption(
        gap.seconds !== null && gap.seconds >= 0 && formatDuration(gap.seconds),
        gap.meters !== null && formatDistance(gap.meters).text,
      )}
      isSelected={isSelected}
      onPress={onSelect}
    />
  );
}
