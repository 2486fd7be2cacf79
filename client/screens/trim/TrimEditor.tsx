import clamp from "lodash/clamp";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/feedback/Notice";
import { RouteView } from "@/components/route/RouteView";
import { ScrollScreen } from "@/components/surface/ScrollScreen";
import { StatGrid } from "@/components/surface/StatGrid";
import { Surface } from "@/components/surface/Surface";
import { buildStats, getTrackFigures } from "@/components/track/trackStats";
import { useFormatter } from "@/hooks/useFormatter";
import type { TrimInspection } from "@/lib/inspection/inspectForTrim";
import type { IndexRange } from "@/lib/ranges";
import type { ActivityType } from "@/lib/track/model";
import { getRangeStatistics } from "@/lib/track/profile";

import { createTrimAxis } from "./trimAxis";
import { TrimSlider } from "./TrimSlider";

const ROUTE_HEIGHT = 190;

interface TrimEditorProps {
  inspection: TrimInspection;
  activityType: ActivityType;
  savedRange: IndexRange | null;
  isSaving: boolean;
  /** Receives null if nothing is trimmed. */
  onSave: (range: IndexRange | null) => void;
}

export function TrimEditor({
  inspection,
  activityType,
  savedRange,
  isSaving,
  onSave,
}: TrimEditorProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { profile } = inspection;
  const { recordCount } = profile;
  const [range, setRange] = useState(savedRange ?? { startIndex: 0, endIndex: recordCount });
  const [markerIndex, setMarkerIndex] = useState<number | null>(null);
  const axis = createTrimAxis(profile, formatter);
  const statistics = getRangeStatistics(profile, range);
  const lastIndex = range.endIndex - 1;
  const isWhole = range.startIndex === 0 && range.endIndex === recordCount;
  const canTrim = axis.maximum > 0;

  function moveStart(index: number): void {
    const startIndex = clamp(index, 0, lastIndex - 1);
    setRange({ ...range, startIndex });
    setMarkerIndex(startIndex);
  }

  function moveEnd(index: number): void {
    const newLastIndex = clamp(index, range.startIndex + 1, recordCount - 1);
    setRange({ ...range, endIndex: newLastIndex + 1 });
    setMarkerIndex(newLastIndex);
  }

  return (
    <ScrollScreen
      pinnedHeader={
        <Surface>
          <RouteView
            scene={inspection}
            height={ROUTE_HEIGHT}
            trimRange={range}
            markerIndex={markerIndex}
            accessibilityLabel={t("trim.routeSummary", {
              distance: formatter.formatDistance(statistics.distanceM).text,
            })}
          />
        </Surface>
      }
      footer={
        canTrim && (
          <Button
            variant="accent"
            icon="check"
            label={t("trim.save")}
            isBusy={isSaving}
            onPress={() => onSave(isWhole ? null : range)}
          />
        )
      }
    >
      {canTrim ? (
        <Surface isPadded>
          <TrimSlider
            edge="start"
            axis={axis}
            index={range.startIndex}
            limitIndex={lastIndex}
            onChange={moveStart}
          />
          <TrimSlider
            edge="end"
            axis={axis}
            index={lastIndex}
            limitIndex={range.startIndex}
            onChange={moveEnd}
          />
        </Surface>
      ) : (
        <Notice tone="info" title={t("trim.tooShortTitle")} message={t("trim.tooShortMessage")} />
      )}
      <Surface>
        <StatGrid
          stats={[
            ...buildStats(getTrackFigures(statistics), activityType, formatter),
            { label: t("stats.points"), value: formatter.formatInteger(statistics.pointCount) },
          ]}
        />
      </Surface>
      <AppText variant="caption" color="textTertiary" isCentered>
        {t("trim.hint")}
      </AppText>
    </ScrollScreen>
  );
}
