import { screen, waitFor } from "@testing-library/react-native";

import { buildErrorResponse, createDeferredReply, mockOperation } from "@/testing/apiServer";
import { buildChild, buildParentAccount } from "@/testing/builders/accounts";
import { buildWeeklySlot } from "@/testing/builders/enrollments";
import { buildEnrolledCourse, buildFeedbackEntry, buildHome } from "@/testing/builders/progress";
import { pressControl, renderApp, waitForQueries } from "@/testing/renderApp";
import { emitEvent } from "@/testing/socketServer";

function buildHomeWithPercent(percent: number) {
  return buildHome({ courses: [buildEnrolledCourse({ percent })] });
}

test("units are grouped as Completed, In progress and Next", async () => {
  mockOperation("getHome", buildHome());

  await renderApp(buildParentAccount());

  expect(
    await screen.findByLabelText("Completed · 4 units: Printing, Variables and 2 more"),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("In progress: 5. Lists")).toBeOnTheScreen();
  expect(screen.getByLabelText("Next: 6. Functions")).toBeOnTheScreen();
});

test("a link in the homework opens in the viewer", async () => {
  const homework = [{ id: "maze", text: "See https://example.com/maze", due_on: null }];
  mockOperation("getHome", buildHome({ homework }));
  const { viewer } = await renderApp(buildParentAccount());

  await pressControl("https://example.com/maze", "link");

  expect(viewer.openUrl).toHaveBeenCalledWith("https://example.com/maze");
});

test("rewritten feedback is marked as edited", async () => {
  const feedback = buildFeedbackEntry({ is_edited: true });
  mockOperation("getHome", buildHome({ latest_feedback: feedback }));

  await renderApp(buildParentAccount());

  expect(await screen.findByText(/^Latest feedback .* Edited$/)).toBeOnTheScreen();
});

test("a course card has all of the course's times", async () => {
  const slots = [
    buildWeeklySlot({ weekdays: [1], start_time: "15:00" }),
    buildWeeklySlot({ weekdays: [4], start_time: "17:00", starts_on: "2026-06-08" }),
  ];
  mockOperation("getHome", buildHome({ courses: [{ ...buildEnrolledCourse(), slots }] }));

  await renderApp(buildParentAccount());

  expect(
    await screen.findByText("4 of 10 units · Mon 15:00\nThu 17:00 from Mon 8 June"),
  ).toBeOnTheScreen();
});

test("a future course has its first day and is not called current", async () => {
  const course = { ...buildEnrolledCourse(), starts_on: "2026-07-01" };
  mockOperation("getHome", buildHome({ courses: [course] }));

  await renderApp(buildParentAccount());

  await screen.findByText("Enrolled from Wed 1 July");
  expect(screen.queryByText("Current course")).not.toBeOnTheScreen();
});

test("the week streak is shown with the daily one", async () => {
  mockOperation("getHome", buildHome());

  await renderApp(buildParentAccount());

  expect(await screen.findByText("6 weeks in a row")).toBeOnTheScreen();
});

test("a child without study sessions has the empty message", async () => {
  mockOperation(
    "getHome",
    buildHome({ study: { session_count: 0, minutes: 0, xp: 0, streak: 0, week_streak: 0 } }),
  );

  await renderApp(buildParentAccount());

  expect(await screen.findByText("No sessions yet")).toBeOnTheScreen();
});

test("a progress event updates the percentage", async () => {
  mockOperation("getHome", buildHomeWithPercent(30));
  await renderApp(buildParentAccount());
  await screen.findByText("30%");
  mockOperation("getHome", buildHomeWithPercent(40));

  await emitEvent("student:mina", "progress.updated");

  expect(await screen.findByText("40%")).toBeOnTheScreen();
});

test("Try again loads Home after an error", async () => {
  const failedRequests = mockOperation("getHome", buildErrorResponse(500));
  await renderApp(buildParentAccount());
  // The prefetch repeats the failed request, and a press would join it while it is in flight.
  await waitFor(() => expect(failedRequests).toHaveLength(2));
  await waitForQueries();
  await screen.findByText("We couldn’t load Mina Park’s progress");
  mockOperation("getHome", buildHomeWithPercent(40));

  await pressControl("Try again");

  expect(await screen.findByText("40%")).toBeOnTheScreen();
});

test("a late response for the previous child does not replace the selected child", async () => {
  const { getReply, resolveReply } = createDeferredReply();
  mockOperation("getHome", ({ pathParameters }) =>
    pathParameters.student_id === "mina" ? getReply() : buildHomeWithPercent(10),
  );
  const children = [buildChild(), buildChild({ id: "jun", name: "Jun Park" })];
  await renderApp(buildParentAccount({ children }));
  await pressControl("Mina Park. Switch child");
  await pressControl(/Jun Park/, "radio");
  await screen.findByText("10%");

  resolveReply(buildHomeWithPercent(40));
  await waitForQueries();

  expect(screen.getByText("Jun Park")).toBeOnTheScreen();
  expect(screen.getByLabelText("Course progress")).toHaveTextContent("10%");
});

test.each([
  ["jun", 1],
  ["mina", 0],
])(
  "a new message about %s puts %i unread dots on Mina's switcher",
  async (childId, expectedCount) => {
    mockOperation("getHome", buildHome());
    const children = [buildChild(), buildChild({ id: "jun", name: "Jun Park" })];

    await renderApp(buildParentAccount({ children, unread_message_counts: { [childId]: 1 } }));

    await screen.findByRole("button", { name: "Mina Park. Switch child" });
    expect(screen.queryAllByHintText("New messages about another child")).toHaveLength(
      expectedCount,
    );
  },
);
