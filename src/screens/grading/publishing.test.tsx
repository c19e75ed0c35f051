import { screen, waitFor } from "@testing-library/react-native";

import {
  buildErrorResponse,
  createDeferredReply,
  disconnectApiServer,
  mockOperation,
} from "@/testing/apiServer";
import {
  buildGradeFeedback,
  buildGrading,
  buildPublishedSheet,
  buildSheet,
  buildUnitGrades,
} from "@/testing/builders/grading";
import { renderGrading } from "@/testing/grading";
import { enterText, pressControl, refetchScreen } from "@/testing/renderApp";

test("an absent student is not published", async () => {
  const requests = mockOperation("publishGrades", []);
  await renderGrading(buildSheet({}, { attendance_status: "absent", is_included: false }));

  await pressControl("Publish for 1 student");

  await screen.findByText("Published for 1 student");
  expect(requests[0].body.entries).toMatchObject([{ student_id: "ava", minutes: 120 }]);
});

test("a student who is left out is sent without values", async () => {
  const requests = mockOperation("publishGrades", []);
  await renderGrading();
  await pressControl(/^Ava Chen/);
  await pressControl("Leave out of this day");
  await pressControl("Leave out");

  await pressControl("Publish for 1 student");

  await screen.findByText("Published for 1 student");
  expect(requests[0].body.entries[0]).toEqual({ student_id: "ava", base_revision: null });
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
  await pressControl("Attitude of Leo Kim: none");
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

test("typing during the teacher's own publish causes no conflict", async () => {
  const { getReply, resolveReply } = createDeferredReply();
  const firstRequests = mockOperation("publishGrades", getReply);
  await renderGrading();
  await enterText("Comment for Ava Chen", "Good");
  await pressControl("Publish for 2 students");
  await waitFor(() => expect(firstRequests).toHaveLength(1));
  await pressControl(/^Ava Chen/);
  await enterText("Comment", "Good start.");
  mockOperation(
    "getGrading",
    buildGrading(
      buildPublishedSheet({ ...buildOwnComment("Good"), publish_id: firstRequests[0].body.id }),
    ),
  );
  resolveReply([]);
  await screen.findByText("Published for 2 students");
  const requests = mockOperation("publishGrades", []);

  await pressControl("Back");
  await pressControl("Publish for 1 student");

  await screen.findByText("Published for 1 student");
  expect(requests[0].body.entries).toMatchObject([
    { base_revision: "revision-1", feedback: { comment: "Good start." } },
  ]);
});

function buildOwnComment(comment: string) {
  return {
    feedback: buildGradeFeedback({ comment }),
    shared_fields: ["unit", "status", "minutes", "attitude", "homework"],
  };
}

describe("a colleague has published Ava's entry during the draft", () => {
  async function publishOverEntry(entry) {
    await renderGrading();
    await enterText("Comment for Ava Chen", "Mine.");
    const requests = mockOperation("publishGrades", ({ body }) => {
      mockOperation("getGrading", buildGrading(buildPublishedSheet(entry)));
      return body.entries[0]?.base_revision !== null
        ? []
        : buildErrorResponse(409, { code: "edit_conflict" });
    });
    await pressControl("Publish for 2 students");
    return requests;
  }

  test("their score and the draft's comment are both published", async () => {
    const requests = await publishOverEntry({ units: [buildUnitGrades({ score: 80 })] });

    await screen.findByText("Published for 1 student");
    expect(requests[1].body.entries).toMatchObject([
      { units: [{ score: 80 }], feedback: { comment: "Mine." } },
    ]);
  });

  test("Keep mine replaces their comment", async () => {
    const requests = await publishOverEntry(buildOwnComment("Theirs."));

    await pressControl(/^Keep mine/, "radio");
    await pressControl("Publish");

    await screen.findByText("Published for 1 student");
    expect(requests[1].body.entries).toMatchObject([{ feedback: { comment: "Mine." } }]);
  });

  test("Keep theirs puts their comment into the row", async () => {
    await publishOverEntry(buildOwnComment("Theirs."));

    await pressControl(/^Keep theirs/, "radio");
    await pressControl("Publish");

    await screen.findByText("All published");
    expect(screen.getByLabelText("Comment for Ava Chen")).toHaveDisplayValue("Theirs.");
  });
});

describe("a colleague deletes an entry that has an unpublished comment", () => {
  async function publishWithChoice(choice: RegExp) {
    const sheet = buildPublishedSheet();
    await renderGrading(sheet);
    await pressControl(/^Ava Chen/);
    await enterText("Comment", "Mine.");
    await pressControl("Back");
    const [ava, leo] = sheet.students;
    const leftOut = { entry: null, is_included: false, is_left_out: true, revision: "exclusion" };
    mockOperation(
      "getGrading",
      buildGrading({ ...sheet, students: [{ ...ava, ...leftOut }, leo] }),
    );
    const requests = mockOperation("publishGrades", []);
    await refetchScreen();

    await pressControl("Publish for 1 student");
    await pressControl(choice, "radio");
    await pressControl("Publish");

    await screen.findByText(/^Published (for|changes)/);
    return requests[0].body.entries;
  }

  test("Keep mine publishes the comment", async () => {
    expect(await publishWithChoice(/^Keep mine/)).toMatchObject([
      { base_revision: "exclusion", feedback: { comment: "Mine." } },
    ]);
  });

  test("Keep theirs leaves the student out", async () => {
    expect(await publishWithChoice(/^Keep theirs/)).toEqual([]);
  });
});
