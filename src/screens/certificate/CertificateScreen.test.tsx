import { screen } from "@testing-library/react-native";

import type { CourseProgressDetail } from "@/services/generated/api.schemas";
import { mockOperation } from "@/testing/apiServer";
import { buildParentAccount } from "@/testing/builders/accounts";
import {
  buildCourseProgressDetail,
  buildEnrolledCourse,
  buildHome,
} from "@/testing/builders/progress";
import { pressControl, renderApp } from "@/testing/renderApp";
import { emitEvent } from "@/testing/socketServer";

async function openCertificate(overrides: Partial<CourseProgressDetail> = {}) {
  const certificate = { unit_count: 10, completed_on: "2026-05-27" };
  mockOperation("getCourseProgress", buildCourseProgressDetail({ certificate, ...overrides }));
  mockOperation("getHome", buildHome({ courses: [buildEnrolledCourse({ percent: 100 })] }));
  const adapters = await renderApp(buildParentAccount());
  await pressControl("See the certificate");
  await screen.findByText("finished all 10 units of");
  return adapters;
}

test("Share shares an image that is named after the child and the course", async () => {
  const { sharing } = await openCertificate();

  await pressControl("Share");

  expect(sharing.shareFile).toHaveBeenCalledWith(
    "Mina Park - Python Beginner.png",
    new Uint8Array([137, 80]),
  );
});

test("a failed capture is reported", async () => {
  const { viewCapture } = await openCertificate();
  jest.mocked(viewCapture.capturePng).mockRejectedValue(new Error("The view is detached."));

  await pressControl("Share");

  expect(await screen.findByText(/^We couldn’t share the image/)).toBeOnTheScreen();
});

test("a figure that was not recorded is omitted", async () => {
  await openCertificate({ average_score: null });

  expect(screen.queryByText("Average score")).not.toBeOnTheScreen();
});

test("a withdrawn certificate cannot be shared", async () => {
  await openCertificate();
  mockOperation("getCourseProgress", buildCourseProgressDetail());

  await emitEvent("student:mina", "progress.updated");

  await screen.findByText("No certificate yet");
  expect(screen.queryByRole("button", { name: "Share" })).not.toBeOnTheScreen();
});
