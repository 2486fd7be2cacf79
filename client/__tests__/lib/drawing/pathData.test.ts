import { buildPathData } from "@/lib/drawing/pathData";

const SIZE = { width: 100, height: 100 };

function buildLineData(...coordinates: [number, number][]): string {
  return buildPathData([coordinates.map(([x, y]) => ({ x, y }))], SIZE);
}

test("connects the points of a line", () => {
  expect(buildLineData([0, 0], [10.04, 20], [30, 5])).toBe("M0 0L10 20L30 5");
});

test("clips a line that leaves the view and returns", () => {
  expect(buildLineData([50, 50], [1e7, 50], [50, 60])).toBe("M50 50L100 50M100 60L50 60");
});

test("keeps a step that crosses the view between two outside points", () => {
  expect(buildLineData([-100, 50], [200, 50])).toBe("M0 50L100 50");
});

test("omits a line outside the view", () => {
  expect(buildLineData([-10, -10], [200, -10])).toBe("");
});

test("draws a line of one point as a dot", () => {
  expect(buildLineData([5, 5])).toBe("M5 5L5 5");
});
