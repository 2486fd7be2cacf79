import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/context/ServicesContext";
import { exportWorkout } from "@/services/export/exportRoute";

import { ExportSheet } from "../track/ExportSheet";

interface WorkoutExportSheetProps {
  workoutUuid: string;
  name: string;
  onDismiss: () => void;
}

export function WorkoutExportSheet({
  workoutUuid,
  name,
  onDismiss,
}: WorkoutExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <ExportSheet
      title={t("exporting.workoutTitle")}
      message={t("exporting.workoutMessage")}
      runExport={(options) => exportWorkout(services, workoutUuid, name, options)}
      onDismiss={onDismiss}
    />
  );
}
