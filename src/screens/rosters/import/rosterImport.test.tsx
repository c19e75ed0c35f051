import { screen, waitFor } from "@testing-library/react-native";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildRosterPreview, buildRosterRow } from "@/testing/builders/rosters";
import { enterText, openScreen, pressControl, renderApp } from "@/testing/renderApp";

async function previewPastedCells(reply = buildRosterPreview()) {
  const requests = mockOperation("previewRoster", reply);
  await renderApp(buildStaffAccount("admin"));
  await openScreen("RosterImport");
  await enterText("Or paste cells", "Name\tKid\tDOB");
  await pressControl("Preview pasted cells");
  return requests;
}

test("a rejected roster shows the cause", async () => {
  await previewPastedCells(buildErrorResponse(422, { message: "This isn’t a roster." }));

  expect(await screen.findByText("This isn’t a roster.")).toBeOnTheScreen();
});

test("a rejected roster keeps the pasted text", async () => {
  await previewPastedCells(buildErrorResponse(422, { message: "This isn’t a roster." }));

  await screen.findByText("This isn’t a roster.");
  expect(screen.getByLabelText("Or paste cells")).toHaveDisplayValue("Name\tKid\tDOB");
});

test("an invalid row disables the import", async () => {
  const invalidRow = buildRosterRow({ number: 3, status: "invalid", error_message: "No date." });
  await previewPastedCells(buildRosterPreview({ rows: [buildRosterRow(), invalidRow] }));

  await screen.findByText("No date.");

  expect(screen.getByRole("button", { name: "Import 1 student" })).toBeDisabled();
});

test("an existing student's row shows what the import adds", async () => {
  const row = buildRosterRow({ status: "existing", added_class_names: ["Kids IT"] });
  await previewPastedCells(buildRosterPreview({ rows: [row] }));

  expect(await screen.findByText(/Adds Kids IT/)).toBeOnTheScreen();
});

test("assigning the name to another column frees the previous column", async () => {
  const requests = await previewPastedCells();

  await pressControl(/^Columns/);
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

test("an import offers to invite the guardians", async () => {
  mockOperation("importRoster", {
    student_count: 1,
    enrollment_count: 0,
    uninvited_guardian_count: 2,
  });
  await previewPastedCells();

  await pressControl("Import 1 student");

  expect(await screen.findByRole("button", { name: "Invite 2 guardians" })).toBeEnabled();
});
