import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useRef, useState } from "react";

import type { TaskOptions } from "@/lib/task";

export type CancellableMutation<Result, Variables> = UseMutationResult<Result, Error, Variables> & {
  /** From 0 to 1. */
  progress: number;
  cancel: () => void;
};

/** A mutation whose operation reports progress and can be cancelled. */
export function useCancellableMutation<Result, Variables = void>(
  runOperation: (variables: Variables, options: Required<TaskOptions>) => Promise<Result>,
  mutationOptions?: UseMutationOptions<Result, Error, Variables>,
): CancellableMutation<Result, Variables> {
  const controllerRef = useRef<AbortController>(null);
  // Whole percents, so that frequent reports do not cause renders.
  const [percent, setPercent] = useState(0);
  const mutation = useMutation({
    ...mutationOptions,
    mutationFn(variables: Variables) {
      controllerRef.current = new AbortController();
      setPercent(0);
      return runOperation(variables, {
        signal: controllerRef.current.signal,
        onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
      });
    },
  });
  return { ...mutation, progress: percent / 100, cancel: () => controllerRef.current?.abort() };
}
