import { createAdminSession } from "../support/accounts";
import { enterText, getControl, getText, pressControl } from "../support/actions";
import { test } from "../support/fixtures";
import { createStudent, openStudent } from "../support/students";
import { captureScreen } from "./capture";

test("a duplicate student", async ({ openApp }) => {
  const admin = await createAdminSession();
  await createStudent(admin, { name: "한도윤" });
  await createStudent(admin, { name: "한도윤", birth_date: "2014-09-21" });
  await createStudent(admin, { name: "한서율" });
  const page = await openApp(admin);
  await openStudent(page, "한서율");

  await pressControl(page, "Edit student");
  await enterText(page, "Full name", "한도윤");
  await pressControl(page, "Save");
  await getText(page, "Is this right?").waitFor();
  await captureScreen(page, "student-duplicate-dialog");
  await pressControl(page, "Save anyway");
  await getControl(page, "한도윤", "heading").waitFor();

  await pressControl(page, "Delete student");
  await captureScreen(page, "student-delete-dialog");
  await pressControl(page, "Delete");
  await getControl(page, /^한도윤 \(2014\)/).waitFor();
  await page.getByText("한도윤 deleted").waitFor();
  await page.getByText("한도윤 deleted").waitFor({ state: "hidden" });
  await captureScreen(page, "students-namesakes");
});
