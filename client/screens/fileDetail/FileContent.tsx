import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/feedback/Notice";
import { ProgressBar } from "@/components/feedback/ProgressBar";
import { RouteView } from "@/components/route/RouteView";
import { ListScreen } from "@/components/surface/ListScreen";
import { StatGrid } from "@/components/surface/StatGrid";
import { Subtitle } from "@/components/surface/Subtitle";
import { Surface } from "@/components/surface/Surface";
import type { ProblemFix } from "@/components/track/ProblemRow";
import { buildStats, getTrackFigures } from "@/components/track/trackStats";
import { useCollapsibleSection } from "@/components/track/useCollapsibleSection";
import { useDiagnosis } from "@/components/track/useDiagnosis";
import { useEditFile } from "@/hooks/useEditFile";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsSlow } from "@/hooks/useIsSlow";
import type { TrackInspection } from "@/lib/inspection/inspectTrack";
import type { Problem } from "@/lib/track/types";
import { joinCaption } from "@/locales/formatter";
import type { StoredFile } from "@/services/files/model";

import { buildEditSections } from "./buildEditSections";
import { FileFacts } from "./FileFacts";
import { SegmentRow } from "./SegmentRow";

const INITIAL_SEGMENT_COUNT = 5;

interface FileContentProps {
  file: StoredFile;
  inspection: TrackInspection;
  /** From 0 to 1 while `inspection` is computed again after an edit, and otherwise null. */
  updateProgress: number | null;
}

export function FileContent({ file, inspection, updateProgress }: FileContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { mutate: editFile, progressSheet } = useEditFile(file.id);
  const isUpdateSlow = useIsSlow(updateProgress !== null);
  const { statistics, spikes, segments, edits } = inspection;

  function getFix(problem: Problem): ProblemFix {
    const { kind, segmentIndex } = problem;
    if (kind === "spike") {
      return {
        label: t("fileDetail.removeSpike"),
        onPress: () => editFile({ type: "removeSpikes", spikes: [problem] }),
      };
    }
    if (segmentIndex !== null) {
      return {
        label: t("fileDetail.dropSegment"),
        onPress: () => editFile({ type: "excludeSegment", segmentIndex }),
      };
    }
    return t(`problems.${kind}.fileFix`);
  }

  const { problemSections, gapSections, highlightRange, listRef } = useDiagnosis({
    analysis: inspection,
    startMs: statistics.timeRange?.startMs,
    getFix,
    problemsAction:
      spikes.length > 1
        ? {
            label: t("fileDetail.removeAllSpikes"),
            onPress: () => editFile({ type: "removeSpikes", spikes }),
          }
        : undefined,
  });
  const segmentSections = useCollapsibleSection({
    key: "segments",
    title: t("fileDetail.segments"),
    rows: segments,
    initialRowCount: INITIAL_SEGMENT_COUNT,
    renderRow: (segment) => (
      <SegmentRow
        segment={segment}
        isExcluded={edits.excludedSegmentIndexes.includes(segment.index)}
        canExclude={segments.length - file.edits.excludedSegmentIndexes.length > 1}
        onEdit={editFile}
        onPress={() =>
          navigation.navigate("SegmentDetail", { fileId: file.id, segmentIndex: segment.index })
        }
      />
    ),
  });

  return (
    <ListScreen
      ref={listRef}
      before={
        <>
          <Subtitle
            text={joinCaption(
              t(`sports.${file.activityType}`),
              statistics.timeRange && formatter.formatDateTime(statistics.timeRange.startMs),
              t("track.pointCount", { count: statistics.pointCount }),
            )}
          />
          <Surface>
            <RouteView
              scene={inspection}
              highlightRange={highlightRange}
              accessibilityLabel={t("track.routeSummary", {
                distance: formatter.formatDistance(statistics.distanceM).text,
                count: inspection.problems.length,
              })}
            />
            <StatGrid
              stats={buildStats(getTrackFigures(statistics), file.activityType, formatter)}
            />
          </Surface>
          {file.warnings.map((warning) => (
            <Notice
              key={warning.code}
              tone="warning"
              title={t(`importing.warnings.${warning.code}.title`, { ...warning })}
              message={t(`importing.warnings.${warning.code}.message`)}
            />
          ))}
        </>
      }
      sections={[
        ...problemSections,
        ...buildEditSections(edits, editFile),
        ...segmentSections,
        ...gapSections,
      ]}
      after={<FileFacts file={file} />}
      footer={
        <>
          {isUpdateSlow && (
            <ProgressBar label={t("fileDetail.updating")} fraction={updateProgress ?? 0} />
          )}
          <Button
            variant="accent"
            icon="tool"
            label={t("fileDetail.useInRepair")}
            onPress={() => navigation.navigate("RepairSetup", { fileId: file.id })}
          />
          {progressSheet}
        </>
      }
    />
  );
}
