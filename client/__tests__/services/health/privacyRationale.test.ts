import {
  PRIVACY_RATIONALE_URL,
  subscribeToPrivacyRationale,
} from "@/services/health/privacyRationale";

async function subscribeWithUrl(initialUrl: string | null) {
  const addEventListener = jest.fn().mockReturnValue({ remove: jest.fn() });
  const listener = jest.fn();
  subscribeToPrivacyRationale(
    { getInitialURL: async () => initialUrl, addEventListener },
    listener,
  );
  await Promise.resolve();
  return { listener, openUrl: (url: string) => addEventListener.mock.calls[0][1]({ url }) };
}

it("reports a cold start for the privacy rationale", async () => {
  expect((await subscribeWithUrl(PRIVACY_RATIONALE_URL)).listener).toHaveBeenCalledTimes(1);
});

it("reports a request while the app runs", async () => {
  const { listener, openUrl } = await subscribeWithUrl(null);
  openUrl(PRIVACY_RATIONALE_URL);
  expect(listener).toHaveBeenCalledTimes(1);
});

it("ignores an opened file", async () => {
  expect((await subscribeWithUrl("content://downloads/ride.gpx")).listener).not.toHaveBeenCalled();
});
