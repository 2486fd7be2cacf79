import { CancellationError } from "./errors";

/** Far below the 50 ms limit, so that the chunk that overruns a slice still fits. */
const TIME_SLICE_MS = 12;
const DEFAULT_CHUNK_SIZE = 2048;

/** Cooperative scheduling, cancellation and progress for work on the JavaScript thread. */
export interface TaskContext {
  /** Yields to the event loop when the time slice is spent. Throws CancellationError if aborted. */
  yieldIfDue(): Promise<void>;
  /** `fraction` runs from 0 to 1. */
  reportProgress(fraction: number): void;
}

export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export function createTaskContext(
  yieldToEventLoop: () => Promise<void>,
  { signal, onProgress }: TaskOptions = {},
): TaskContext {
  let sliceStartMs = Date.now();
  return {
    async yieldIfDue() {
      if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
        await yieldToEventLoop();
        sliceStartMs = Date.now();
      }
      if (signal?.aborted) throw new CancellationError();
    },
    reportProgress: (fraction) => onProgress?.(fraction),
  };
}

/** Returns a context whose progress from 0 to 1 maps to `start` to `end` of `task`. */
export function createSubtask(task: TaskContext, start: number, end: number): TaskContext {
  return {
    yieldIfDue: task.yieldIfDue,
    reportProgress: (fraction) => task.reportProgress(start + fraction * (end - start)),
  };
}

/** Calls `processChunk` for consecutive ranges of [0, `count`), yielding between them when due. */
export async function forEachChunk(
  task: TaskContext,
  count: number,
  processChunk: (startIndex: number, endIndex: number) => void,
  chunkSize: number = DEFAULT_CHUNK_SIZE,
): Promise<void> {
  for (let startIndex = 0; startIndex < count; startIndex += chunkSize) {
    processChunk(startIndex, Math.min(count, startIndex + chunkSize));
    await task.yieldIfDue();
  }
}
