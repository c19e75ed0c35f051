import { isQueryConcerned } from "./eventTopics";

function listConcernedQueries(queryNames: string[], event, { isParent = true } = {}) {
  return queryNames.filter((queryName) =>
    isQueryConcerned([queryName, "mina"], { payload: {}, ...event }, { isParent }),
  );
}

test("an unlisted query follows every event", () => {
  expect(listConcernedQueries(["unlisted"], { name: "meeting.changed" })).toEqual(["unlisted"]);
});

test("an event of an unlisted topic concerns every query", () => {
  const queryNames = listConcernedQueries(["account", "passkeys"], { name: "unlisted.changed" });

  expect(queryNames).toEqual(["account", "passkeys"]);
});

test("another student's event concerns only shared queries", () => {
  const event = { name: "attendance.changed", payload: { student_id: "leo" } };

  expect(listConcernedQueries(["home", "coming-up"], event)).toEqual(["coming-up"]);
});

test.each([
  ["notice.created", null, []],
  ["notice.created", "2026-06-03", ["home"]],
  ["notice.changed", null, ["home"]],
])("%s with event_date %s concerns %j", (name, eventDate, expectedNames) => {
  const event = { name, payload: { event_date: eventDate } };

  expect(listConcernedQueries(["home"], event)).toEqual(expectedNames);
});

test("a notice does not concern the account of staff, who have no badge", () => {
  const event = { name: "notice.created" };

  expect(listConcernedQueries(["account"], event, { isParent: false })).toEqual([]);
});

test.each([
  "account.changed",
  "attendance.changed",
  "conversation.changed",
  "feedback.created",
  "meeting.changed",
  "notice.changed",
  "progress.updated",
  "student.changed",
])("%s concerns at most two of the three queries of Book Meeting", (name) => {
  const queryNames = ["account", "messages-tab", "open-slots"];

  expect(listConcernedQueries(queryNames, { name }).length).toBeLessThanOrEqual(2);
});

test("a read notice concerns only the read counts", () => {
  const queryNames = listConcernedQueries(["notice-readership", "notices", "today"], {
    name: "readership.changed",
  });

  expect(queryNames).toEqual(["notice-readership", "notices"]);
});
