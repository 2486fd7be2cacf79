import { layoutOverlaySeries } from "@/lib/drawing/overlayPath";
import type { OverlaySeries } from "@/lib/repair/types";

const SIZE = { width: 100, height: 100 };

function createSeries(values: number[], startMs = 0): OverlaySeries {
  return { metric: "power", startMs, stepMs: 1000, values };
}

test("series of different magnitudes with the same shape coincide", () => {
  const reference = createSeries([1, 3, 2, 3]);
  expect(layoutOverlaySeries(createSeries([100, 300, 200, 300]), reference, SIZE)).toEqual(
    layoutOverlaySeries(reference, reference, SIZE),
  );
});

test("a missing value breaks the line", () => {
  const series = createSeries([5, 5, NaN, 5, 5]);
  expect(layoutOverlaySeries(series, series, SIZE).path).toBe("M0 50L22 50M66 50L88 50");
});

test("a later start moves the series right", () => {
  const layout = layoutOverlaySeries(createSeries([1], 1000), createSeries([1, 2, 3]), SIZE);
  expect(layout.left).toBeCloseTo(50);
});
