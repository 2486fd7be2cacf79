/**
 * Yields to the event loop on a phone. In React Native, setImmediate is a microtask, and setTimeout
 * waits for a frame and stops in the background on Android.
 */
export function waitForIdleCallback(): Promise<void> {
  return new Promise((resolve) => requestIdleCallback(() => resolve()));
}
