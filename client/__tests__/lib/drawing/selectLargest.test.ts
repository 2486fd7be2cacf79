import * as fc from "fast-check";

import { selectLargest } from "@/lib/drawing/selectLargest";
import { task } from "@test/task";

test("returns the indexes of the largest values in ascending order", async () => {
  expect(await selectLargest(Float32Array.of(8, 1, Infinity, 2, 4), 3, task)).toEqual([0, 2, 4]);
});

test("samples equal values evenly", async () => {
  expect(await selectLargest(new Float32Array(9).fill(1), 3, task)).toEqual([2, 5, 8]);
});

test("returns maxCount indexes, or every positive value if there are fewer", async () => {
  await fc.assert(
    fc.asyncProperty(fc.float32Array(), fc.nat(12), async (values, maxCount) => {
      const positiveCount = values.filter((value) => value > 0).length;
      const indexes = await selectLargest(values, maxCount, task);
      expect(indexes).toHaveLength(Math.min(maxCount, positiveCount));
    }),
  );
});
