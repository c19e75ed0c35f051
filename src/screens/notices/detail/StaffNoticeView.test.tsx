import { screen } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildNotice, buildReadership } from "@/testing/builders/notices";
import { buildEffect, buildTimetableWrite } from "@/testing/builders/timetable";
import { openScreen, pressControl, renderApp } from "@/testing/renderApp";

async function openClosure({ canEdit }) {
  mockOperation("getNoticeReadership", {
    readership: buildReadership(buildNotice({ type: "closure", event_date: "2026-06-03" })),
    unread_guardians: [{ id: "wei", name: "Wei Chen", child_names: ["Ava Chen"] }],
    can_edit: canEdit,
  });
  await renderApp(buildStaffAccount("teacher"));
  await openScreen("Notice", { noticeId: "pick-up" });
  await screen.findByText("Read by 14 of 18");
}

test("staff see who has not read the notice", async () => {
  await openClosure({ canEdit: true });

  expect(screen.getByText("Guardian of Ava Chen")).toBeOnTheScreen();
});

test("a notice that the user may not change has no actions", async () => {
  await openClosure({ canEdit: false });

  expect(screen.queryByRole("button", { name: /Edit|Delete/ })).not.toBeOnTheScreen();
});

test("deleting a closure first says that its lessons return", async () => {
  const effect = buildEffect({ kind: "added", title: "Added: Python Beginner A" });
  mockOperation("deleteNotice", buildTimetableWrite([effect]));
  await openClosure({ canEdit: true });

  await pressControl("Delete");

  expect(await screen.findByText("Added: Python Beginner A")).toBeOnTheScreen();
});
