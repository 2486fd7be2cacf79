import { useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";

import { useServices } from "@/context/ServicesContext";
import type { TaskContext } from "@/lib/task";

/**
 * Runs `compute` whenever its identity changes, cancelling the previous run. Returns the latest
 * completed result, or undefined before the first. `compute` must be memoized.
 */
export function useTaskResult<Result>(
  compute: (task: TaskContext) => Promise<Result>,
): Result | undefined {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [result, setResult] = useState<Result>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    compute(services.createTask({ signal })).then(
      (value) => !signal.aborted && setResult(value),
      (error: unknown) => !signal.aborted && showBoundary(error),
    );
    return () => controller.abort();
  }, [compute, services, showBoundary]);

  return result;
}
