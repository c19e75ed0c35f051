import { waitFor } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildStudentProfile } from "@/testing/builders/students";
import { openScreen, renderApp, restartApp } from "@/testing/renderApp";
import { readStoredCache, waitForStoredText } from "@/testing/storage";

test("a student who was deleted while the app was closed is removed from the cache", async () => {
  mockOperation("getStudentProfile", buildStudentProfile());
  const adapters = await renderApp(buildStaffAccount("teacher"));
  await openScreen("Student", { studentId: "mina" });
  await waitForStoredText("Mina Park");
  mockOperation("getAccount", { ...buildStaffAccount("teacher"), deleted_student_count: 1 });

  await restartApp(adapters);

  await waitFor(async () => expect(await readStoredCache()).not.toContain("Mina Park"));
});
