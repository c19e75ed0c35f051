import { screen } from "@testing-library/react-native";

import { buildErrorResponse, disconnectApiServer, mockOperation } from "@/testing/apiServer";
import { buildGradeEntry, buildGrading, buildSheet } from "@/testing/builders/grading";
import { renderGrading } from "@/testing/grading";
import { enterText, pressControl } from "@/testing/renderApp";

test("an absent student is not published", async () => {
  const requests = mockOperation("publishGrades", []);
  await renderGrading(buildSheet({}, { attendance_status: "absent", is_included: false }));

  await pressControl("Publish for 1 student");

  await screen.findByText("Published for 1 student");
  expect(requests[0].body.entries).toMatchObject([{ student_id: "ava", minutes: 120 }]);
});

test("a student who is left out is not published", async () => {
  const requests = mockOperation("publishGrades", []);
  await renderGrading();
  await pressControl(/Ava Chen/);
  await pressControl("Leave out of this publish");
  await pressControl("Leave out");

  await pressControl("Publish for 1 student");

  await screen.findByText("Published for 1 student");
  expect(requests[0].body.entries).toMatchObject([{ student_id: "leo" }]);
});

test("a retry has the id of the first request", async () => {
  const failedRequests = mockOperation("publishGrades", buildErrorResponse(500));
  await renderGrading();
  await pressControl("Publish for 2 students");
  await screen.findByText("Failed. Your draft is kept.");
  const retriedRequests = mockOperation("publishGrades", []);

  await pressControl("Publish for 2 students");

  await screen.findByText("Published for 2 students");
  expect(retriedRequests[0].body.id).toHaveLength(36);
  expect(retriedRequests[0].body.id).toBe(failedRequests[0].body.id);
});

test("Publish is disabled while offline", async () => {
  await renderGrading();
  await screen.findByText("Ava Chen");
  disconnectApiServer();

  await pressControl("Publish for 2 students");

  await screen.findByText(/Your draft is kept/);
  expect(screen.getByRole("button", { name: "Publish for 2 students" })).toBeDisabled();
});

test("an attitude without a comment leads to that student's comment", async () => {
  await renderGrading();
  await pressControl("Attitude of Leo Kim: 4 of 5", "radio");

  await pressControl("Publish for 2 students");

  await screen.findByRole("heading", { name: "Leo Kim" });
  expect(await screen.findByText("A comment needs 1–2,000 characters.")).toBeOnTheScreen();
});

test("an invalid shared value leads back to For everyone", async () => {
  await renderGrading();
  await pressControl(/^For everyone/);
  await enterText("Minutes", "601");
  await pressControl("Back");

  await pressControl("Publish for 2 students");

  await screen.findByRole("heading", { name: "For everyone" });
  expect(await screen.findByText("Minutes must be 0–600.")).toBeOnTheScreen();
});

test("a server error leads to its student and field", async () => {
  const fields = { "entries.1.units.0.unit_id": "This unit is no longer in the course." };
  mockOperation("publishGrades", buildErrorResponse(422, { fields }));
  await renderGrading();

  await pressControl("Publish for 2 students");

  await screen.findByRole("heading", { name: "Leo Kim" });
  expect(await screen.findByText("This unit is no longer in the course.")).toBeOnTheScreen();
});

describe("after a rejection over a colleague's edit of Ava", () => {
  let requests;

  beforeEach(async () => {
    await renderGrading();
    mockOperation("publishGrades", () => {
      const entry = buildGradeEntry({ minutes: 45 });
      mockOperation("getGrading", buildGrading(buildSheet({ entry })));
      return buildErrorResponse(409, { fields: { "entries.0.base_revision": "Changed." } });
    });
    await pressControl("Publish for 2 students");
    await screen.findByText(/^Helen Cho published the version below/);
    requests = mockOperation("publishGrades", []);
  });

  test("Keep mine publishes the draft over the newer revision", async () => {
    await pressControl("Keep mine");
    await pressControl("Publish for 2 students");

    await screen.findByText("Published for 2 students");
    expect(requests[0].body.entries[0]).toMatchObject({
      base_revision: "revision-1",
      minutes: 120,
    });
  });

  test("Keep theirs publishes only the other student", async () => {
    await pressControl("Keep theirs");
    await pressControl("Publish for 1 student");

    await screen.findByText("Published for 1 student");
    expect(requests[0].body.entries).toMatchObject([{ student_id: "leo", minutes: 120 }]);
  });
});
