import { act, screen } from "@testing-library/react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { showSnackbar } from "@/state/snackbarStore";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { renderApp } from "@/testing/renderApp";

// Paper adds the bottom inset of 34 as padding.
test.each([
  { obstacle: "the tab bar", keyboard: { isVisible: false, height: 0 }, expectedBottom: 64 },
  { obstacle: "the keyboard", keyboard: { isVisible: true, height: 336 }, expectedBottom: 302 },
])("the snackbar is above $obstacle", async ({ keyboard, expectedBottom }) => {
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 47, right: 0, bottom: 34, left: 0 });
  jest.mocked(useKeyboardState).mockImplementation((selectValue) => selectValue(keyboard));
  await renderApp(buildStaffAccount("teacher"));

  await act(async () => showSnackbar("Ava Chen arrived"));

  expect(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle).toEqual({ bottom: expectedBottom });
});
