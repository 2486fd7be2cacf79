import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useRef } from "react";

import type { TaskOptions } from "@/lib/task";

import { useProgress } from "./useProgress";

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
  const { progress, runWithProgress } = useProgress();
  const mutation = useMutation({
    ...mutationOptions,
    mutationFn(variables: Variables) {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      return runWithProgress((onProgress) => runOperation(variables, { signal, onProgress }));
    },
  });
  return { ...mutation, progress, cancel: () => controllerRef.current?.abort() };
}
