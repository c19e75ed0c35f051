import { screen, waitFor } from "@testing-library/react-native";

import { createDeferredReply, mockOperation } from "@/testing/apiServer";
import { buildChild, buildParentAccount } from "@/testing/builders/accounts";
import { buildEnrolledCourse, buildHome } from "@/testing/builders/progress";
import { renderApp, waitForQueries } from "@/testing/renderApp";
import { recordRequestPaths } from "@/testing/httpServer";
import { acknowledgeJoin, emitEvent } from "@/testing/socketServer";

const CHILDREN = [buildChild(), buildChild({ id: "leo", name: "Leo Park" })];
const LAST_PREFETCHED_PATH = "/inbox";

test("a cold start sends at most four requests before it shows a fresh Home", async () => {
  const { getReply, resolveReply } = createDeferredReply();
  mockOperation("getHome", getReply);
  const paths = recordRequestPaths();
  await renderApp(buildParentAccount({ children: CHILDREN }));
  await acknowledgeJoin("student:leo");
  const requestCount = paths.length;

  resolveReply(buildHome());

  await screen.findByText("40%");
  expect(requestCount).toBeLessThanOrEqual(4);
});

describe("on Home, after the prefetch", () => {
  let startPaths: string[];
  let paths: string[];

  beforeEach(async () => {
    mockOperation("getHome", buildHome());
    startPaths = recordRequestPaths();
    await renderApp(buildParentAccount({ children: CHILDREN }));
    await waitFor(() => expect(startPaths).toContain(LAST_PREFETCHED_PATH));
    await waitForQueries();
    mockOperation("getHome", buildHome({ courses: [buildEnrolledCourse({ percent: 50 })] }));
    mockOperation("getAccount", buildParentAccount({ children: CHILDREN, unread_notice_count: 1 }));
    paths = recordRequestPaths();
  });

  test("every tab of the other child has been requested", () => {
    expect(startPaths.filter((path) => path.startsWith("/students/leo/"))).toEqual([
      "/students/leo/home",
      "/students/leo/attendance",
      "/students/leo/results",
      "/students/leo/messages-tab",
      "/students/leo/conversations/grace",
    ]);
  });

  test("a check-in requests only Home", async () => {
    await emitEvent("student:mina", "attendance.changed", { student_id: "mina" });

    await screen.findByText("50%");
    await waitForQueries();
    expect(paths).toEqual(["/students/mina/home"]);
  });

  test("a grade with feedback requests the account and Home once", async () => {
    await Promise.all([
      emitEvent("student:mina", "progress.updated", { student_id: "mina" }),
      emitEvent("student:mina", "feedback.created"),
    ]);

    await screen.findByText("50%");
    await waitForQueries();
    expect(paths.sort()).toEqual(["/me", "/students/mina/home"]);
  });

  test("a general notice requests only the account", async () => {
    await emitEvent("user:grace", "notice.created", { event_date: null });

    await screen.findByLabelText("Notices, 1 unread");
    await waitForQueries();
    expect(paths).toEqual(["/me"]);
  });
});
