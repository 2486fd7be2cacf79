import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { ListRow } from "@/components/surface/ListRow";
import { useFormatter } from "@/hooks/useFormatter";
import type { EditAction } from "@/lib/inspection/editActions";
import type { Segment } from "@/lib/track/types";
import { joinCaption } from "@/locales/formatter";

interface SegmentRowProps {
  segment: Segment;
  isExcluded: boolean;
  /** False for the last segment that is left. */
  canExclude: boolean;
  onEdit: (action: EditAction) => void;
  onPress: () => void;
}

export function SegmentRow({
  segment,
  isExcluded,
  canExclude,
  onEdit,
  onPress,
}: SegmentRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatTimeRange } = useFormatter();
  const { index: segmentIndex, timeRange, pointCount, distanceM } = segment;
  const title = t("track.segmentTitle", { number: segmentIndex + 1 });
  const figures = joinCaption(
    timeRange && formatTimeRange(timeRange),
    t("track.pointCount", { count: pointCount }),
    formatDistance(distanceM).text,
  );
  const buttonLabel = t(isExcluded ? "fileDetail.restoreSegment" : "fileDetail.dropSegment");
  const hasButton = isExcluded || canExclude;

  return (
    <ListRow
      icon={isExcluded ? "eye-off" : "git-commit"}
      title={title}
      titleColor={isExcluded ? "textTertiary" : undefined}
      description={isExcluded ? t("fileDetail.segmentExcluded") : figures}
      onPress={onPress}
      trailingIcon={hasButton ? undefined : "chevron-right"}
      trailing={
        hasButton && (
          <Button
            isCompact
            label={buttonLabel}
            accessibilityLabel={`${buttonLabel}: ${title}`}
            onPress={() =>
              onEdit({ type: isExcluded ? "restoreSegment" : "excludeSegment", segmentIndex })
            }
          />
        )
      }
    />
  );
}
