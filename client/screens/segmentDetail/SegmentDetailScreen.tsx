import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/controls/Button";
import { PendingScreen } from "@/components/feedback/PendingScreen";
import { useFile, useFileComputation } from "@/hooks/fileQueries";
import { useEditFile } from "@/hooks/useEditFile";
import { inspectSegment } from "@/lib/inspection/inspectSegment";
import { NO_EDITS } from "@/lib/track/types";
import type { ScreenProps } from "@/navigation/types";

import { SegmentContent } from "./SegmentContent";

export function SegmentDetailScreen({ route }: ScreenProps<"SegmentDetail">): ReactElement {
  const { t } = useTranslation();
  const { fileId, segmentIndex } = route.params;
  const fileQuery = useFile(fileId);
  const file = fileQuery.data;
  const segmentQuery = useFileComputation(
    // Only the removed spikes affect a segment, so other edits reuse the result.
    file && { ...file, edits: { ...NO_EDITS, removedSpikes: file.edits.removedSpikes } },
    ["segment", segmentIndex],
    (track, activityType, edits, task) =>
      inspectSegment(track, segmentIndex, activityType, edits, task),
  );
  const editing = useEditFile(fileId);

  if (!file || !segmentQuery.data) {
    return (
      <PendingScreen
        queries={[fileQuery, segmentQuery]}
        errorTitle={t("fileDetail.errorTitle")}
        layout="route"
        progress={segmentQuery.progress}
      />
    );
  }
  const { excludedSegmentIndexes } = file.edits;
  const isExcluded = excludedSegmentIndexes.includes(segmentIndex);
  const isLastIncluded =
    !isExcluded && segmentQuery.data.segmentCount - excludedSegmentIndexes.length === 1;
  return (
    <>
      <SegmentContent
        segment={segmentQuery.data}
        activityType={file.activityType}
        isExcluded={isExcluded}
        footer={
          <>
            {isLastIncluded && (
              <AppText variant="caption" color="textTertiary" isCentered>
                {t("segment.lastSegment")}
              </AppText>
            )}
            <Button
              isDisabled={isLastIncluded}
              icon={isExcluded ? "eye" : "eye-off"}
              label={t(isExcluded ? "segment.include" : "segment.exclude")}
              isBusy={editing.isPending}
              onPress={() =>
                editing.mutate({
                  type: isExcluded ? "restoreSegment" : "excludeSegment",
                  segmentIndex,
                })
              }
            />
          </>
        }
      />
      {editing.progressSheet}
    </>
  );
}
