import { expect } from "@playwright/test";

import * as api from "@/services/generated/api";

import { createAdminSession } from "../support/accounts";
import {
  confirmDialog,
  enterText,
  getText,
  openTab,
  pickDateTime,
  pressControl,
} from "../support/actions";
import { openAdminRows } from "../support/admin";
import { openParentConversation, postParentMessage, sendMessage } from "../support/conversations";
import { test } from "../support/fixtures";
import { createConsentedParent, createEnrolledFamily, openStudent } from "../support/students";
import {
  captureDialog,
  captureInvalidState,
  captureQueryStates,
  captureScreen,
  SERVER_ERROR_RESPONSE,
} from "./capture";
import { getSeededSession } from "./seededSessions";

test("parent conversation", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await openTab(page, "Messages");
  await captureScreen(page, "conversation-row");
  await page.getByRole("button", { name: "Reply" }).first().click();
  await enterText(page, "Message", "Could you send us one more exercise like this?");
  await captureScreen(page, "conversation-reply");

  await enterText(page, "Message", "Thank you! ".repeat(190));
  await captureInvalidState(page, "conversation");

  await enterText(page, "Message", "");
  await pressControl(page, "Remove the quote");
  await captureScreen(page, "conversation");
  await captureQueryStates(page, "conversation", /\/conversations\/[\w-]+$/, () =>
    openParentConversation(page),
  );
});

test("new conversation outside message hours", async ({ openApp }) => {
  const { admin, parent } = await createEnrolledFamily();
  const adminPage = await openApp(admin);
  await openAdminRows(adminPage, /^Academy settings/);
  await pickDateTime(adminPage, "Messages until", "12:00");
  await getText(adminPage, /^Parents can write at any time/).scrollIntoViewIfNeeded();
  await captureScreen(adminPage, "academy-message-hours");
  await pressControl(adminPage, "Save settings");

  const page = await openApp(parent);
  await openParentConversation(page);
  await getText(page, "The academy will be notified at 09:00.").waitFor();
  await captureScreen(page, "conversation-empty");

  await sendMessage(page, "Sorry, this was meant for someone else.");
  await getText(page, / · Sent$/).waitFor();
  await getText(page, /^Sorry/).click();
  await captureDialog(page, "conversation-remove", "Remove");
  await pressControl(page, "Remove");
  await confirmDialog(page, "Remove message");
  await getText(page, "Message removed").waitFor();

  await page.route(/\/messages$/, (route) => route.fulfill(SERVER_ERROR_RESPONSE));
  await sendMessage(page, "Is www.example.com/turtle a good place to practise?");
  await getText(page, "Not sent").waitFor();
  await captureScreen(page, "conversation-not-sent");
});

test("long conversation", async ({ openApp }) => {
  const { parent, student } = await createEnrolledFamily();
  for (let number = 1; number <= 12; number++) {
    await postParentMessage(parent, student.id, `Question ${number}`);
  }
  const page = await openApp(parent);
  await openParentConversation(page);
  await getText(page, "Question 1").scrollIntoViewIfNeeded();
  await captureScreen(page, "conversation-scrolled");

  await sendMessage(page, "One more question");
  await expect(getText(page, "One more question")).toBeInViewport();
});

test("conversations in From parents", async ({ openApp }) => {
  const page = await openApp(getSeededSession("admin"));
  await pressControl(page, /^From parents/);
  await pressControl(page, "Messages", "radio");
  await captureScreen(page, "parent-requests-messages");

  const emptyPage = await openApp(await createAdminSession());
  await openTab(emptyPage, "Today");
  await pressControl(emptyPage, /^From parents/);
  await pressControl(emptyPage, "Messages", "radio");
  await captureScreen(emptyPage, "parent-requests-messages-empty");
});

test("staff conversation", async ({ openApp }) => {
  const { admin, teacher, parent, student } = await createEnrolledFamily();
  await postParentMessage(parent, student.id, "Is there anything we can practise at home?");
  await createConsentedParent(admin, student.id);
  const page = await openApp(teacher);
  await openStudent(page, "Mina Park");
  await pressControl(page, /^Messages/);
  await captureScreen(page, "conversation-guardians");

  await page.getByRole("dialog").getByRole("button", { name: "Grace Park" }).first().click();
  await getText(page, "No answer needed").waitFor();
  await captureScreen(page, "conversation-staff");

  await sendMessage(page, "Ten minutes of drawing shapes with the turtle is plenty.");
  await getText(page, / · Sent$/).waitFor();
  await api.withdrawConsent(student.id, parent.options);
  await getText(page, /consent has ended/).waitFor();
  await captureScreen(page, "conversation-staff-withdrawn");
});
