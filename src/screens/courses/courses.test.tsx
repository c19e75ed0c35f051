import { screen } from "@testing-library/react-native";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildCourse, buildUnit } from "@/testing/builders/academy";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { enterText, openScreen, pressControl, renderApp } from "@/testing/renderApp";

async function openCourse(role: "admin" | "teacher" = "admin", course = buildCourse()) {
  mockOperation("getCourse", course);
  const adapters = await renderApp(buildStaffAccount(role));
  await openScreen("Course", { courseId: course.id });
  await screen.findByText("Loops");
  return adapters;
}

async function submitUnit(materialUrl: string) {
  await openCourse();
  await pressControl("Add a unit");
  await enterText("Unit title", "Lists");
  await enterText("Material link", materialUrl);
  await pressControl("Save unit");
}

test("a teacher has no control that changes a course", async () => {
  await openCourse("teacher");

  expect(
    screen.queryAllByRole("button", { name: /Edit|Add a unit|Paste|Reorder|Archive/ }),
  ).toHaveLength(0);
});

test("a teacher opens a unit's material", async () => {
  const unit = { ...buildUnit(1, "Loops"), material_url: "https://example.com/loops" };
  const { viewer } = await openCourse("teacher", buildCourse({ units: [unit] }));

  await pressControl("Open material for Loops");

  expect(viewer.openUrl).toHaveBeenCalledWith("https://example.com/loops");
});

test("an unordered course shows no unit numbers", async () => {
  await openCourse("admin", buildCourse({ ordered: false }));

  expect(screen.queryByText("3")).not.toBeOnTheScreen();
});

test("a link without a scheme is saved as https", async () => {
  const requests = mockOperation("createUnits", buildCourse());

  await submitUnit(" example.com/lists ");

  await screen.findByText("Unit saved");
  expect(requests[0].body.units[0].material_url).toBe("https://example.com/lists");
});

test("a link with another scheme shows an inline error", async () => {
  await submitUnit("ftp://example.com/lists");

  expect(await screen.findByText("Enter a web link, such as example.com/loops.")).toBeOnTheScreen();
});

test.each(["Loops", "LOOPS"])("the preview marks %s as already in the course", async (title) => {
  await openCourse();
  await pressControl("Paste a list");

  await enterText("Unit titles", `${title}\nLists`);

  expect(screen.getAllByText("Already in the course")).toHaveLength(1);
});

test("a rejected list keeps the pasted text", async () => {
  mockOperation("createUnits", buildErrorResponse(422, { message: "Too many units." }));
  await openCourse();
  await pressControl("Paste a list");
  await enterText("Unit titles", "Lists\nFunctions");

  await pressControl("Add 2 units");

  await screen.findByText("Too many units.");
  expect(screen.getByLabelText("Unit titles")).toHaveDisplayValue("Lists\nFunctions");
});

test("a unit moves to a chosen position", async () => {
  const requests = mockOperation("reorderUnits", buildCourse());
  await openCourse();
  await pressControl("Reorder");

  await pressControl("Loops, position 3");
  await pressControl("1. Printing", "radio");
  await pressControl("Save order");

  await screen.findByText("Order saved");
  expect(requests[0].body.unit_ids).toEqual(["loops", "printing", "variables"]);
});

test("Undo restores an archived unit", async () => {
  mockOperation("archiveUnit");
  const requests = mockOperation("restoreUnit");
  await openCourse();
  await pressControl(/Loops/);
  await pressControl("Archive unit");
  await pressControl("Archive");

  await pressControl("Undo");

  await screen.findByText("Unit restored");
  expect(requests[0].pathParameters.unit_id).toBe("loops");
});
