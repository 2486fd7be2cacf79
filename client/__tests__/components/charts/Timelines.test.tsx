import { screen } from "@testing-library/react-native";

import { Timelines } from "@/components/charts/Timelines";
import { shiftTimeRange } from "@/lib/ranges";
import { renderWithProviders } from "@test/renderWithProviders";
import { START_MS } from "@test/trackBuilders";

const workout = { startMs: START_MS, endMs: START_MS + 3_600_000 };

test("overlapping ranges state and mark their overlap", async () => {
  const file = shiftTimeRange(workout, 900);
  await renderWithProviders(<Timelines timelines={{ file, workout, overlapFraction: 0.75 }} />);
  expect(screen.getByText("75% overlap")).toBeOnTheScreen();
  expect(screen.getByTestId("timelines-overlap")).toBeOnTheScreen();
});

test("disjoint ranges state how far apart they are", async () => {
  const file = shiftTimeRange(workout, 3 * 3600);
  await renderWithProviders(<Timelines timelines={{ file, workout, overlapFraction: 0 }} />);
  expect(screen.getByText("No overlap · 2 h apart")).toBeOnTheScreen();
});

test("a missing source has no row", async () => {
  await renderWithProviders(
    <Timelines timelines={{ file: null, workout, overlapFraction: null }} />,
  );
  expect(screen.queryByText("File")).toBeNull();
});
