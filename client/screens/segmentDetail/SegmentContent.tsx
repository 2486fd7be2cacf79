import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Notice } from "@/components/feedback/Notice";
import { RouteView } from "@/components/route/RouteView";
import { ScrollScreen } from "@/components/surface/ScrollScreen";
import { Surface } from "@/components/surface/Surface";
import { useFormatter } from "@/hooks/useFormatter";
import type { SegmentInspection } from "@/lib/inspection/inspectSegment";
import type { ActivityType } from "@/lib/track/model";
import { joinCaption } from "@/locales/formatter";

import { SegmentCharts } from "./SegmentCharts";

const ROUTE_HEIGHT = 150;

interface SegmentContentProps {
  segment: SegmentInspection;
  activityType: ActivityType;
  isExcluded: boolean;
  footer: ReactNode;
}

export function SegmentContent({
  segment,
  activityType,
  isExcluded,
  footer,
}: SegmentContentProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatTimeRange } = useFormatter();
  const [markerIndex, setMarkerIndex] = useState<number | null>(null);
  const { timeRange, pointCount, distanceM } = segment.statistics;
  const distance = formatDistance(distanceM).text;
  // Memoized, so that scrubbing renders the marker and not the charts.
  const charts = useMemo(
    () => <SegmentCharts segment={segment} activityType={activityType} onScrub={setMarkerIndex} />,
    [segment, activityType],
  );
  // A deferred render yields between the charts, which together would block the UI.
  const deferredCharts = useDeferredValue<ReactNode>(charts, null);

  return (
    <ScrollScreen
      pinnedHeader={
        pointCount > 0 && (
          <Surface>
            <RouteView
              scene={segment}
              height={ROUTE_HEIGHT}
              markerIndex={markerIndex}
              accessibilityLabel={t("track.routeSummary", {
                distance,
                count: segment.problems.length,
              })}
            />
          </Surface>
        )
      }
      footer={footer}
    >
      <AppText variant="measurementSmall" color="textSecondary" isCentered>
        {joinCaption(
          timeRange && formatTimeRange(timeRange),
          t("track.pointCount", { count: pointCount }),
          distance,
        )}
      </AppText>
      {isExcluded && (
        <Notice
          tone="info"
          title={t("segment.excludedTitle")}
          message={t("fileDetail.segmentExcluded")}
        />
      )}
      {deferredCharts}
    </ScrollScreen>
  );
}
