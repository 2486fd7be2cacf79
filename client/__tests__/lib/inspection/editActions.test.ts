import { applyEditAction, type EditAction } from "@/lib/inspection/editActions";
import { NO_EDITS } from "@/lib/track/types";

const SPIKE = { startIndex: 10, endIndex: 11 };
const ACTIONS: [action: EditAction, undoAction: EditAction][] = [
  [
    { type: "trim", range: { startIndex: 5, endIndex: 50 } },
    { type: "trim", range: null },
  ],
  [
    { type: "excludeSegment", segmentIndex: 1 },
    { type: "restoreSegment", segmentIndex: 1 },
  ],
  [{ type: "removeSpikes", spikes: [SPIKE] }, { type: "restoreSpikes" }],
];

test.each(ACTIONS)("%j is reversed by %j", (action, undoAction) => {
  const edits = applyEditAction(NO_EDITS, action);
  expect(edits).not.toEqual(NO_EDITS);
  expect(applyEditAction(edits, undoAction)).toEqual(NO_EDITS);
});

test.each(ACTIONS)("%j changes nothing when applied twice", (action) => {
  const edits = applyEditAction(NO_EDITS, action);
  expect(applyEditAction(edits, action)).toEqual(edits);
});

test("a removed spike is stored as its index range alone", () => {
  const spikes = [{ ...SPIKE, addedDistanceM: 600 }];
  expect(applyEditAction(NO_EDITS, { type: "removeSpikes", spikes }).removedSpikes).toEqual([
    SPIKE,
  ]);
});
