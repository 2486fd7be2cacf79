import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Path } from "react-native-svg";

import { CHART_PADDING, ChartLine } from "@/components/charts/ChartLine";
import { TimeChart } from "@/components/charts/TimeChart";
import type { ChartSeries } from "@/lib/drawing/chartSeries";
import { renderWithProviders } from "@test/renderWithProviders";

const SERIES: ChartSeries = {
  axis: { kind: "time", length: 600 },
  lines: [
    [
      { x: 0, value: 100, recordIndex: 0 },
      { x: 600, value: 300, recordIndex: 42 },
    ],
  ],
  minValue: 100,
  maxValue: 300,
};

function renderChart(onScrub?: (recordIndex: number | null) => void) {
  return renderWithProviders(
    <TimeChart
      title="Power"
      summary="avg 200 W"
      series={SERIES}
      color="fileSource"
      formatValue={(watts) => ({ value: `${watts}`, unit: "W", text: `${watts} W` })}
      onScrub={onScrub}
    />,
  );
}

test("the chart has a spoken summary", async () => {
  await renderChart();
  const name = "Power chart over 10 min, between 100 W and 300 W. avg 200 W";
  expect(screen.getByRole("img", { name })).toBeOnTheScreen();
});

test("scrubbing reports the nearest record, then null on release", async () => {
  const onScrub = jest.fn();
  await renderChart(onScrub);
  act(() => fireGestureHandler(getByGestureTestId("chart-scrub"), [{ x: 350 }]));
  expect(onScrub.mock.calls).toEqual([[42], [null]]);
});

test("CHART_PADDING matches the library, so that the line meets the axes and the cursor", async () => {
  await renderWithProviders(
    <ChartLine series={SERIES} color="fileSource" isInverted={false} width={200} height={80} />,
  );
  const { left, top } = CHART_PADDING;
  const paths = screen.UNSAFE_getAllByType(Path).map((path) => path.props.d);
  expect(paths).toContain(`M ${left} ${top + 80} L ${left + 200} ${top}`);
});
