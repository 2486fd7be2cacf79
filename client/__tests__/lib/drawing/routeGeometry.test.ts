import { buildHighlightPath, layoutDefects, MAX_MARKER_COUNT } from "@/lib/drawing/routeDefects";
import {
  buildRouteGeometry,
  MAX_BREAK_COUNT,
  MAX_VERTEX_COUNT,
  type RouteScene,
} from "@/lib/drawing/routeGeometry";
import { buildLinePath, getKeptRanges, locateEnds, locateOnLine } from "@/lib/drawing/routeLine";
import { fitViewport } from "@/lib/drawing/viewport";
import type { IndexRange } from "@/lib/ranges";
import { findGaps } from "@/lib/track/gaps";
import { task } from "@test/task";
import { buildTrack, displacePoints, removeRecords } from "@test/trackBuilders";

/** 300 m due north, which the view below shows at one point per meter from y = 300 to y = 0. */
const TRACK = buildTrack({ recordCount: 101 });
const SPIKE = { startIndex: 50, endIndex: 51 };

async function layoutScene(scene: RouteScene, trimRange: IndexRange | null = null) {
  const gaps = await findGaps(scene.track, "run", task);
  const geometry = (await buildRouteGeometry({ gaps, ...scene }, task))!;
  const size = { width: 100, height: 300 };
  const fitted = fitViewport(geometry.projection.frameM, size, { width: 0, height: 0 });
  const viewport = { ...fitted, height: 301 };
  const keptRanges = getKeptRanges(geometry, trimRange);
  return {
    geometry,
    viewport,
    keptRanges,
    linePath: buildLinePath(geometry, viewport, keptRanges),
    ...layoutDefects(geometry, viewport, keptRanges),
  };
}

describe("gaps", () => {
  const track = removeRecords(TRACK, { startIndex: 21, endIndex: 80 });

  test("a signal loss interrupts the solid line", async () => {
    expect((await layoutScene({ track })).linePath).toBe("M50 300L50 240M50 60L50 0");
  });

  test("a signal loss is a problem gap with a marker at each end", async () => {
    const { problemGapPath, gapEnds } = await layoutScene({ track });
    expect(problemGapPath).toBe("M50 240L50 60");
    expect(gapEnds.map(({ y }) => Math.round(y))).toEqual([240, 60]);
  });

  test("sparse recording is dashed without being a problem", async () => {
    const layout = await layoutScene({
      track: removeRecords(TRACK, { startIndex: 21, endIndex: 40 }),
    });
    expect(layout).toMatchObject({ gapPath: "M50 240L50 180", problemGapPath: "", gapEnds: [] });
  });

  test("a stop without visible length does not interrupt the line", async () => {
    const stopped = buildTrack({ northM: [0, 150, 153, 300], elapsedSec: [0, 10, 70, 80] });
    expect(await layoutScene({ track: stopped })).toMatchObject({
      linePath: "M50 300L50 150L50 147L50 0",
      gapPath: "",
    });
  });

  test("a gap outside the trim range is not drawn", async () => {
    expect((await layoutScene({ track }, { startIndex: 0, endIndex: 21 })).gapPath).toBe("");
  });

  test("the highlight of a gap covers the gap", async () => {
    const { geometry, viewport } = await layoutScene({ track });
    const path = buildHighlightPath(geometry, viewport, { startIndex: 20, endIndex: 22 });
    expect(path).toContain("M50 240L50 60");
  });
});

describe("spikes", () => {
  const scene = { track: displacePoints(TRACK, SPIKE, 50_000), spikes: [SPIKE] };

  test("the line bypasses a spike, and its jumps are not drawn as gaps", async () => {
    expect(await layoutScene(scene)).toMatchObject({ linePath: "M50 300L50 0", gapPath: "" });
  });

  test("a distant spike is clipped at the frame", async () => {
    expect((await layoutScene(scene)).spikePath).toBe("M50 153L100 153M100 147L50 147");
  });

  test("a spike whose position is discarded is not drawn", async () => {
    const track = displacePoints(TRACK, SPIKE, NaN, NaN);
    expect((await layoutScene({ track, spikes: [SPIKE] })).spikePath).toBe("");
  });

  test("the marker stays on the line at a spike", async () => {
    const { geometry, viewport } = await layoutScene(scene);
    expect(locateOnLine(geometry, viewport, 50)).toEqual({ x: 50, y: expect.closeTo(153) });
  });
});

describe("kept parts", () => {
  test("a trim cuts at its exact records, between simplified vertices", async () => {
    const { linePath } = await layoutScene({ track: TRACK }, { startIndex: 10, endIndex: 61 });
    expect(linePath).toBe("M50 270L50 120");
  });

  test("a loop has no finish marker", async () => {
    const track = buildTrack({ northM: [10, 0, 300, 12] });
    const { geometry, viewport, keptRanges } = await layoutScene({ track });
    expect(locateEnds(geometry, viewport, keptRanges).finish).toBeNull();
  });

  test("start and finish skip excluded ranges", async () => {
    const { geometry, viewport, keptRanges } = await layoutScene({
      track: TRACK,
      excludedRanges: [
        { startIndex: 91, endIndex: 101 },
        { startIndex: 0, endIndex: 10 },
      ],
    });
    expect(locateEnds(geometry, viewport, keptRanges)).toMatchObject({
      start: { y: expect.closeTo(270) },
      finish: { y: expect.closeTo(30) },
    });
  });
});

test("a track with 10,000 gaps has a bounded number of elements", async () => {
  const track = buildTrack({
    recordCount: 100_000,
    elapsedSec: (index) => index + 60 * Math.floor(index / 10),
    northM: (index) => 3 * index + 200 * Math.floor(index / 10),
    eastM: (index) => 300_000 * Math.sin(index / 5000) + 200 * Math.sin(index),
  });
  const { geometry, gapEnds } = await layoutScene({ track });
  expect(geometry.line.indexes.length).toBeLessThanOrEqual(MAX_VERTEX_COUNT);
  expect(geometry.breaks).toHaveLength(MAX_BREAK_COUNT);
  expect(gapEnds.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
});
