import { fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { PaperProvider } from "react-native-paper";

import { lightTheme } from "@/theme";

import { RateChart } from "./RateChart";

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
