import type { TaskOptions } from "@/lib/task";

/** Returns options for one stage of an operation, whose progress maps to `start` to `end`. */
export function scaleProgress(
  options: TaskOptions | undefined,
  start: number,
  end: number,
): TaskOptions {
  return {
    signal: options?.signal,
    onProgress: (fraction) => options?.onProgress?.(start + fraction * (end - start)),
  };
}
