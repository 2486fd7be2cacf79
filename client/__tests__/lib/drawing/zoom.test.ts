import { MAX_ZOOM_SCALE, NO_ZOOM, panZoom, scaleZoom } from "@/lib/drawing/zoom";

const CONTENT_SIZE = { width: 300, height: 200 };

test("scaling keeps the focus fixed", () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 50, y: -20 }, CONTENT_SIZE)).toEqual({
    scale: 2,
    x: -50,
    y: 20,
  });
});

test.each([
  [0.1, 1],
  [1000, MAX_ZOOM_SCALE],
])("a factor of %d is limited to a scale of %i", (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, { x: 0, y: 0 }, CONTENT_SIZE).scale).toBe(expectedScale);
});

test("panning stops when the route's edge reaches the center", () => {
  expect(panZoom(NO_ZOOM, { x: 999, y: -999 }, CONTENT_SIZE)).toEqual({
    scale: 1,
    x: 150,
    y: -100,
  });
});
