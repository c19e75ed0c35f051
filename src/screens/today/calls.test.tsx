import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildToday, buildTodayLesson, buildTodayStudent } from "@/testing/builders/attendance";
import { buildContactEntry } from "@/testing/builders/students";
import { pressControl, renderApp } from "@/testing/renderApp";

async function renderToday(studentFields) {
  const students = [buildTodayStudent(studentFields)];
  mockOperation("getToday", buildToday(buildTodayLesson({ students })));
  await renderApp(buildStaffAccount("teacher"));
}

test("a row shows the care note", async () => {
  await renderToday({ care_note: "Peanut allergy." });

  expect(await screen.findByText("Peanut allergy.")).toBeOnTheScreen();
});

test("a missing student's contact is called in two taps", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderToday({ is_missing: true, contacts: [buildContactEntry()] });

  await pressControl(/^Mina Park/);
  await pressControl("Call Sunja Lee");

  expect(openUrl).toHaveBeenLastCalledWith("tel:+821012345678");
});

test("a missing student without a number leads to a new contact", async () => {
  await renderToday({ is_missing: true, contacts: [] });

  await pressControl(/^Mina Park/);
  await pressControl(/^Add a contact/);

  expect(await screen.findByRole("heading", { name: "New contact" })).toBeOnTheScreen();
});
