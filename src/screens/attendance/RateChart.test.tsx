import { fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { PaperProvider } from "react-native-paper";
import { Path } from "react-native-svg";

import { lightTheme } from "@/theme";

import { RateChart } from "./RateChart";

// The chart library never clears its timeouts, which would otherwise fire in a later test file.
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

async function renderChart(rates) {
  const trend = rates.map((rate, index) => ({ month: `2026-0${index + 1}`, rate }));
  await renderAsync(
    <PaperProvider theme={lightTheme}>
      <RateChart trend={trend} />
    </PaperProvider>,
  );
  const layoutEvent = { nativeEvent: { layout: { width: 322 } } };
  await fireEventAsync(screen.getByRole("img"), "layout", layoutEvent);
}

function listFilledPaths() {
  return screen
    .UNSAFE_getAllByType(Path)
    .filter(({ props }) => props.fill?.startsWith("url("))
    .map(({ props }) => props.d);
}

test("the axis has whole percentages if the only rate is 0%", async () => {
  await renderChart([null, 0]);

  expect(screen.getByText("100%")).toBeOnTheScreen();
});

test("the area is filled on both sides of a month without a rate", async () => {
  await renderChart([null, 100, 50, null, 50, 100]);

  expect(listFilledPaths()).toEqual(["M106 98V10L156 54V98ZM256 98V54L306 10V98Z"]);
});
