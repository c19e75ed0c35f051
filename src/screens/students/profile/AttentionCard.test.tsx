import { screen, waitFor } from "@testing-library/react-native";

import { navigationRef } from "@/navigation/stack";
import { mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildStudentProfile } from "@/testing/builders/students";
import { openScreen, pressControl, renderApp } from "@/testing/renderApp";

async function openFlaggedStudent(flags) {
  const profile = buildStudentProfile();
  mockOperation("getStudentProfile", { ...profile, attention: { ...profile.attention, ...flags } });
  await renderApp(buildStaffAccount("teacher"));
  await openScreen("Student", { studentId: profile.student.id });
}

test("a feedback gap opens the entry of the latest attended lesson", async () => {
  await openFlaggedStudent({
    feedback_gap: { lesson_count: 5, class_id: "python-a", date: "2026-06-01" },
  });

  await pressControl(/^No feedback in 5 lessons/);

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "GradeEntry",
      params: { classId: "python-a", date: "2026-06-01" },
    }),
  );
});

test("a stalled unit opens its results", async () => {
  await openFlaggedStudent({
    stalled_unit: { lesson_count: 6, unit_id: "loops", unit_title: "Loops" },
  });

  await pressControl(/^6 lessons on Loops/);

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "UnitDetail",
      params: { unitId: "loops" },
    }),
  );
});

test("low attitudes open the student's feedback", async () => {
  await openFlaggedStudent({ low_attitude_streak: 3 });

  await pressControl(/^3 low attitude ratings in a row/);

  expect(await screen.findByRole("radio", { name: "Feedback" })).toBeChecked();
});
