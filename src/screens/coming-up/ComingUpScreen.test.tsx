import { screen } from "@testing-library/react-native";

import { navigationRef } from "@/navigation/stack";
import { mockOperation } from "@/testing/apiServer";
import { buildChild, buildParentAccount } from "@/testing/builders/accounts";
import { buildMeetingSlot } from "@/testing/builders/meetings";
import { openScreen, pressControl, renderApp } from "@/testing/renderApp";

const lesson = {
  lesson_id: "lesson",
  student_id: "mina",
  student_name: "Mina Park",
  class_name: "Python Beginner A",
  kind: "regular",
  booking_kind: null,
  status: "scheduled",
  starts_at: "2026-06-03T16:00:00+09:00",
  ends_at: "2026-06-03T18:00:00+09:00",
};
const meeting = {
  ...buildMeetingSlot(),
  student_id: "jun",
  student_name: "Jun Park",
  teacher_name: "Priya Nair",
  status: "confirmed",
  starts_at: "2026-06-03T15:00:00+09:00",
  ends_at: "2026-06-03T15:20:00+09:00",
};

async function openComingUp(dayFields = {}) {
  const day = { date: "2026-06-03", notices: [], lessons: [lesson], meetings: [], ...dayFields };
  mockOperation("listAgendaDays", [day]);
  const children = [buildChild(), buildChild({ id: "jun", name: "Jun Park" })];
  await renderApp(buildParentAccount({ children }));
  await openScreen("ComingUp");
}

test("lessons and meetings are in order of their start", async () => {
  await openComingUp({ meetings: [meeting] });

  const descriptions = await screen.findAllByText(/^(Mina|Jun) Park · /);

  expect(descriptions).toHaveLength(2);
  expect(descriptions[0]).toHaveTextContent("Jun Park · 15:00 – 15:20");
  expect(descriptions[1]).toHaveTextContent("Mina Park · 16:00 – 18:00");
});

test("a cancelled make-up reads Closed", async () => {
  await openComingUp({ lessons: [{ ...lesson, kind: "makeup", status: "closed" }] });

  expect(await screen.findByText("Closed")).toBeOnTheScreen();
});

test("an absence report opens for the chosen child", async () => {
  await openComingUp();

  await pressControl("Report an absence");
  await pressControl("Jun Park");

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "AbsenceReport",
    params: { studentId: "jun" },
  });
});

test("a reported lesson opens its report", async () => {
  await openComingUp({ lessons: [{ ...lesson, status: "absence_reported" }] });

  await pressControl(/^Python Beginner A/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "AbsenceReport",
    params: { studentId: "mina" },
  });
});
