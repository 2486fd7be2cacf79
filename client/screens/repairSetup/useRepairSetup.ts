import { useQuery } from "@tanstack/react-query";
import omit from "lodash/omit";
import pick from "lodash/pick";
import { useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { useHealthAccess } from "@/hooks/healthQueries";
import { TRACK_CACHE_TIME_MS } from "@/hooks/queryClient";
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
  error: Error | null;
  hasChanges: boolean;
  reload: () => void;
  selectSources: (ids: Partial<SourceIds>) => void;
  selectMode: (mode: RepairMode) => void;
  setOptions: (options: Partial<RepairOptions>) => void;
}

export function useRepairSetup(initialChoices: SetupChoices): RepairSetup {
  const services = useServices();
  const access = useHealthAccess().data;
  const [changedChoices, setChoices] = useState<SetupChoices>();
  const choices = changedChoices ?? initialChoices;
  const chosenIds = pick(choices, ["fileId", "targetWorkoutUuid"]);

  const counterpartQuery = useQuery({
    queryKey: ["health", "counterpart", chosenIds],
    gcTime: 0,
    queryFn: () => addCounterpart(services, chosenIds),
  });
  const ids = counterpartQuery.data ?? chosenIds;
  const sourcesQuery = useQuery({
    queryKey: ["health", "sources", ids],
    gcTime: TRACK_CACHE_TIME_MS,
    enabled: !counterpartQuery.isPending,
    async queryFn({ signal }): Promise<LoadedSources> {
      const sources = await loadRepairSources(services, ids, { signal });
      return { sources, assessment: await assessSources(sources, services.createTask({ signal })) };
    },
  });
  const loaded = sourcesQuery.isError ? undefined : sourcesQuery.data;

  const recommendedMode = loaded?.assessment.recommendedMode ?? "merge";
  // Without read access, a new workout could duplicate one that the watch recorded.
  const mayDuplicate = recommendedMode === "newFromGpx" && !canReadWorkouts(access);
  const mode = choices.options.mode ?? (mayDuplicate ? "merge" : recommendedMode);
  const defaults = createDefaultOptions(mode);
  const metricSources =
    loaded?.assessment.modes[mode].defaultMetricSources ?? defaults.metricSources;

  return {
    setup: { ...ids, options: { ...defaults, metricSources, ...choices.options } },
    loaded,
    error: sourcesQuery.error,
    hasChanges: changedChoices !== undefined,
    reload: sourcesQuery.refetch,
    // Offsets and metric sources belong to one pair of sources.
    selectSources: (newIds) =>
      setChoices({ ...ids, ...newIds, options: pick(choices.options, "mode") }),
    selectMode(newMode) {
      const options = omit(choices.options, "metricSources");
      setChoices({ ...choices, options: { ...options, mode: newMode } });
    },
    setOptions: (options) =>
      setChoices({ ...choices, options: { ...choices.options, ...options } }),
  };
}
