import { fireEvent, screen } from "@testing-library/react-native";
import type { ComponentProps } from "react";

import { RouteView } from "@/components/route/RouteView";
import { FormatterProvider } from "@/context/FormatterContext";
import { findGaps } from "@/lib/track/gaps";
import { renderWithProviders } from "@test/renderWithProviders";
import { task } from "@test/task";
import { buildTrack, removeRecords } from "@test/trackBuilders";

const SCENE = { track: buildTrack() };

function TestRoute(props: Partial<ComponentProps<typeof RouteView>>) {
  return <RouteView scene={SCENE} accessibilityLabel="Morning run" {...props} />;
}

test("a 60-second gap is drawn dashed", async () => {
  const track = removeRecords(SCENE.track, { startIndex: 21, endIndex: 80 });
  const scene = { track, gaps: await findGaps(track, "run", task) };
  await renderWithProviders(<TestRoute scene={scene} />);
  expect((await screen.findByTestId("route-gaps")).props.strokeDasharray).toEqual([2, 6]);
});

test("an intact route has no dashed path", async () => {
  await renderWithProviders(<TestRoute />);
  await screen.findByRole("img", { name: "Morning run" });
  expect(screen.queryByTestId("route-gaps")).toBeNull();
});

test("a track without positions says that it has no route", async () => {
  await renderWithProviders(<TestRoute scene={{ track: buildTrack({ latitude: NaN }) }} />);
  expect(await screen.findByText("No route")).toBeOnTheScreen();
});

test("the scale bar uses the athlete's units", async () => {
  await renderWithProviders(
    <FormatterProvider units="imperial">
      <TestRoute />
    </FormatterProvider>,
  );
  expect(await screen.findByText("200 ft", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("the previous route stays visible while a new scene is projected", async () => {
  await renderWithProviders(<TestRoute />);
  await screen.findByTestId("route-line");
  screen.rerender(<TestRoute scene={{ track: buildTrack({ latitude: NaN }) }} />);
  expect(screen.getByTestId("route-line")).toBeOnTheScreen();
  await screen.findByText("No route");
});

test("a trim range dims the rest without waiting for a projection", async () => {
  await renderWithProviders(<TestRoute />);
  await screen.findByTestId("route-line");
  screen.rerender(<TestRoute trimRange={{ startIndex: 10, endIndex: 50 }} />);
  expect(screen.getByTestId("route-excluded")).toBeOnTheScreen();
});

test("the marker can be on the first record", async () => {
  await renderWithProviders(<TestRoute markerIndex={0} />);
  expect(await screen.findByTestId("route-marker")).toBeOnTheScreen();
});

test("the route opens full screen and closes again", async () => {
  await renderWithProviders(<TestRoute />);
  fireEvent.press(await screen.findByRole("button", { name: "Show route full screen" }));
  expect(await screen.findByRole("button", { name: "Zoom in" })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Close" }));
  expect(screen.queryByRole("button", { name: "Zoom in" })).toBeNull();
});
