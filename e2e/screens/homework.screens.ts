import { getControl } from "../support/actions";
import { test } from "../support/fixtures";
import { publishGrades } from "../support/grading";
import { createEnrolledFamily } from "../support/students";
import { captureScreen } from "./capture";

test("homework on Home", async ({ openApp }) => {
  const { teacher, parent, courseClass, student } = await createEnrolledFamily();
  await publishGrades(teacher, courseClass.id, [
    {
      student_id: student.id,
      homework: "Add a second level to the maze. https://example.com/worksheet",
      feedback: { comment: "Mina stored the walls in a list all by herself.", attitude: 5 },
    },
  ]);
  const page = await openApp(parent);
  await getControl(page, /Latest feedback/).scrollIntoViewIfNeeded();
  await captureScreen(page, "home-homework");
});
