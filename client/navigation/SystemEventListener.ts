import { useNavigation } from "@react-navigation/native";
import { focusManager, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { Linking } from "react-native";

import { useServices } from "@/context/ServicesContext";
import type { QueryRoot } from "@/hooks/queryClient";
import { subscribeToPrivacyRationale } from "@/services/health/privacyRationale";
import { retryPendingRollbacks } from "@/services/repair/rollback";

/** Reacts to Health Connect's request for the privacy policy and to a return to the foreground. */
export function SystemEventListener(): null {
  const services = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  useEffect(
    () => subscribeToPrivacyRationale(Linking, () => navigation.navigate("Privacy")),
    [navigation],
  );

  useEffect(() => {
    async function refreshAfterRollbacks(roots: QueryRoot[]): Promise<void> {
      await retryPendingRollbacks(services);
      for (const root of roots) {
        // A read that is running, such as one behind a system prompt, is not restarted.
        void queryClient.invalidateQueries({ queryKey: [root] }, { cancelRefetch: false });
      }
    }
    void refreshAfterRollbacks(["jobs"]);
    return focusManager.subscribe((isInForeground) => {
      if (isInForeground) void refreshAfterRollbacks(["jobs", "health"]);
    });
  }, [services, queryClient]);
  return null;
}
