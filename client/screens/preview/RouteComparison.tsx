import { useCallback, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { PillGroup } from "@/components/controls/PillGroup";
import { RouteView, type RouteScene } from "@/components/route/RouteView";
import { Surface } from "@/components/surface/Surface";
import { SPACING } from "@/constants/layout";
import { useFormatter } from "@/hooks/useFormatter";
import { useTaskResult } from "@/hooks/useTaskResult";
import type { ReadyRepair } from "@/lib/repair/types";
import type { TaskContext } from "@/lib/task";
import { analyzeTrack } from "@/lib/track/analyzeTrack";
import type { WorkoutRecording } from "@/lib/workout/model";

const VERSIONS = ["before", "after"] as const;

interface RouteComparisonProps {
  plan: ReadyRepair;
  recording: WorkoutRecording | null;
}

/** The route that will be written, with a switch to the original's if it has one. */
export function RouteComparison({ plan, recording }: RouteComparisonProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const [version, setVersion] = useState<(typeof VERSIONS)[number]>("after");
  const { draft, filledRanges } = plan;
  const originalRoute = recording?.route;
  const plainScene = useMemo(
    (): RouteScene | null =>
      version === "before" && originalRoute
        ? { track: originalRoute }
        : draft.route && { track: draft.route, filledRanges },
    [version, originalRoute, draft, filledRanges],
  );
  const analyzedScene = useTaskResult(
    useCallback(
      async (task: TaskContext) =>
        plainScene && {
          ...(await analyzeTrack(plainScene.track, draft.activityType, task)),
          ...plainScene,
        },
      [plainScene, draft],
    ),
  );
  if (!plainScene) return null;

  const distanceM = plan[version]?.distanceM ?? 0;
  return (
    <Surface>
      <RouteView
        scene={analyzedScene?.track === plainScene.track ? analyzedScene : plainScene}
        accessibilityLabel={t(`preview.routeSummary.${version}`, {
          distance: formatDistance(distanceM).text,
        })}
      />
      {originalRoute && (
        <View style={styles.controls}>
          <PillGroup
            label={t("preview.compare")}
            options={VERSIONS.map((value) => ({ value, label: t(`preview.${value}`) }))}
            value={version}
            onChange={setVersion}
          />
          {version === "after" && filledRanges.length > 0 && (
            <AppText variant="caption" color="fileSource">
              {t("preview.filledLegend")}
            </AppText>
          )}
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
