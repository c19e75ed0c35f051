import { fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { PaperProvider } from "react-native-paper";

import { lightTheme } from "@/theme";

import { RateChart } from "./RateChart";

// The chart library never clears its timeouts, which would otherwise fire in a later test file.
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test("the axis has whole percentages if the only rate is 0%", async () => {
  const trend = [
    { month: "2026-05", rate: null },
    { month: "2026-06", rate: 0 },
  ];
  await renderAsync(
    <PaperProvider theme={lightTheme}>
      <RateChart trend={trend} />
    </PaperProvider>,
  );

  const layoutEvent = { nativeEvent: { layout: { width: 320 } } };
  await fireEventAsync(screen.getByRole("img"), "layout", layoutEvent);

  expect(screen.getByText("100%")).toBeOnTheScreen();
});
