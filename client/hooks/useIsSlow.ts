import { useEffect, useState } from "react";

/** A progress indicator for shorter work would only flash. */
const SLOW_DURATION_MS = 600;

/** Whether `isRunning` has been true for longer than SLOW_DURATION_MS. */
export function useIsSlow(isRunning: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_DURATION_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isRunning]);
  return isRunning && isSlow;
}
