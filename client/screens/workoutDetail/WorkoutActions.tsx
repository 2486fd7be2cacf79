import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { useOpenHealthScreen } from "@/hooks/healthQueries";
import type { WorkoutDetails } from "@/services/workouts/readWorkout";

export function WorkoutActions({ details }: { details: WorkoutDetails }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openHealthApp = useOpenHealthScreen("openHealthApp");
  if (details.hasReplacement) {
    return (
      <Button
        variant="accent"
        icon="external-link"
        label={t("result.openHealth")}
        onPress={openHealthApp}
      />
    );
  }

  const workoutUuid = details.workout.uuid;
  const problems = details.analysis?.problems ?? [];
  const hasOnlySpikes = problems.length > 0 && problems.every(({ kind }) => kind === "spike");
  return (
    <>
      {hasOnlySpikes && (
        <Button
          variant="accent"
          icon="zap-off"
          label={t("modes.removeSpikes.title")}
          onPress={() => navigation.navigate("RepairSetup", { workoutUuid, mode: "removeSpikes" })}
        />
      )}
      <Button
        variant={hasOnlySpikes ? "secondary" : "accent"}
        icon="tool"
        label={t("workoutDetail.repair")}
        onPress={() => navigation.navigate("RepairSetup", { workoutUuid })}
      />
    </>
  );
}
