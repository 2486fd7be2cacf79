import { forEachChunk, type TaskContext } from "@/lib/task";
import type { SampleSeries } from "@/lib/workout/model";

export interface SampleCollector {
  add(startMs: number, endMs: number, value: number): void;
  /** Returns the samples ascending by start, or null if there are none. */
  toSeries(task: TaskContext): Promise<SampleSeries | null>;
}

export function createSampleCollector(): SampleCollector {
  const startsMs: number[] = [];
  const endsMs: number[] = [];
  const values: number[] = [];
  const order: number[] = [];
  let isSorted = true;

  return {
    add(startMs, endMs, value) {
      if (startMs < startsMs[startsMs.length - 1]) isSorted = false;
      order.push(order.length);
      startsMs.push(startMs);
      endsMs.push(endMs);
      values.push(value);
    },
    async toSeries(task) {
      const count = order.length;
      if (count === 0) return null;
      // The stores return records in order; only overlapping records need the sort.
      if (!isSorted) order.sort((first, second) => startsMs[first] - startsMs[second]);
      const series = {
        startMs: new Float64Array(count),
        endMs: new Float64Array(count),
        values: new Float64Array(count),
      };
      await forEachChunk(task, count, (startIndex, endIndex) => {
        for (let index = startIndex; index < endIndex; index++) {
          series.startMs[index] = startsMs[order[index]];
          series.endMs[index] = endsMs[order[index]];
          series.values[index] = values[order[index]];
        }
      });
      return series;
    },
  };
}

export async function sumValues({ values }: SampleSeries, task: TaskContext): Promise<number> {
  let sum = 0;
  await forEachChunk(task, values.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) sum += values[index];
  });
  return sum;
}
