import { useNavigation } from "@react-navigation/native";
import noop from "lodash/noop";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { PendingScreen } from "@/components/feedback/PendingScreen";
import { showToast } from "@/components/feedback/Toast";
import { ScrollScreen } from "@/components/surface/ScrollScreen";
import { useSaveRepairJob } from "@/hooks/useSaveRepairJob";
import { doesModeNeedWorkout } from "@/lib/repair/options";
import { findMissingSource } from "@/services/repair/findMissingSource";

import { DataOptions } from "./DataOptions";
import { ModeOptions } from "./ModeOptions";
import { SourceSection, type SourceKind } from "./SourceSection";
import { TimingSection } from "./TimingSection";
import { useRepairSetup, type SetupChoices } from "./useRepairSetup";

interface SetupFormProps {
  jobId: string | undefined;
  initialChoices: SetupChoices;
  onPreview: (jobId: string) => void;
}

export function SetupForm({ jobId, initialChoices, onPreview }: SetupFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const repairSetup = useRepairSetup(initialChoices);
  const { setup, loaded, error, hasChanges, setOptions } = repairSetup;
  const { options } = setup;
  const saving = useSaveRepairJob(jobId);
  const [openPicker, setOpenPicker] = useState<SourceKind | null>(null);
  const isLoading = !loaded && !error;
  const missingSource = findMissingSource(setup);
  const hasUnsavedChanges =
    hasChanges && JSON.stringify(saving.variables) !== JSON.stringify(setup);

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        if (!hasUnsavedChanges || missingSource || !loaded) return;
        // Callbacks passed to `mutate` do not run after the screen has gone.
        saving.mutateAsync(setup).then(() => showToast(t("setup.draftSaved"), "success"), noop);
      }),
    [navigation, hasUnsavedChanges, missingSource, loaded, saving, setup, t],
  );

  function openPreview(): void {
    // Saving remounts the form, which would drop a callback passed to `mutate`.
    saving.mutateAsync(setup).then((job) => onPreview(job.id), noop);
  }

  if (isLoading && !hasChanges)
    return (
      <PendingScreen
        queries={[]}
        errorTitle={t("setup.errorTitle")}
        layout="list"
        progress={repairSetup.progress}
      />
    );
  return (
    <ScrollScreen
      footer={
        missingSource && !isLoading ? (
          <Button
            variant="accent"
            icon="search"
            label={t(`setup.choose.${missingSource}`)}
            onPress={() => setOpenPicker(missingSource)}
          />
        ) : (
          <Button
            variant="accent"
            icon="eye"
            label={t("setup.preview")}
            isBusy={isLoading || saving.isPending}
            isDisabled={
              loaded
                ? !!loaded.assessment.modes[options.mode].blocker
                : doesModeNeedWorkout(options.mode)
            }
            onPress={openPreview}
          />
        )
      }
    >
      <ModeOptions loaded={loaded} selectedMode={options.mode} onSelect={repairSetup.selectMode} />
      <SourceSection
        fileId={setup.fileId}
        targetWorkoutUuid={setup.targetWorkoutUuid}
        mode={options.mode}
        error={error}
        reload={repairSetup.reload}
        selectSources={repairSetup.selectSources}
        openPicker={openPicker}
        onOpenPicker={setOpenPicker}
      />
      {loaded && !missingSource && (
        <>
          <TimingSection
            key={`${setup.fileId} ${setup.targetWorkoutUuid}`}
            loaded={loaded}
            options={options}
            onChange={setOptions}
          />
          <DataOptions
            assessment={loaded.assessment.modes[options.mode]}
            mode={options.mode}
            metricSources={options.metricSources}
            shouldRemoveSpikes={options.shouldRemoveSpikes}
            onChange={setOptions}
          />
        </>
      )}
    </ScrollScreen>
  );
}
