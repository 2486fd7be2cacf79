import { useQuery } from "@tanstack/react-query";
import omit from "lodash/omit";
import pick from "lodash/pick";
import { useCallback, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { useFile } from "@/hooks/fileQueries";
import { useHealthAccess } from "@/hooks/healthQueries";
import { useTaskQuery } from "@/hooks/useTaskQuery";
import { assessSources } from "@/lib/repair/assessSources";
import { createDefaultOptions } from "@/lib/repair/options";
import type {
  RepairMode,
  RepairOptions,
  RepairSources,
  SourceAssessment,
} from "@/lib/repair/types";
import { addCounterpart, type SourceIds } from "@/services/repair/findCounterpart";
import type { RepairJobSetup } from "@/services/repair/model";
import { loadRepairSources } from "@/services/repair/planRepair";
import { scaleProgress } from "@/services/scaleProgress";
import { canReadWorkouts } from "@/services/workouts/canReadWorkouts";

/** What the user has chosen. Everything else follows from the sources. */
export interface SetupChoices extends SourceIds {
  options: Partial<RepairOptions>;
}

export interface LoadedSources {
  sources: RepairSources;
  assessment: SourceAssessment;
}

export interface RepairSetup {
  setup: RepairJobSetup;
  /** Undefined while loading and after an error. */
  loaded: LoadedSources | undefined;
  /** Of loading the sources, from 0 to 1. */
  progress: number;
  error: Error | null;
  hasChanges: boolean;
  reload: () => void;
  selectSources: (ids: Partial<SourceIds>) => void;
  selectMode: (mode: RepairMode) => void;
  setOptions: (options: Partial<RepairOptions>) => void;
}

/** The functions are memoized, so that a drag of the offset renders only the timing section. */
export function useRepairSetup(initialChoices: SetupChoices): RepairSetup {
  const services = useServices();
  const access = useHealthAccess().data;
  const [choices, setChoices] = useState({ ...initialChoices, hasChanges: false });
  const chosenIds = pick(choices, ["fileId", "targetWorkoutUuid"]);

  const counterpartQuery = useQuery({
    queryKey: ["health", "counterpart", chosenIds],
    gcTime: 0,
    queryFn: () => addCounterpart(services, chosenIds),
  });
  const ids = counterpartQuery.data ?? chosenIds;
  const { fileId, targetWorkoutUuid } = ids;
  const { data: file, isLoading: isFileLoading } = useFile(fileId);
  const sourcesQuery = useTaskQuery({
    queryKey: ["health", "sources", ids, file?.activityType, file?.edits],
    gcTime: 0,
    isEnabled: !counterpartQuery.isPending && !isFileLoading,
    async runOperation(options): Promise<LoadedSources> {
      const sources = await loadRepairSources(services, ids, scaleProgress(options, 0, 0.4));
      const task = services.createTask(scaleProgress(options, 0.4, 1));
      return { sources, assessment: await assessSources(sources, task) };
    },
  });
  const loaded = sourcesQuery.error ? undefined : sourcesQuery.data;

  const recommendedMode = loaded?.assessment.recommendedMode ?? "merge";
  // If workouts cannot be read, a new one could duplicate one that the watch recorded.
  const mayDuplicate =
    recommendedMode === "newFromGpx" && (!canReadWorkouts(access) || counterpartQuery.isError);
  const mode = choices.options.mode ?? (mayDuplicate ? "merge" : recommendedMode);
  const defaults = createDefaultOptions(mode);
  const metricSources =
    loaded?.assessment.modes[mode].defaultMetricSources ?? defaults.metricSources;

  return {
    setup: { ...ids, options: { ...defaults, metricSources, ...choices.options } },
    loaded,
    error: sourcesQuery.error,
    progress: sourcesQuery.progress,
    hasChanges: choices.hasChanges,
    reload: sourcesQuery.refetch,
    // Offsets and metric sources belong to one pair of sources.
    selectSources: useCallback(
      (newIds) =>
        setChoices(({ options }) => ({
          fileId,
          targetWorkoutUuid,
          ...newIds,
          options: pick(options, "mode"),
          hasChanges: true,
        })),
      [fileId, targetWorkoutUuid],
    ),
    selectMode: useCallback(
      (newMode) =>
        setChoices((previous) => ({
          ...previous,
          options: { ...omit(previous.options, "metricSources"), mode: newMode },
          hasChanges: true,
        })),
      [],
    ),
    setOptions: useCallback(
      (options) =>
        setChoices((previous) => ({
          ...previous,
          options: { ...previous.options, ...options },
          hasChanges: true,
        })),
      [],
    ),
  };
}
