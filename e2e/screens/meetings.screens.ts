import type { Page } from "@playwright/test";

import * as api from "@/services/generated/api";

import { createAdminSession } from "../support/accounts";
import {
  enterText,
  getControl,
  getText,
  openTab,
  pickDateTime,
  pressControl,
} from "../support/actions";
import { openAdminRows } from "../support/admin";
import { getAcademyDate } from "../support/clock";
import { test } from "../support/fixtures";
import {
  createClassmateFamily,
  createFamilyWithSlots,
  requestFirstSlot,
} from "../support/meetings";
import { createEnrolledFamily } from "../support/students";
import {
  captureDialog,
  captureInvalidState,
  captureOfflineState,
  captureQueryStates,
  captureScreen,
} from "./capture";
import { getSeededSession } from "./seededSessions";

async function openBookingSheet(page: Page) {
  await openTab(page, "Messages");
  await pressControl(page, "Book Meeting");
}

async function openMeetings(page: Page) {
  await openTab(page, "Admin");
  await pressControl(page, /^Meetings/);
}

test("parent meetings", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await openTab(page, "Messages");
  await getControl(page, "Add to calendar").waitFor();
  await captureScreen(page, "meeting-card");

  await captureDialog(page, "meeting-cancel", "Cancel");

  await pressControl(page, "Book Meeting");
  await pressControl(page, "Request meeting");
  await captureInvalidState(page, "book-meeting");

  await pressControl(page, "18:50", "radio");
  await enterText(page, "Note for the teacher", "Which course suits Mina next?");
  await captureScreen(page, "book-meeting");

  await captureQueryStates(page, "book-meeting", /meeting-slots$/, () => openBookingSheet(page));
});

test("meeting updates", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await openTab(page, "Messages");
  await pressControl(page, /^Meeting updates/);
  await captureScreen(page, "meeting-updates");
  await captureOfflineState(page, "meeting-updates");
});

test("booking conflict", async ({ openApp }) => {
  const family = await createFamilyWithSlots();
  const page = await openApp(family.parent);
  await openBookingSheet(page);
  await pressControl(page, "18:00", "radio");
  await requestFirstSlot(await createClassmateFamily(family));
  await pressControl(page, /^Request /);
  await getText(page, "Slot just taken").waitFor();
  await captureScreen(page, "book-meeting-taken");
});

test("booking without slots", async ({ openApp }) => {
  const page = await openApp((await createEnrolledFamily()).parent);
  await openBookingSheet(page);
  await captureScreen(page, "book-meeting-empty");
});

test("meetings within 24 hours", async ({ openApp }) => {
  const family = await createFamilyWithSlots({
    date: getAcademyDate(1),
    start_time: "09:00",
    end_time: "09:40",
  });
  const { slots, student, parent, teacher } = family;
  await requestFirstSlot(family);
  await api.cancelMeeting(slots[0].id, { student_id: student.id }, teacher.options);
  await api.requestMeeting(slots[1].id, { student_id: student.id }, parent.options);
  const page = await openApp(parent);
  await openTab(page, "Messages");
  await getText(page, "Declined").waitFor();
  await captureScreen(page, "meeting-card-within-24-hours");
});

test("staff meetings", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openAdminRows(page, /^Meetings/);
  await pressControl(page, "Requests", "radio");
  await captureDialog(page, "meetings-decline", "Decline");
  await pressControl(page, "Upcoming", "radio");
  await captureDialog(page, "meetings-cancel", "Cancel");

  for (const filter of ["Requests", "Upcoming", "Past", "Open"]) {
    await pressControl(page, filter, "radio");
    await captureScreen(page, `meetings-${filter.toLowerCase()}`);
  }

  await page
    .getByRole("button", { name: /^Remove / })
    .first()
    .click();
  await captureScreen(page, "meetings-remove-dialog");

  await captureQueryStates(page, "meetings", /^\/meeting-slots$/, () => openMeetings(page));
});

test("slot offer", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await openMeetings(page);
  await pressControl(page, "Offer times");
  await pressControl(page, "Offer slots");
  await captureInvalidState(page, "offer-slots");

  await pressControl(page, /^Teacher:/);
  await pressControl(page, "Daniel Oh", "radio");
  await pickDateTime(page, "Date", getAcademyDate(7));
  await pickDateTime(page, "From", "18:00");
  await pickDateTime(page, "Until", "19:00");
  await captureScreen(page, "offer-slots");

  await captureQueryStates(page, "offer-slots", /^\/classes$/, async () => {
    await openMeetings(page);
    await pressControl(page, "Offer times");
  });
});

test("meetings of a new academy", async ({ openApp }) => {
  const page = await openApp(await createAdminSession());
  await openMeetings(page);
  await captureScreen(page, "meetings-empty");

  await pressControl(page, "Offer times");
  await captureScreen(page, "offer-slots-empty");
});
