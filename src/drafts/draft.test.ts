import {
  buildGradeEntry,
  buildGradeFeedback,
  buildGradingStudent,
  buildPublishedSheet,
  buildSheet,
  buildTwoCourseSheet,
  buildUnitGrades,
} from "@/testing/builders/grading";

import {
  buildSheetDraft,
  changeSharedUnit,
  setMainUnitValues,
  setOwnValues,
  setSharedValues,
} from "./draft";

const LEFT_OUT = { entry: null, is_included: false, is_left_out: true, revision: "exclusion" };

function openSheet(sheet, draft = { students: {} }) {
  return buildSheetDraft({ sheet, draft: { ...draft, publishId: "own-publish" } });
}

function editShared(sheetDraft, changes) {
  return openSheet(
    sheetDraft.sheet,
    setSharedValues(sheetDraft, { ...sheetDraft.shared.values, ...changes }),
  );
}

function editAva(sheetDraft, changes) {
  return openSheet(sheetDraft.sheet, setOwnValues(sheetDraft, sheetDraft.rows[0], changes));
}

function editAvasUnit(sheetDraft, changes) {
  return openSheet(sheetDraft.sheet, setMainUnitValues(sheetDraft, sheetDraft.rows[0], changes));
}

function selectSharedUnit(sheetDraft, unitId, movesPublished = true) {
  return openSheet(sheetDraft.sheet, changeSharedUnit(sheetDraft, unitId, movesPublished));
}

function listComments({ rows }) {
  return rows.map((row) => row.results.comment);
}

function listMainUnits({ rows }) {
  return rows.map((row) => row.results.units[0]);
}

describe("shared values", () => {
  test("a published sheet opens without changes", () => {
    expect(openSheet(buildPublishedSheet()).hasChanges).toBe(false);
  });

  test("the equal own comments of two students do not reach a third", () => {
    const entry = buildGradeEntry({ feedback: buildGradeFeedback({ comment: "Argued." }) });
    const sheet = buildSheet({ entry }, { entry });
    sheet.students.push(buildGradingStudent({ id: "mia" }));

    expect(listComments(openSheet(sheet))).toEqual(["Argued.", "Argued.", ""]);
  });

  test("an own comment stays, even if it equals the former shared one", () => {
    const sheetDraft = openSheet(buildPublishedSheet({ shared_fields: ["minutes"] }));

    expect(listComments(editShared(sheetDraft, { comment: "New." }))).toEqual([
      "Good work.",
      "New.",
    ]);
  });

  test("one student can go without the shared homework", () => {
    const { rows } = editShared(editAva(openSheet(buildSheet()), { homework: "" }), {
      homework: "Read.",
    });

    expect(rows.map((row) => row.results.homework)).toEqual(["", "Read."]);
  });

  test("a shared problem reaches only the students on its unit", () => {
    const sheetDraft = openSheet(buildSheet({}, { current_unit_id: "lists" }));

    const edited = editShared(sheetDraft, { problems: [{ unit_id: "lists", title: "Sort" }] });

    expect(listMainUnits(edited)).toMatchObject([
      { problems: [] },
      { problems: [{ title: "Sort" }] },
    ]);
  });

  test("a student who was left out stays out", () => {
    const { pendingRows } = editShared(openSheet(buildSheet(LEFT_OUT)), { comment: "New." });

    expect(pendingRows.map((row) => row.id)).toEqual(["leo"]);
  });

  test("unpublished shared values do not reach an entry that is edited alone", () => {
    const sheetDraft = editShared(openSheet(buildPublishedSheet()), { comment: "Half a sent" });

    expect(listComments(buildSheetDraft({ ...sheetDraft, studentId: "ava" }))).toEqual([
      "Good work.",
    ]);
  });
});

describe("units", () => {
  test("the shared unit leaves out a student of another course", () => {
    const sheetDraft = editShared(selectSharedUnit(openSheet(buildTwoCourseSheet()), "lists"), {
      status: "completed",
    });

    expect(listMainUnits(sheetDraft)).toMatchObject([
      { unit_id: "lists", status: "completed" },
      { unit_id: "layout", status: null },
    ]);
  });

  test("unpublished input moves to the shared unit", () => {
    const sheetDraft = selectSharedUnit(
      editAvasUnit(openSheet(buildSheet()), { score: "92" }),
      "lists",
    );

    expect(sheetDraft.rows[0].results.units).toMatchObject([{ unit_id: "lists", score: "92" }]);
  });

  test("a unit that was chosen for one student stays", () => {
    const sheetDraft = selectSharedUnit(
      editAva(openSheet(buildSheet()), { isUnitShared: false }),
      "lists",
    );

    expect(listMainUnits(sheetDraft)).toMatchObject([{ unit_id: "loops" }, { unit_id: "lists" }]);
  });

  test("Own unit returns each student to theirs", () => {
    const sheetDraft = selectSharedUnit(
      editAva(openSheet(buildSheet()), { comment: "Hi." }),
      "lists",
    );

    expect(listMainUnits(selectSharedUnit(sheetDraft, null))).toMatchObject([
      { unit_id: "loops" },
      { unit_id: "loops" },
    ]);
  });

  test("a kept unit keeps the shared status with which it was published", () => {
    const units = [buildUnitGrades({ status: "completed", is_status_class_wide: true })];
    const sheet = buildPublishedSheet({ units }, { unit_id: "loops", status: "completed" });

    const { rows } = editShared(selectSharedUnit(openSheet(sheet), "lists", false), {
      status: null,
    });

    expect(rows[0].results.units).toMatchObject([
      { unit_id: "lists", status: null },
      { unit_id: "loops", status: "completed" },
    ]);
  });
});

describe("a colleague's later publish", () => {
  test("a deleted entry conflicts with the teacher's input, also after more typing", () => {
    const { draft } = editAva(openSheet(buildPublishedSheet()), { comment: "Mine" });

    const { includedRows } = editAva(openSheet(buildSheet(LEFT_OUT), draft), { comment: "Mine." });

    expect(includedRows[0].conflicts).toMatchObject([{ label: "Entry", local: { text: "Mine." } }]);
  });

  test("a deleted entry stays out if only the shared unit was changed", () => {
    const { draft } = selectSharedUnit(openSheet(buildPublishedSheet()), "lists");

    expect(openSheet(buildSheet(LEFT_OUT), draft).rows[0]).toMatchObject({
      isIncluded: false,
      hasChanges: false,
    });
  });

  test("their score is merged with the teacher's status of the same unit", () => {
    const { draft } = editAvasUnit(openSheet(buildPublishedSheet()), { status: "completed" });
    const sheet = buildPublishedSheet({
      revision: "newer",
      units: [buildUnitGrades({ score: 80 })],
    });

    expect(openSheet(sheet, draft).rows[0]).toMatchObject({
      conflicts: [],
      results: { units: [{ status: "completed", score: "80" }] },
    });
  });

  test("their shared homework is merged with the teacher's shared comment", () => {
    const { draft } = editShared(openSheet(buildPublishedSheet()), { comment: "Mine." });

    const { shared } = openSheet(buildPublishedSheet({}, { homework: "Read." }), draft);

    expect(shared.values).toMatchObject({ comment: "Mine.", homework: "Read." });
  });

  test("a conflict stays after another field is edited", () => {
    const { draft } = editAvasUnit(openSheet(buildPublishedSheet()), { score: "70" });
    const sheet = buildPublishedSheet({
      revision: "newer",
      units: [buildUnitGrades({ score: 80 })],
    });

    const { rows } = editAva(openSheet(sheet, draft), { comment: "Mine." });

    expect(rows[0].conflicts).toMatchObject([{ remote: { text: "4. Loops · Score 80" } }]);
  });
});
