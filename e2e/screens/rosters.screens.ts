import type { Page } from "@playwright/test";

import { createAdminSession } from "../support/accounts";
import { enterText, getControl, getText, openTab, pressControl } from "../support/actions";
import { createClass, createCourse } from "../support/courses";
import { pickFile } from "../support/files";
import { test } from "../support/fixtures";
import { chooseRosterFile } from "../support/rosters";
import { createEnrolledFamily, createStudent } from "../support/students";
import {
  captureInvalidState,
  captureOfflineState,
  captureQueryStates,
  captureScreen,
} from "./capture";
import { getSeededSession } from "./seededSessions";

const ROSTER_LINES = [
  "Student,Date of birth,Class,Parent email,Locker",
  "Zoë Müller,14/03/2016,Python Beginner A,anna.mueller@example.com,12",
  "Alexandria Montgomery-Featherstonehaugh,02/11/2015,Python Beginner A,montgomery.featherstonehaugh@example.com,7",
  "홍길동,25/07/2013,,,9",
  "Mina Park,20/05/2016,Python Beginner A,,3",
];

async function openFromStudentsTab(page: Page, buttonName: string) {
  await openTab(page, "Students");
  await pressControl(page, buttonName);
}

test("roster import, invitations and paper consents", async ({ openApp }) => {
  const admin = await createAdminSession();
  await createClass(admin, { course_id: (await createCourse(admin)).id });
  await createStudent(admin, { birth_date: "2016-05-20" });
  const page = await openApp(admin);
  await openFromStudentsTab(page, "Invitations");
  await captureScreen(page, "invitations-empty");
  await pressControl(page, "Import a roster");
  await captureScreen(page, "roster-import");
  await chooseRosterFile(page, ROSTER_LINES);
  await getText(page, "Check the roster").waitFor();
  await captureScreen(page, "roster-preview");
  await pressControl(page, /^Columns/);
  await pressControl(page, /^Mina Park/, "checkbox");
  await captureScreen(page, "roster-preview-rows");
  await pressControl(page, "Import 3, change 1");
  await getText(page, /^3\sstudents imported/).waitFor();
  await captureScreen(page, "roster-imported");

  await pressControl(page, "Invite 2 guardians");
  await pressControl(page, "Resend to 2 guardians");
  await captureScreen(page, "invitations-resend-dialog");
  await pressControl(page, "Cancel");
  await pressControl(page, "Back");
  await getControl(page, /^Zoë/).waitFor();
  await captureScreen(page, "roster-students-invited");

  await pressControl(page, "Paper consents");
  await pressControl(page, /^Alexandria/, "checkbox");
  await pressControl(page, /^Zoë/, "checkbox");
  await captureScreen(page, "paper-consents-selection");
  await pressControl(page, "Next: 2 students");
  await enterText(page, "Guardian of Zoë Müller", "Anna Müller");
  await pressControl(page, "Record 2 consents");
  await captureInvalidState(page, "paper-consents");
});

test("paper consents with no consent missing", async ({ openApp }) => {
  const { admin } = await createEnrolledFamily();
  const page = await openApp(admin);
  await openFromStudentsTab(page, "Paper consents");
  await captureScreen(page, "paper-consents-empty");
  await captureOfflineState(page, "paper-consents");
});

test("roster problems", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openFromStudentsTab(page, "Import students");
  await enterText(page, "Or paste cells", "Dear parents");
  await pressControl(page, "Preview pasted cells");
  await getText(page, /look like a roster/).waitFor();
  await captureScreen(page, "roster-refused");

  await chooseRosterFile(page, [
    ...ROSTER_LINES,
    "Leo Kim,31/02/2016",
    "Ian Roe,1/1/1985,Robots",
    "Total: 6 students",
  ]);
  await pressControl(page, /^Columns/);
  await captureInvalidState(page, "roster-preview");

  await pressControl(page, "Back");
  const legacyText = "Name,DOB,Email\nZoë Müller,2016-03-14,zoe@example.com";
  await pickFile(page, "Choose a file", "roster.csv", Buffer.from(legacyText, "latin1"));
  await getText(page, /^Whose addresses/).waitFor();
  await captureScreen(page, "roster-preview-addresses");

  await pressControl(page, "Back");
  await chooseRosterFile(page, ["Kid,Birthday,Locker", "Zoë Müller,03/04/2015,12"]);
  await getText(page, "Which date is 03/04/2015?").waitFor();
  await captureScreen(page, "roster-preview-questions");
  await pressControl(page, /^Kid/);
  await captureScreen(page, "roster-column-sheet");
});

test("invitations", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openFromStudentsTab(page, "Invitations");
  await captureScreen(page, "invitations");
  await pressControl(page, /^Not delivered/, "radio");
  await captureScreen(page, "invitations-not-delivered");
  await pressControl(page, /^Waiting/, "radio");
  await captureScreen(page, "invitations-waiting-empty");
  await pressControl(page, "All", "radio");
  await pressControl(page, "Remove the invitation to susan.lee@example.com");
  await captureScreen(page, "invitations-remove-dialog");
  await captureQueryStates(page, "invitations", /^\/guardian-invitations$/, () =>
    openFromStudentsTab(page, "Invitations"),
  );
});

test("invitations over the daily limit", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await page.route("**/guardian-invitations*", async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.results[1].status = "waiting";
    json.guardian_counts.waiting = 120;
    json.over_limit_count = 120;
    await route.fulfill({ response, json });
  });
  await openFromStudentsTab(page, "Invitations");
  await getText(page, /We’ll send the remaining 120/).waitFor();
  await captureScreen(page, "invitations-over-limit");
});

test("invitation by e-mail", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openTab(page, "Students");
  await enterText(page, "Search by name", "Hana Seo");
  await pressControl(page, /^Hana Seo/);
  await getControl(page, "Invite by e-mail").scrollIntoViewIfNeeded();
  await captureScreen(page, "invitations-student");
  await pressControl(page, "Invite by e-mail");
  await captureScreen(page, "invitations-by-email");
  await pressControl(page, "Send invitation");
  await captureInvalidState(page, "invitations-by-email");
});
