import { NavigationContainer } from "@react-navigation/native";
import { renderAsync } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { PaperProvider } from "react-native-paper";

import { lightTheme } from "@/theme";

import { Sheet } from "./Sheet";

function Providers({ children }) {
  return (
    <NavigationContainer>
      <PaperProvider theme={lightTheme}>{children}</PaperProvider>
    </NavigationContainer>
  );
}

test("the Android back button closes the sheet instead of the screen", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  const onClose = jest.fn();
  const { rerenderAsync } = await renderAsync(<></>, { wrapper: Providers });
  await rerenderAsync(<Sheet title="Switch child" onClose={onClose} />);

  const [, handleBackPress] = addEventListener.mock.lastCall;
  const isHandled = handleBackPress();

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
