import { skipToken, useQuery } from "@tanstack/react-query";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/feedback/Notice";
import { RouteConsentNotice } from "@/components/health/RouteConsentNotice";
import { ActivityRow } from "@/components/rows/ActivityRow";
import { FileRow } from "@/components/rows/FileRow";
import { WorkoutRow } from "@/components/rows/WorkoutRow";
import { RowGroup } from "@/components/surface/RowGroup";
import { Section } from "@/components/surface/Section";
import { useServices } from "@/context/ServicesContext";
import { useFile } from "@/hooks/fileQueries";
import { CodedError } from "@/lib/errors";
import { doesModeNeedFile, doesModeNeedWorkout } from "@/lib/repair/options";
import type { RepairMode } from "@/lib/repair/types";
import { getErrorMessage } from "@/locales/errorMessages";
import type { SourceIds } from "@/services/repair/findCounterpart";
import { getWorkoutListItem } from "@/services/workouts/readWorkout";

import { FilePickerSheet } from "./FilePickerSheet";
import type { RepairSetup } from "./useRepairSetup";
import { WorkoutPickerSheet } from "./WorkoutPickerSheet";

export type SourceKind = "file" | "workout";

interface SourceSectionProps
  extends SourceIds, Pick<RepairSetup, "error" | "reload" | "selectSources"> {
  mode: RepairMode;
  openPicker: SourceKind | null;
  onOpenPicker: (kind: SourceKind | null) => void;
}

export const SourceSection = memo(function SourceSection({
  fileId,
  targetWorkoutUuid: workoutUuid,
  mode,
  error,
  reload,
  selectSources,
  openPicker,
  onOpenPicker,
}: SourceSectionProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const file = useFile(fileId).data;
  const item = useQuery({
    queryKey: ["health", "listItem", workoutUuid],
    queryFn: workoutUuid ? () => getWorkoutListItem(services, workoutUuid) : skipToken,
  }).data;
  const needsConsent = error instanceof CodedError && error.code === "routeConsentRequired";
  const closePicker = (): void => onOpenPicker(null);

  function selectAndClose(ids: Partial<SourceIds>): void {
    closePicker();
    selectSources(ids);
  }

  function renderEmptyRow(kind: SourceKind): ReactElement {
    return (
      <ActivityRow
        hasChevron
        thumbnail={null}
        icon="plus"
        title={t(`setup.empty.${kind}.title`)}
        caption={t(`setup.empty.${kind}.caption`)}
        onPress={() => onOpenPicker(kind)}
      />
    );
  }

  return (
    <Section title={t("setup.sources")}>
      <RowGroup>
        {doesModeNeedFile(mode) &&
          (file ? (
            <FileRow
              file={file}
              badge={{ label: t("setup.file"), color: "fileSource" }}
              onPress={() => onOpenPicker("file")}
            />
          ) : (
            renderEmptyRow("file")
          ))}
        {doesModeNeedWorkout(mode) &&
          (item ? (
            <WorkoutRow
              item={item}
              badge={{ label: t("setup.workout"), color: "workoutSource" }}
              onPress={() => onOpenPicker("workout")}
            />
          ) : (
            renderEmptyRow("workout")
          ))}
      </RowGroup>
      {needsConsent && workoutUuid && <RouteConsentNotice workoutUuid={workoutUuid} />}
      {error && !needsConsent && (
        <Notice
          tone="danger"
          title={t("setup.errorTitle")}
          message={getErrorMessage(error)}
          action={{ label: t("common.tryAgain"), onPress: reload }}
        />
      )}
      {openPicker === "file" && (
        <FilePickerSheet
          range={item?.workout ?? null}
          onSelect={(id) => selectAndClose({ fileId: id })}
          onDismiss={closePicker}
        />
      )}
      {openPicker === "workout" && (
        <WorkoutPickerSheet
          range={file?.summary.timeRange ?? null}
          onSelect={(uuid) => selectAndClose({ targetWorkoutUuid: uuid })}
          onDismiss={closePicker}
        />
      )}
    </Section>
  );
});
