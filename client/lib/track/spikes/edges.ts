import { forEachChunk, type TaskContext } from "../../task";
import { JUMP_SPEED_MPS } from "../gaps";
import type { ActivityType } from "../model";
import { getQuantile, samplePositiveValues } from "../quantile";
import type { Steps } from "../steps";
import {
  addResidual,
  getIntervalSec,
  getLengthM,
  getLocalSpeedMps,
  getSpeedMps,
  ZERO_VECTOR,
  type Vector,
} from "./motion";

/** A smaller displacement is ordinary GPS error. */
export const MIN_DISPLACEMENT_M = 35;
/** An edge is at least this much faster than the athlete. */
const MIN_EDGE_SPEED_RATIO = 1.3;
/** No sprint or descent explains a step that is this much faster than the athlete. */
const MIN_SHARP_EDGE_SPEED_RATIO = 3;
/** A planned route has long steps on straight roads, so an untimed edge must dwarf those. */
const LONG_STEP_QUANTILE = 0.95;
const MIN_UNTIMED_TO_LONG_STEP_RATIO = 3;
/** In a very short track, the long step is the spike itself. */
const MAX_UNTIMED_TO_MEDIAN_STEP_RATIO = 100;
const STEP_CHUNK_SIZE = 256;

/** A step that leaves the route or returns to it. */
export interface Edge {
  index: number;
  /** The displacement that the athlete's movement does not explain. */
  offset: Vector;
  offsetM: number;
  /** The athlete's speed around the step. */
  speedMps: number;
  isSharp: boolean;
  isTimed: boolean;
}

/** Returns, in order, the steps that the recording's own speed and direction do not explain. */
export async function findEdges(
  steps: Steps,
  activityType: ActivityType,
  task: TaskContext,
): Promise<Edge[]> {
  const minUntimedM = await getMinUntimedDisplacementM(steps, task);
  const edges: Edge[] = [];
  const appendEdges = (startIndex: number, endIndex: number): void => {
    for (let index = startIndex; index < endIndex; index++) {
      if (!(steps.distanceM[index] >= MIN_DISPLACEMENT_M)) continue;
      const edge = findEdge(steps, index, activityType);
      if (edge && (edge.isTimed || edge.offsetM >= minUntimedM)) edges.push(edge);
    }
  };
  await forEachChunk(task, steps.distanceM.length, appendEdges, STEP_CHUNK_SIZE);
  return edges;
}

function findEdge(steps: Steps, index: number, activityType: ActivityType): Edge | null {
  const isTimed = isInTimedStretch(steps, index);
  const maxSpeedMps = isTimed ? JUMP_SPEED_MPS[activityType] : Infinity;
  const minSpeedMps = Math.min(steps.medianSpeedMps || 0, maxSpeedMps);
  const stepSpeedMps = getSpeedMps(steps, index);
  // Spares most steps of a sparse recording the cost of the local speed.
  if (stepSpeedMps < MIN_EDGE_SPEED_RATIO * minSpeedMps) return null;

  const speedMps = Math.min(Math.max(getLocalSpeedMps(steps, index), minSpeedMps), maxSpeedMps);
  if (stepSpeedMps < MIN_EDGE_SPEED_RATIO * speedMps) return null;
  const offset = addResidual(steps, index, ZERO_VECTOR, speedMps);
  const offsetM = getLengthM(offset);
  // A bend between sparse points deviates by up to an ordinary step's length.
  if (offsetM < Math.max(MIN_DISPLACEMENT_M, speedMps * getIntervalSec(steps, index))) return null;
  const isSharp = stepSpeedMps >= MIN_SHARP_EDGE_SPEED_RATIO * speedMps;
  return { index, offset, offsetM, speedMps, isSharp, isTimed };
}

/** Looks two steps away too, because one point without a time leaves two steps without one. */
function isInTimedStretch({ durationSec }: Steps, index: number): boolean {
  return durationSec[index] > 0 || durationSec[index - 2] > 0 || durationSec[index + 2] > 0;
}

async function getMinUntimedDisplacementM(steps: Steps, task: TaskContext): Promise<number> {
  const distancesM = await samplePositiveValues(steps.distanceM, task);
  return Math.min(
    MIN_UNTIMED_TO_LONG_STEP_RATIO * getQuantile(distancesM, LONG_STEP_QUANTILE),
    MAX_UNTIMED_TO_MEDIAN_STEP_RATIO * getQuantile(distancesM, 0.5),
  );
}
