import { mergeLists, mergeValues } from "./merge";

const VISIT_FIELD = {
  label: "Visit",
  formatValue: ({ status, arrival, departure }) =>
    status === "absent" ? "absent" : `${status} ${arrival}-${departure}`,
};
const RULES = {
  status: VISIT_FIELD,
  arrival: VISIT_FIELD,
  departure: VISIT_FIELD,
  note: { label: "Note", formatValue: ({ note }) => note.trim() },
  date: null,
};
const BASE = { status: "present", arrival: "16:00", departure: "", note: "", date: "1 June" };

function mergeChanges(localChanges, remoteChanges) {
  const local = { ...BASE, ...localChanges };
  return mergeValues({ base: BASE, local, remote: { ...BASE, ...remoteChanges } }, RULES);
}

function buildItems(...ids) {
  return ids.map((id) => ({ id }));
}

test.each([
  ["different fields", { note: "Tired" }, { departure: "18:00" }],
  ["different fields of one group", { status: "late" }, { departure: "18:00" }],
  ["one field to the same value", { note: "Tired" }, { note: "Tired" }],
])("changes of %s are both kept", (_description, localChanges, remoteChanges) => {
  expect(mergeChanges(localChanges, remoteChanges)).toEqual({
    values: { ...BASE, ...localChanges, ...remoteChanges },
    conflicts: [],
  });
});

test("changes of one field to different values conflict", () => {
  expect(mergeChanges({ note: "Tired" }, { note: "Ill" }).conflicts).toEqual([
    {
      label: "Note",
      local: { text: "Tired", values: { note: "Tired" } },
      remote: { text: "Ill", values: { note: "Ill" } },
    },
  ]);
});

test("both options of a conflict keep the group's other changes", () => {
  const { conflicts } = mergeChanges(
    { arrival: "16:05" },
    { arrival: "16:03", departure: "18:00" },
  );

  expect(conflicts).toMatchObject([
    { local: { text: "present 16:05-18:00" }, remote: { text: "present 16:03-18:00" } },
  ]);
});

test.each([
  [{ status: "absent" }, { departure: "18:00" }],
  [{ departure: "18:00" }, { status: "absent" }],
])("%j conflicts with %j, since one voids the other", (localChanges, remoteChanges) => {
  expect(mergeChanges(localChanges, remoteChanges).conflicts).toMatchObject([
    { local: { values: localChanges }, remote: { values: remoteChanges } },
  ]);
});

test("a local value with the base's text is not a change", () => {
  expect(mergeChanges({ note: " " }, { note: "Ill" }).values.note).toBe("Ill");
});

test("a field with a null rule keeps its local value", () => {
  expect(mergeChanges({}, { date: "2 June" }).values.date).toBe("1 June");
});

test.each([
  ["additions of both sides", ["a", "b", "c"], ["a", "b", "d"], ["a", "b", "d", "c"]],
  ["removals of both sides", ["a"], ["b"], []],
  ["the same addition once", ["a", "b", "c"], ["a", "b", "c"], ["a", "b", "c"]],
])("a list merge applies %s", (_description, localIds, remoteIds, expectedIds) => {
  const items = mergeLists({
    base: buildItems("a", "b"),
    local: buildItems(...localIds),
    remote: buildItems(...remoteIds),
  });

  expect(items).toEqual(buildItems(...expectedIds));
});
