import range from "lodash/range";

import { buildThumbnail } from "@/lib/drawing/thumbnail";
import { task } from "@test/task";
import { buildTrack, displacePoints } from "@test/trackBuilders";

test("reduces a straight track to its ends", async () => {
  expect(await buildThumbnail(buildTrack(), [], task)).toBe("M100 172h0L100 28");
});

test("omits spikes", async () => {
  const spike = { startIndex: 50, endIndex: 52 };
  const track = displacePoints(buildTrack(), spike, 5000);
  expect(await buildThumbnail(track, [spike], task)).toBe("M100 172h0L100 28");
});

test("does not connect segments", async () => {
  const track = buildTrack({ northM: [0, 100, 200, 300], segmentStartIndexes: [0, 2] });
  expect(await buildThumbnail(track, [], task)).toBe("M100 172h0L100 124M100 76h0L100 28");
});

test("draws one point as a centered dot", async () => {
  expect(await buildThumbnail(buildTrack({ recordCount: 1 }), [], task)).toBe("M100 100h0");
});

test("returns null without positions", async () => {
  expect(await buildThumbnail(buildTrack({ latitude: NaN }), [], task)).toBeNull();
});

test("stays short for a long, noisy track of many segments", async () => {
  const track = buildTrack({
    recordCount: 50_000,
    eastM: (index) => 20_000 * Math.sin(index),
    segmentStartIndexes: range(0, 50_000, 10),
  });
  expect((await buildThumbnail(track, [], task))!.length).toBeLessThan(1500);
});
