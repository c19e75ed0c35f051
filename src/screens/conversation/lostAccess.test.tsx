import { waitFor } from "@testing-library/react-native";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildChild, buildParentAccount, buildStaffAccount } from "@/testing/builders/accounts";
import { buildParentMessage } from "@/testing/builders/conversations";
import { readStoredMessageDrafts, renderConversation } from "@/testing/conversations";
import { enterText, pressControl } from "@/testing/renderApp";
import { emitEvent } from "@/testing/socketServer";
import { readStoredCache, waitForStoredText } from "@/testing/storage";

const PARENT = buildParentAccount();
const ADMIN = buildStaffAccount("admin");
const TEACHER = { ...buildStaffAccount("teacher"), taught_student_ids: ["mina", "leo"] };

async function listStoredTexts() {
  const storedJson = (await readStoredCache()) + (await readStoredMessageDrafts());
  return ["Sent text", "Draft text"].filter((text) => storedJson.includes(text));
}

/** Stores a message and a draft on the phone, closes the conversation, and changes the account. */
async function changeAccountAfterVisit(account, changes) {
  await renderConversation({ results: [buildParentMessage({ text: "Sent text" })] }, account);
  await enterText("Message", "Draft text");
  await pressControl("Back");
  await waitFor(async () => expect(await listStoredTexts()).toHaveLength(2));
  mockOperation("getConversation", buildErrorResponse(404));
  mockOperation("getAccount", { ...account, ...changes, display_name: "Changed account" });
  await emitEvent(`user:${account.id}`, "account.changed");
  await waitForStoredText("Changed account");
}

test.each([
  ["a withdrawal", PARENT, { children: [buildChild({ consent_status: "withdrawn" })] }],
  ["a change of teacher", TEACHER, { taught_student_ids: ["leo"] }],
  ["the loss of the admin role", ADMIN, { role: "teacher" }],
  ["the deletion of the guardian", ADMIN, { deleted_guardian_count: 1 }],
])("%s removes the conversation and its draft from the phone", async (_cause, account, changes) => {
  await changeAccountAfterVisit(account, changes);

  await waitFor(async () => expect(await listStoredTexts()).toEqual([]));
});

test("the loss of another student keeps the conversation and its draft", async () => {
  await changeAccountAfterVisit(TEACHER, { taught_student_ids: ["mina"] });

  expect(await listStoredTexts()).toEqual(["Sent text", "Draft text"]);
});
