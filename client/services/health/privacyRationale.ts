import type { Linking } from "react-native";

/** modules/privacy-rationale turns Health Connect's request for the privacy policy into this URL. */
export const PRIVACY_RATIONALE_URL = "routemend://privacy";

/** Calls `listener` on each request, a cold start's included. Returns the unsubscriber. */
export function subscribeToPrivacyRationale(
  linking: Pick<Linking, "getInitialURL" | "addEventListener">,
  listener: () => void,
): () => void {
  let isSubscribed = true;
  function handleUrl(url: string | null): void {
    if (isSubscribed && url === PRIVACY_RATIONALE_URL) listener();
  }

  void linking.getInitialURL().then(handleUrl);
  const subscription = linking.addEventListener("url", ({ url }) => handleUrl(url));
  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}
