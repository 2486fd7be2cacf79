import { layoutTimelines } from "@/lib/drawing/timelineLayout";

function createRange(startSec: number, endSec: number) {
  return { startMs: startSec * 1000, endMs: endSec * 1000 };
}

test("overlapping ranges share one axis", () => {
  expect(layoutTimelines([createRange(0, 75), createRange(25, 100)])).toEqual({
    bars: [
      { left: 0, width: 0.75 },
      { left: 0.25, width: 0.75 },
    ],
    overlap: { left: 0.25, width: 0.5 },
    separationSec: null,
  });
});

test("the time between distant ranges is compressed", () => {
  expect(layoutTimelines([createRange(86_400, 86_460), createRange(0, 60)])).toEqual({
    bars: [
      { left: expect.closeTo(2 / 3), width: expect.closeTo(1 / 3) },
      { left: 0, width: expect.closeTo(1 / 3) },
    ],
    overlap: null,
    separationSec: 86_340,
  });
});

test("a range without duration stays visible", () => {
  expect(layoutTimelines([createRange(5, 5)]).bars).toEqual([{ left: 0, width: 0.03 }]);
});
