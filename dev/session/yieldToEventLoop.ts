import { Platform } from "react-native";

import { waitForIdleCallback } from "@/services/waitForIdleCallback";

/** A browser delivers a message as a macrotask, without the 4 ms minimum of nested timers. */
export function yieldToEventLoop(): Promise<void> {
  if (Platform.OS !== "web") return waitForIdleCallback();
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}
