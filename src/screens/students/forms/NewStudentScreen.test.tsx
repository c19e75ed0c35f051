import { screen } from "@testing-library/react-native";
import dayjs from "dayjs";

import { buildErrorResponse, disconnectApiServer, mockOperation } from "@/testing/apiServer";
import { buildCourseClass } from "@/testing/builders/academy";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildStudentProfile } from "@/testing/builders/students";
import { enterText, openScreen, pressControl, refetchScreen, renderApp } from "@/testing/renderApp";

let requests;

beforeEach(async () => {
  mockOperation("listClasses", []);
  mockOperation("getStudentProfile", buildStudentProfile());
  requests = mockOperation("createStudent", buildStudentProfile().student);
  await renderApp(buildStaffAccount("admin"));
  await openScreen("NewStudent");
  await enterText("Full name", "Mina Park");
});

async function pickBirthDate({ age }) {
  const birthDate = dayjs(Date.now()).subtract(age, "year").subtract(1, "month");
  await pressControl(/^Date of birth/);
  await enterText("Date of birth picker", birthDate.format("YYYY-MM-DD"));
}

test.each([
  [12, "Elementary school"],
  [13, "Middle school"],
])("age %i selects %s", async (age, expectedLabel) => {
  await pickBirthDate({ age });

  expect(screen.getByRole("radio", { name: expectedLabel })).toBeChecked();
});

test("a birth date keeps a chosen school level", async () => {
  await pressControl("Middle school", "radio");

  await pickBirthDate({ age: 11 });

  expect(screen.getByRole("radio", { name: "Middle school" })).toBeChecked();
});

test("a finished class is not offered", async () => {
  const finishedClass = buildCourseClass({ id: "spring", name: "Spring", last_date: "2026-05-31" });
  mockOperation("listClasses", [buildCourseClass(), finishedClass]);
  await refetchScreen();

  await pressControl(/^Class:/);

  await screen.findByText("Python Beginner A");
  expect(screen.queryByText("Spring")).not.toBeOnTheScreen();
});

test("a paper consent needs the guardian's name", async () => {
  await pickBirthDate({ age: 10 });
  await pressControl(/paper consent/, "checkbox");

  await pressControl("Add student");

  expect(await screen.findByText("Enter the guardian’s name.")).toBeOnTheScreen();
});

test("a paper consent is sent with the student", async () => {
  await pickBirthDate({ age: 10 });
  await pressControl(/paper consent/, "checkbox");
  await enterText("Guardian’s full name", "Grace Park");

  await pressControl("Add student");

  await screen.findByText("Mina Park added");
  expect(requests[0].body.paper_consent.guardian_name).toBe("Grace Park");
});

test("a paper consent is not sent after its checkbox is cleared", async () => {
  await pickBirthDate({ age: 10 });
  await pressControl(/paper consent/, "checkbox");
  await enterText("Guardian’s full name", "Grace Park");
  await pressControl(/paper consent/, "checkbox");

  await pressControl("Add student");

  await screen.findByText("Mina Park added");
  expect(requests[0].body).not.toHaveProperty("paper_consent");
});

test("a failed save keeps the input", async () => {
  await pickBirthDate({ age: 10 });
  disconnectApiServer();

  await pressControl("Add student");

  await screen.findByText(/can’t reach Codetrail/);
  expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Mina Park");
});

test("a doubtful student is added after confirmation", async () => {
  const attempts = mockOperation("createStudent", ({ body }) =>
    body.checks_plausibility
      ? buildErrorResponse(422, { code: "doubtful_student" })
      : buildStudentProfile().student,
  );
  await pickBirthDate({ age: 41 });
  await pressControl("Add student");

  await pressControl("Add anyway");

  await screen.findByText("Mina Park added");
  expect(attempts.map(({ body }) => body.checks_plausibility)).toEqual([true, false]);
});
