import { CancellationError } from "@/lib/errors";
import { createSubtask, createTaskContext, forEachChunk } from "@/lib/task";
import { task } from "@test/task";

afterEach(() => jest.useRealTimers());

test("forEachChunk covers every index once", async () => {
  const ranges = [];
  await forEachChunk(task, 5, (start, end) => ranges.push([start, end]), 2);
  expect(ranges).toEqual([
    [0, 2],
    [2, 4],
    [4, 5],
  ]);
});

test("yieldIfDue does not yield within the time slice", async () => {
  jest.useFakeTimers();
  const yieldToEventLoop = jest.fn();
  await createTaskContext(yieldToEventLoop).yieldIfDue();
  expect(yieldToEventLoop).not.toHaveBeenCalled();
});

test("yieldIfDue yields after the time slice", async () => {
  jest.useFakeTimers();
  const yieldToEventLoop = jest.fn();
  const context = createTaskContext(yieldToEventLoop);
  jest.advanceTimersByTime(20);
  await context.yieldIfDue();
  expect(yieldToEventLoop).toHaveBeenCalledTimes(1);
});

test("yieldIfDue throws after an abort", async () => {
  const controller = new AbortController();
  const context = createTaskContext(jest.fn(), { signal: controller.signal });
  controller.abort();
  await expect(context.yieldIfDue()).rejects.toBeInstanceOf(CancellationError);
});

test("a subtask maps its progress into its range", () => {
  const onProgress = jest.fn();
  createSubtask(createTaskContext(jest.fn(), { onProgress }), 0.5, 1).reportProgress(0.5);
  expect(onProgress).toHaveBeenCalledWith(0.75);
});
