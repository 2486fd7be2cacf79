import pick from "lodash/pick";

import type { TaskContext } from "../task";
import {
  isOnFoot,
  SAMPLE_TYPES,
  type SampleType,
  type StoreCapabilities,
  type WorkoutDetail,
  type WorkoutDraft,
} from "../workout/model";
import { reduceRoute } from "./reduceRoute";

export interface SupportedDraft {
  draft: WorkoutDraft;
  /** What the complete draft or its original has and the store cannot take. */
  omittedItems: (SampleType | WorkoutDetail)[];
}

export async function applyCapabilities(
  draft: WorkoutDraft,
  { sampleTypes, maxRoutePointCount, unsupportedDetails }: StoreCapabilities,
  task: TaskContext,
): Promise<SupportedDraft> {
  const samples = pick(draft.samples, sampleTypes);
  const isCadenceInSteps = isOnFoot(draft.activityType) && samples.steps !== undefined;
  const omittedTypes = SAMPLE_TYPES.filter(
    (type) => draft.samples[type] && !samples[type] && !(type === "cadence" && isCadenceInSteps),
  );
  return {
    draft: {
      ...draft,
      samples,
      route: draft.route && (await reduceRoute(draft.route, maxRoutePointCount ?? Infinity, task)),
      distanceM: omittedTypes.includes("distance") ? null : draft.distanceM,
      energyKcal: omittedTypes.includes("energy") ? null : draft.energyKcal,
    },
    omittedItems: [...omittedTypes, ...unsupportedDetails],
  };
}
