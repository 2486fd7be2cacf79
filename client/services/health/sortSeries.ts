import { forEachChunk, type TaskContext } from "@/lib/task";
import type { SampleSeries } from "@/lib/workout/model";
import { createSeriesBuilder, forEachSample } from "@/lib/workout/series";

/** A store orders its records by start, which leaves the samples of overlapping ones unordered. */
export async function sortSeries(
  series: SampleSeries | undefined,
  task: TaskContext,
): Promise<SampleSeries | null> {
  let isSorted = true;
  let previousMs = -Infinity;
  const checkOrder = (startMs: number): void => {
    if (startMs < previousMs) isSorted = false;
    previousMs = startMs;
  };
  await forEachSample(series, checkOrder, task);
  if (!series || isSorted) return series ?? null;

  const { startMs, endMs, values } = series;
  const order = Array.from(values.keys()).sort((first, second) => startMs[first] - startMs[second]);
  const builder = createSeriesBuilder(order.length);
  await forEachChunk(task, order.length, (startRank, endRank) => {
    for (let rank = startRank; rank < endRank; rank++) {
      builder.append(startMs[order[rank]], endMs[order[rank]], values[order[rank]]);
    }
  });
  return builder.build() ?? null;
}
