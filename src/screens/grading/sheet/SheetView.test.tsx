import { screen } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import {
  buildGrading,
  buildPublishedSheet,
  buildSheet,
  buildUnitGrades,
} from "@/testing/builders/grading";
import { mockRequestedSheet, renderGrading, renderWithDraft } from "@/testing/grading";
import { pressControl, refetchScreen } from "@/testing/renderApp";

async function publishSheet() {
  const requests = mockOperation("publishGrades", []);
  await pressControl(/^Publish for/);
  await screen.findByText(/^Published for/);
  return requests[0].body;
}

test("a row shows the student's last comment", async () => {
  await renderGrading(buildSheet({ last_comment: "Mixes up indexes." }));

  expect(await screen.findByText("Last time: “Mixes up indexes.”")).toBeOnTheScreen();
});

test("Finish unit completes only the student's own unit", async () => {
  await renderGrading(buildSheet({}, { current_unit_id: "lists" }));

  await pressControl("Finish unit: Leo Kim", "checkbox");

  expect((await publishSheet()).entries).toMatchObject([
    { units: [{ unit_id: "loops", status: null }] },
    { units: [{ unit_id: "lists", status: "completed" }] },
  ]);
});

test("a checked problem records 1 of 1, and an unchecked one nothing", async () => {
  await renderGrading();
  await pressControl(/^For everyone/);
  await pressControl("Add Countdown");
  await pressControl("Done");

  await pressControl("Countdown: solved by Ava Chen", "checkbox");

  expect((await publishSheet()).entries).toMatchObject([
    { units: [{ problems: [{ attempts: 1, correct: 1 }] }] },
    { units: [{ problems: [{ attempts: null, correct: null }] }] },
  ]);
});

test.each([
  ["Move results", [{ unit_id: "lists", status: "completed" }]],
  [
    "Keep both units",
    [
      { unit_id: "lists", status: null },
      { unit_id: "loops", status: "completed" },
    ],
  ],
])("correcting a published unit for everyone offers %s", async (answer, expectedUnits) => {
  const units = [buildUnitGrades({ status: "completed" })];
  await renderGrading(buildPublishedSheet({ units, shared_fields: ["unit"] }));
  await pressControl(/^For everyone/);
  await pressControl(/^Unit:/);
  await pressControl(/5\. Lists/, "radio");

  await pressControl(answer);
  await pressControl("Done");

  expect((await publishSheet()).entries[0].units).toMatchObject(expectedUnits);
});

test("each row states whether it is published", async () => {
  await renderGrading(
    buildSheet({ entry: buildPublishedSheet({ shared_fields: [] }).students[0].entry }),
  );

  await screen.findByText("Published");

  expect(screen.getByText("Not published")).toBeOnTheScreen();
});

test("the first check-in during a draft announces who is no longer included", async () => {
  await renderWithDraft();
  mockOperation(
    "getGrading",
    buildGrading(buildSheet({}, { attendance_status: null, is_included: false })),
  );

  await refetchScreen();

  expect(await screen.findByText("1 student isn’t checked in and is left out.")).toBeOnTheScreen();
});

test("another class opens on the date of its last lesson", async () => {
  await renderGrading();
  await screen.findByRole("button", { name: /^For everyone/ });
  await pressControl("Change class or date");
  await pressControl(/^Kids IT/, "radio");
  mockRequestedSheet();

  await pressControl("Open");

  expect(await screen.findByText(/^Python Beginner A · Thu 28 May/)).toBeOnTheScreen();
});
