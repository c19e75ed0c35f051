import { screen, waitFor, within } from "@testing-library/react-native";

import { ScrollBody } from "@/components/layout/ScrollBody";
import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import {
  buildGuardianInvitation,
  buildRosterPreview,
  buildRosterRow,
} from "@/testing/builders/rosters";
import { enterText, openScreen, pressControl, renderApp } from "@/testing/renderApp";

async function previewPastedCells(reply = buildRosterPreview()) {
  const requests = mockOperation("previewRoster", reply);
  await renderApp(buildStaffAccount("admin"));
  await openScreen("RosterImport");
  await enterText("Or paste cells", "Name\tKid\tDOB");
  await pressControl("Preview pasted cells");
  return requests;
}

test("the template opens in the share sheet", async () => {
  const content = new Uint8Array([80, 75]);
  mockOperation("getRosterTemplate", new Response(content));
  const { sharing } = await renderApp(buildStaffAccount("admin"));
  await openScreen("RosterImport");

  await pressControl(/Get a template/);

  await waitFor(() =>
    expect(sharing.shareFile).toHaveBeenCalledWith("Codetrail roster.xlsx", content),
  );
});

test("a rejected roster shows the cause", async () => {
  await previewPastedCells(buildErrorResponse(422, { message: "This isn’t a roster." }));

  expect(await screen.findByText("This isn’t a roster.")).toBeOnTheScreen();
});

test("the cause of a rejection scrolls with the body", async () => {
  await previewPastedCells(buildErrorResponse(422, { message: "This isn’t a roster." }));

  await screen.findByText("This isn’t a roster.");
  const body = screen.UNSAFE_getAllByType(ScrollBody).at(-1);
  expect(within(body).getByText("This isn’t a roster.")).toBeOnTheScreen();
});

test("a rejected roster keeps the pasted text", async () => {
  await previewPastedCells(buildErrorResponse(422, { message: "This isn’t a roster." }));

  await screen.findByText("This isn’t a roster.");
  expect(screen.getByLabelText("Or paste cells")).toHaveDisplayValue("Name\tKid\tDOB");
});

/** Previews the new student Ava Chen in row 2, and Leo Kim with `fields` in row 3. */
function previewSecondRow(fields) {
  const row = buildRosterRow({ number: 3, name: "Leo Kim", ...fields });
  return previewPastedCells(buildRosterPreview({ rows: [buildRosterRow(), row] }));
}

test("an invalid row does not block the import", async () => {
  await previewSecondRow({ status: "invalid", error_message: "No date." });

  await screen.findByText("No date.");

  expect(screen.getByRole("button", { name: "Import 1 student" })).toBeEnabled();
});

test("a skipped row is listed", async () => {
  await previewSecondRow({ status: "skipped", name: "Total: 1" });

  expect(await screen.findByText("Total: 1")).toBeOnTheScreen();
});

test("a row's warning is shown", async () => {
  await previewSecondRow({ warnings: ["There is no class named “Chess”."] });

  expect(await screen.findByText("There is no class named “Chess”.")).toBeOnTheScreen();
});

test("a row's contact is shown", async () => {
  const contact = { name: "", relation: "Mother", phone_number: "010-1234-5678" };
  await previewSecondRow({ added_contacts: [contact] });

  expect(await screen.findByText(/Mother · 010-1234-5678/)).toBeOnTheScreen();
});

test("a deselected row is not sent", async () => {
  const requests = mockOperation("importRoster", buildErrorResponse(500));
  await previewSecondRow({});

  await pressControl(/^Ava Chen/, "checkbox");
  await pressControl("Import 1 student");

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body.get("row_numbers")).toBe("3");
});

test("an outdated preview is replaced", async () => {
  mockOperation("importRoster", buildErrorResponse(409, { code: "outdated_preview" }));
  await previewPastedCells();
  await screen.findByText("Check the roster");
  mockOperation(
    "previewRoster",
    buildRosterPreview({ rows: [buildRosterRow({ status: "changed" })] }),
  );

  await pressControl("Import 1 student");

  expect(
    await screen.findByRole("checkbox", { name: /^Ava Chen/, checked: false }),
  ).toBeOnTheScreen();
});

test("a section is deselected at once", async () => {
  await previewSecondRow({});

  await pressControl("Untick all: New students");

  expect(screen.getByRole("button", { name: "Import" })).toBeDisabled();
});

test.each(["changed", "doubtful"])("a %s row is initially deselected", async (status) => {
  await previewSecondRow({ status });

  expect(await screen.findByRole("checkbox", { name: /^Leo Kim/ })).not.toBeChecked();
});

test("a selected change is counted apart from new students", async () => {
  await previewSecondRow({ status: "changed" });

  await pressControl(/^Leo Kim/, "checkbox");

  expect(screen.getByRole("button", { name: "Import 1, change 1" })).toBeEnabled();
});

test("two rows of one student count once", async () => {
  await previewSecondRow({ first_row_number: 2 });

  expect(await screen.findByRole("button", { name: "Import 1 student" })).toBeEnabled();
});

test("a change shows the added class with its own days and course", async () => {
  const enrollment = { class_name: "Kids IT", own_course_title: "Scratch", own_weekdays: [3] };
  await previewSecondRow({ status: "changed", added_enrollments: [enrollment] });

  expect(await screen.findByText(/Adds Kids IT · Wed · Scratch/)).toBeOnTheScreen();
});

test("selecting a change that adds a class says that guardians will be notified", async () => {
  const enrollment = { class_name: "Kids IT", own_course_title: null, own_weekdays: null };
  await previewSecondRow({ status: "changed", added_enrollments: [enrollment] });

  await pressControl(/^Leo Kim/, "checkbox");

  expect(screen.getByText(/^Guardians in the app will be told/)).toBeOnTheScreen();
});

test("an import that only changes a student mentions no new students", async () => {
  mockOperation("importRoster", {
    student_count: 0,
    changed_student_count: 1,
    enrollment_count: 1,
    uninvited_guardian_count: 0,
    unsent_invitations: [],
  });
  await previewPastedCells(buildRosterPreview({ rows: [buildRosterRow({ status: "changed" })] }));
  await pressControl(/^Ava Chen/, "checkbox");

  await pressControl("Change 1 student");

  await screen.findByText("1 student changed");
  expect(screen.queryByText(/students imported|Consent comes next/)).not.toBeOnTheScreen();
});

test("a file that is not Unicode shows how to save it", async () => {
  await previewPastedCells(buildRosterPreview({ is_encoding_uncertain: true }));

  expect(await screen.findByText(/^Check the names.*CSV UTF-8/)).toBeOnTheScreen();
});

test("confirming a column of addresses assigns it to guardians", async () => {
  const column = { title: "Email", sample: "", field: "ignored", has_unattributed_emails: true };
  const requests = await previewPastedCells(buildRosterPreview({ columns: [column] }));

  await pressControl("They belong to guardians", "checkbox");

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests[1].body.getAll("column_fields")).toEqual(["guardian_email"]);
});

test("a retried import has the same id", async () => {
  const requests = mockOperation("importRoster", buildErrorResponse(500, { message: "Failed." }));
  await previewPastedCells();
  await pressControl("Import 1 student");
  await screen.findByText("Failed.");

  await pressControl("Import 1 student");

  await waitFor(() => expect(requests).toHaveLength(2));
  const [firstId, secondId] = requests.map((request) => request.body.get("id"));
  expect([firstId, secondId]).toEqual([expect.any(String), firstId]);
});

test("assigning the name to another column frees the previous column", async () => {
  const requests = await previewPastedCells();

  await pressControl(/^Kid/);
  await pressControl("Name", "radio");

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests[1].body.getAll("column_fields")).toEqual(["ignored", "name", "birth_date"]);
});

test("the import sends the chosen date order", async () => {
  const requests = mockOperation("importRoster", buildErrorResponse(500));
  const candidates = [
    { order: "day_first", date: "2015-04-03" },
    { order: "month_first", date: "2015-03-04" },
  ];
  await previewPastedCells(
    buildRosterPreview({ ambiguous_date: { text: "03/04/2015", candidates }, rows: [] }),
  );
  await screen.findByText("Which date is 03/04/2015?");
  mockOperation("previewRoster", buildRosterPreview());

  await pressControl("4 March 2015", "radio");
  await pressControl("Import 1 student");

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body.get("date_order")).toBe("month_first");
});

test("the last step names each recipient with their children", async () => {
  mockOperation("importRoster", {
    student_count: 1,
    changed_student_count: 0,
    enrollment_count: 0,
    uninvited_guardian_count: 1,
    unsent_invitations: [
      buildGuardianInvitation(),
      buildGuardianInvitation({ student_name: "Jun Park" }),
    ],
  });
  await previewPastedCells();

  await pressControl("Import 1 student");

  await screen.findByText("paul@example.com");
  expect(screen.getByText("Guardian of Mina Park, Jun Park")).toBeOnTheScreen();
});
