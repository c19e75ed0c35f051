import { screen } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildConversationPage } from "@/testing/builders/conversations";
import { buildStudentProfile } from "@/testing/builders/students";
import { openScreen, pressControl, renderApp } from "@/testing/renderApp";

const [MOTHER] = buildStudentProfile().guardians;
const FATHER = { ...MOTHER, guardian_link_id: "sam-link", parent_id: "sam", name: "Sam Park" };

async function openStudent(guardians, taughtStudentIds = ["mina"]) {
  mockOperation("getStudentProfile", buildStudentProfile({ guardians }));
  await renderApp({ ...buildStaffAccount("teacher"), taught_student_ids: taughtStudentIds });
  await openScreen("Student", { studentId: "mina" });
  await screen.findByText("Attendance history");
}

test("the row opens the conversation with the only guardian", async () => {
  mockOperation("getConversation", buildConversationPage());
  await openStudent([MOTHER]);

  await pressControl(/^Messages/);

  expect(await screen.findByText("Write to Grace Park about Mina Park.")).toBeOnTheScreen();
});

test("with two guardians, staff choose one", async () => {
  const requests = mockOperation("getConversation", buildConversationPage());
  await openStudent([MOTHER, FATHER]);

  await pressControl(/^Messages/);
  await pressControl(/Sam Park/);

  await screen.findByText("No messages yet");
  expect(requests[0].pathParameters).toEqual({ student_id: "mina", parent_id: "sam" });
});

test("a teacher who does not teach the student has no row", async () => {
  await openStudent([MOTHER], []);

  expect(screen.queryByText("Messages")).not.toBeOnTheScreen();
});
