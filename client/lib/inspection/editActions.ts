import union from "lodash/union";
import unionBy from "lodash/unionBy";
import without from "lodash/without";

import type { IndexRange } from "../ranges";
import type { TrackEdits } from "../track/types";

export type EditAction =
  | { type: "trim"; range: IndexRange | null }
  | { type: "excludeSegment" | "restoreSegment"; segmentIndex: number }
  | { type: "removeSpikes"; spikes: IndexRange[] }
  | { type: "restoreSpikes" };

export function applyEditAction(edits: TrackEdits, action: EditAction): TrackEdits {
  switch (action.type) {
    case "trim":
      return { ...edits, trim: action.range };
    case "excludeSegment":
      return {
        ...edits,
        excludedSegmentIndexes: union(edits.excludedSegmentIndexes, [action.segmentIndex]),
      };
    case "restoreSegment":
      return {
        ...edits,
        excludedSegmentIndexes: without(edits.excludedSegmentIndexes, action.segmentIndex),
      };
    case "removeSpikes": {
      const ranges = action.spikes.map(({ startIndex, endIndex }) => ({ startIndex, endIndex }));
      return { ...edits, removedSpikes: unionBy(edits.removedSpikes, ranges, "startIndex") };
    }
    case "restoreSpikes":
      return { ...edits, removedSpikes: [] };
  }
}
