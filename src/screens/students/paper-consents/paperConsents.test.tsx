import { screen } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildStudentPage, buildStudentRow } from "@/testing/builders/students";
import { enterText, openScreen, pressControl, renderApp } from "@/testing/renderApp";

beforeEach(async () => {
  const rows = [buildStudentRow({ id: "leo", name: "Leo Kim" }), buildStudentRow()];
  mockOperation("listStudents", buildStudentPage(rows));
  await renderApp(buildStaffAccount("admin"));
  await openScreen("PaperConsentSelection");
  await pressControl(/^Mina Park/, "checkbox");
  await pressControl("Next: 1 student");
});

test("only the selected students are recorded", async () => {
  const requests = mockOperation("addPaperConsents");

  await enterText("Guardian of Mina Park", "Grace Park");
  await pressControl("Record 1 consent");

  await screen.findByText("1 paper consent recorded");
  expect(requests[0].body.consents).toEqual([{ student_id: "mina", guardian_name: "Grace Park" }]);
});

test("a missing guardian name is shown as a field error", async () => {
  await pressControl("Record 1 consent");

  expect(await screen.findByText("Enter the guardian’s name.")).toBeOnTheScreen();
});
