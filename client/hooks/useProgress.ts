import throttle from "lodash/throttle";
import { useState } from "react";

/** Each update renders the calling component, which takes time from the operation. */
const UPDATE_INTERVAL_MS = 150;

export interface Progress {
  /** From 0 to 1. */
  progress: number;
  runWithProgress: <Result>(
    runOperation: (onProgress: (fraction: number) => void) => Promise<Result>,
  ) => Promise<Result>;
}

export function useProgress(): Progress {
  const [progress, setProgress] = useState(0);
  return {
    progress,
    runWithProgress(runOperation) {
      const onProgress = throttle(setProgress, UPDATE_INTERVAL_MS, { leading: false });
      setProgress(0);
      return runOperation(onProgress).finally(onProgress.cancel);
    },
  };
}
