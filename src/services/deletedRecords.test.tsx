import { waitFor } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildParentAccount } from "@/testing/builders/accounts";
import { buildMessagesTab } from "@/testing/builders/conversations";
import { buildInboxItem } from "@/testing/builders/notices";
import { buildFeedbackMessage } from "@/testing/builders/progress";
import { renderApp } from "@/testing/renderApp";
import { emitEvent } from "@/testing/socketServer";
import { readStoredCache, waitForStoredText } from "@/testing/storage";

test("a deletion removes only the hidden tab that has the record from storage", async () => {
  const feedback = buildFeedbackMessage({ comment: "Meant for another child." });
  mockOperation("getMessagesTab", buildMessagesTab({ results: [feedback] }));
  mockOperation("getInbox", { results: [buildInboxItem()], next_cursor: null });
  await renderApp(buildParentAccount());
  await Promise.all([waitForStoredText(feedback.comment), waitForStoredText("Pick-up moves")]);

  await emitEvent("student:mina", "progress.updated", { deleted_id: feedback.id });

  await waitFor(async () => expect(await readStoredCache()).not.toContain(feedback.comment));
  expect(await readStoredCache()).toContain("Pick-up moves");
});
