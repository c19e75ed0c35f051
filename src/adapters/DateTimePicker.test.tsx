import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { NavigationContainer } from "@react-navigation/native";
import { act, renderAsync } from "@testing-library/react-native";
import { Platform } from "react-native";
import { PaperProvider } from "react-native-paper";

import { useLanguageStore } from "@/state/languageStore";
import { pressControl } from "@/testing/renderApp";
import { lightTheme } from "@/theme";

import { DateTimePicker } from "./DateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));

async function renderPicker(mode, initialValue) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderAsync(
    <NavigationContainer>
      <PaperProvider theme={lightTheme}>
        <DateTimePicker title="Start" mode={mode} initialValue={initialValue} {...callbacks} />
      </PaperProvider>
    </NavigationContainer>,
  );
  return callbacks;
}

function getNativeProps() {
  return jest.mocked(NativeDateTimePicker).mock.lastCall[0];
}

/** The Android dialog has its own buttons; on iOS they belong to the sheet. */
async function confirmDate(date: Date) {
  await act(async () => getNativeProps().onValueChange({}, date));
  if (Platform.OS === "ios") {
    await pressControl("Done");
  }
}

function dismissPicker() {
  return Platform.OS === "ios" ? pressControl("Close") : getNativeProps().onDismiss();
}

test("the picker opens at the initial date in the phone's time zone", async () => {
  await renderPicker("date", "2016-03-14");

  expect(getNativeProps().value).toEqual(new Date(2016, 2, 14, 12));
});

test.each([
  ["date", "2016-03-14", "2017-01-02"],
  ["time", "16:00", "09:05"],
])("%s mode confirms in the API's format", async (mode, initialValue, expectedValue) => {
  const { onConfirm } = await renderPicker(mode, initialValue);

  await confirmDate(new Date(2017, 0, 2, 9, 5));

  expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
});

test.each([
  ["en", { android: { is24Hour: true }, ios: { locale: "en-GB" } }],
  ["ko", { android: { is24Hour: false }, ios: { locale: "ko-KR" } }],
])("the picker has the clock of language %s", async (chosenLanguage, expectedProps) => {
  useLanguageStore.setState({ chosenLanguage });

  await renderPicker("time", "16:00");

  expect(getNativeProps()).toMatchObject(expectedProps[Platform.OS]);
});

test("dismissing the picker cancels", async () => {
  const { onCancel } = await renderPicker("date", "2016-03-14");

  await dismissPicker();

  expect(onCancel).toHaveBeenCalledTimes(1);
});
