import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { ThemeProvider } from "react-native-paper";

import { Button } from "@/components/ui/Button";
import { lightTheme } from "@/theme";

import { Panel } from "./Panel";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [399, 0],
  [400, 1],
])("a tap %d ms after the panel opens counts %d times", (delay, expectedCount) => {
  const onPress = jest.fn();
  render(
    <ThemeProvider theme={lightTheme}>
      <Panel picture={null} title="Hi, Mina Park!" message="Your class starts at 16:00.">
        <Button label="I’m here" onPress={onPress} />
      </Panel>
    </ThemeProvider>,
  );
  act(() => jest.advanceTimersByTime(delay));

  fireEvent.press(screen.getByText("I’m here"));

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});
