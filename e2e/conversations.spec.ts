import { expect } from "@playwright/test";

import { getText, openTab, pressControl } from "./support/actions";
import { sendMessage } from "./support/conversations";
import { test } from "./support/fixtures";
import { publishGrades } from "./support/grading";
import { fetchPushTitles, registerPushDevice } from "./support/pushes";
import { createEnrolledFamily } from "./support/students";

const COMMENT = "Nested loops were hard today.";
const QUESTION = "Is there anything we can practise at home?";
const ANSWER = "Ten minutes of drawing shapes is plenty.";

test("conversation: a reply to feedback is read and answered live", async ({ openApp }) => {
  const { parent, teacher, student, courseClass } = await createEnrolledFamily();
  await registerPushDevice(teacher);
  await publishGrades(teacher, courseClass.id, [
    { student_id: student.id, feedback: { comment: COMMENT } },
  ]);
  const parentPage = await openApp(parent);
  const teacherPage = await openApp(teacher);

  await test.step("the parent replies to feedback", async () => {
    await openTab(parentPage, "Messages");
    await pressControl(parentPage, "Reply");
    await sendMessage(parentPage, QUESTION);

    await expect(getText(parentPage, / · Sent$/)).toBeVisible();
    await expect.poll(() => fetchPushTitles(teacher)).toEqual(["New message about Mina Park"]);
  });

  await test.step("the teacher reads it with its quote", async () => {
    await pressControl(teacherPage, "From parents, 1 waiting");
    await pressControl(teacherPage, /^Answer /);

    await expect(getText(teacherPage, COMMENT)).toBeVisible();
    await expect(getText(teacherPage, QUESTION)).toBeVisible();
    await expect(getText(parentPage, / · Read$/)).toBeVisible();
  });

  await test.step("the answer arrives live, and nothing is waiting", async () => {
    await sendMessage(teacherPage, ANSWER);

    await expect(getText(parentPage, ANSWER)).toBeInViewport();
    await pressControl(teacherPage, "Back");
    await expect(getText(teacherPage, "Nothing is waiting")).toBeVisible();
  });
});
