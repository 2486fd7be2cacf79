import { forEachChunk, type TaskContext } from "../task";

const BUCKETS_PER_OCTAVE = 8;
const BUCKET_COUNT = 512;

/** Logarithmic; values beyond 2^±32, Infinity included, share the outermost buckets. */
function getBucket(value: number): number {
  const bucket = Math.floor(Math.log2(value) * BUCKETS_PER_OCTAVE) + BUCKET_COUNT / 2;
  return Math.max(0, Math.min(BUCKET_COUNT - 1, bucket));
}

/**
 * Returns the ascending indexes of at most `maxCount` of the largest positive `values`, in linear
 * time. Values within 9% of each other can tie; ties are sampled evenly.
 */
export async function selectLargest(
  values: Float32Array,
  maxCount: number,
  task: TaskContext,
): Promise<number[]> {
  const histogram = new Uint32Array(BUCKET_COUNT);
  await forEachChunk(task, values.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (values[index] > 0) histogram[getBucket(values[index])]++;
    }
  });

  let cutoffBucket = BUCKET_COUNT - 1;
  let tieQuota = maxCount;
  while (cutoffBucket >= 0 && histogram[cutoffBucket] <= tieQuota) {
    tieQuota -= histogram[cutoffBucket--];
  }

  const indexes: number[] = [];
  let accumulator = 0;
  await forEachChunk(task, values.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (!(values[index] > 0)) continue;
      const bucket = getBucket(values[index]);
      if (bucket > cutoffBucket) indexes.push(index);
      if (bucket !== cutoffBucket) continue;
      accumulator += tieQuota;
      if (accumulator < histogram[bucket]) continue;
      accumulator -= histogram[bucket];
      indexes.push(index);
    }
  });
  return indexes;
}

/** Returns at most `maxCount` of the items with the largest positive size, in their order. */
export async function selectLargestItems<Item>(
  items: readonly Item[],
  getSize: (item: Item) => number,
  maxCount: number,
  task: TaskContext,
): Promise<Item[]> {
  const sizes = new Float32Array(items.length);
  await forEachChunk(task, items.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) sizes[index] = getSize(items[index]);
  });
  return (await selectLargest(sizes, maxCount, task)).map((index) => items[index]);
}
