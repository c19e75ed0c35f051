import { screen } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildStudentPage, buildStudentRow } from "@/testing/builders/students";
import { openScreen, pressControl, renderApp } from "@/testing/renderApp";

test("Select all includes the students on pages that are not loaded", async () => {
  const rows = Array.from({ length: 152 }, (_, index) => buildStudentRow({ id: `id-${index}` }));
  mockOperation("listStudents", ({ query }) =>
    query.cursor
      ? buildStudentPage(rows.slice(100))
      : { ...buildStudentPage(rows.slice(0, 100)), next_cursor: "100" },
  );
  await renderApp(buildStaffAccount("admin"));
  await openScreen("PaperConsentSelection");

  await pressControl("Select all");

  expect(await screen.findByText("Next: 152 students")).toBeOnTheScreen();
});
