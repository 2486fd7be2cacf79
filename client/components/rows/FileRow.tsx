import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/hooks/useFormatter";
import { joinCaption } from "@/locales/formatter";
import type { StoredFile } from "@/services/files/model";

import { ActivityRow, type ActivityRowProps } from "./ActivityRow";

export function FileRow({
  file,
  ...rowProps
}: { file: StoredFile } & Partial<ActivityRowProps>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDistance } = useFormatter();
  const { thumbnail, timeRange, distanceM, pointCount, problemCount } = file.summary;
  return (
    <ActivityRow
      thumbnail={thumbnail}
      title={file.name}
      caption={joinCaption(
        t(`sports.${file.activityType}`),
        timeRange ? formatDateTime(timeRange.startMs) : t("track.noTimes"),
      )}
      measurements={joinCaption(
        formatDistance(distanceM).text,
        t("track.pointCount", { count: pointCount }),
      )}
      badge={
        problemCount > 0
          ? { label: t("track.problemCount", { count: problemCount }), color: "warning" }
          : null
      }
      {...rowProps}
    />
  );
}
