import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { RADIUS, SPACING } from "@/constants/layout";
import { applyOpacity, type ColorName } from "@/constants/palettes";
import { usePalette } from "@/context/PaletteContext";
import { useFormatter } from "@/hooks/useFormatter";
import { layoutTimelines, type TimelineBar } from "@/lib/drawing/timelineLayout";
import type { RepairTimelines } from "@/lib/repair/types";

import { AppText } from "../AppText";
import { Surface } from "../surface/Surface";
import { ChartHeader } from "./ChartHeader";

const BAR_HEIGHT = 10;
const SOURCE_COLORS = {
  file: "fileSource",
  workout: "workoutSource",
} as const satisfies Record<string, ColorName>;

function getBarStyle({ left, width }: TimelineBar): ViewStyle {
  return { left: `${left * 100}%`, width: `${width * 100}%` };
}

/** A card with the file's and the workout's time on one axis. Renders nothing without either. */
export function Timelines({ timelines }: { timelines: RepairTimelines }): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDate, formatDuration, formatPercent, formatTimeRange } = useFormatter();
  const rows = (["file", "workout"] as const).flatMap((source) => {
    const range = timelines[source];
    return range ? [{ source, range, date: formatDate(range.startMs) }] : [];
  });
  if (rows.length === 0) return null;

  const { bars, overlap, separationSec } = layoutTimelines(rows.map(({ range }) => range));
  const isOnOneDate = rows.every(({ date }) => date === rows[0].date);
  const [firstCaption, secondCaption] = rows.map(({ source, range, date }) => (
    <View accessible key={source} style={styles.caption}>
      <AppText variant="captionStrong" color={SOURCE_COLORS[source]}>
        {t(`drawing.timelines.${source}`)}
      </AppText>
      <AppText variant="measurementSmall" color="textSecondary">
        {isOnOneDate ? formatTimeRange(range) : `${date}, ${formatTimeRange(range)}`}
      </AppText>
    </View>
  ));
  const overlapColors = {
    backgroundColor: palette.controlFill,
    borderColor: applyOpacity(palette.textPrimary, 0.5),
  };

  return (
    <Surface isPadded>
      <ChartHeader title={t("drawing.timelines.title")}>
        {separationSec !== null && (
          <AppText variant="caption" color="warning">
            {t("drawing.timelines.noOverlap", { duration: formatDuration(separationSec) })}
          </AppText>
        )}
        {separationSec === null && timelines.overlapFraction !== null && (
          <AppText variant="caption">
            {t("drawing.timelines.overlap", { percent: formatPercent(timelines.overlapFraction) })}
          </AppText>
        )}
      </ChartHeader>
      <View style={styles.body}>
        {firstCaption}
        <View style={styles.tracks}>
          {overlap && (
            <View
              testID="timelines-overlap"
              style={[styles.overlap, overlapColors, getBarStyle(overlap)]}
            />
          )}
          {rows.map(({ source }, index) => (
            <View key={source} style={[styles.bar, { backgroundColor: palette.surfaceInset }]}>
              <View
                style={[
                  styles.bar,
                  getBarStyle(bars[index]),
                  { backgroundColor: palette[SOURCE_COLORS[source]] },
                ]}
              />
            </View>
          ))}
        </View>
        {secondCaption}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.xs },
  caption: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  tracks: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  bar: { height: BAR_HEIGHT, borderRadius: RADIUS.pill },
  overlap: { position: "absolute", top: 0, bottom: 0, borderLeftWidth: 1, borderRightWidth: 1 },
});
