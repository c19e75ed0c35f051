import { screen } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildStudentProfile } from "@/testing/builders/students";
import { openScreen, pressControl, renderApp } from "@/testing/renderApp";

test("a teacher replaces the number that is on the screen", async () => {
  const requests = mockOperation("replaceStudentNumber", { number: "1007" });
  mockOperation("getStudentProfile", buildStudentProfile());
  await renderApp(buildStaffAccount("teacher"));
  await openScreen("Student", { studentId: "mina" });

  await pressControl(/Student number 5724/);
  await pressControl("Replace number");
  await pressControl("Replace");

  await screen.findByText("The new number is 1007");
  expect(requests).toMatchObject([{ body: { replaced_number: "5724" } }]);
});
