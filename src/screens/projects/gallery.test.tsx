import { screen } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildChild, buildParentAccount } from "@/testing/builders/accounts";
import { buildHome } from "@/testing/builders/progress";
import { buildProject, buildProjectSummary } from "@/testing/builders/projects";
import { pressControl, renderApp } from "@/testing/renderApp";

async function renderHome(overrides = {}, projectCount = 1) {
  const project = buildProjectSummary(overrides);
  mockOperation("getHome", buildHome({ latest_project: project, project_count: projectCount }));
  await renderApp(buildParentAccount());
}

async function renderGallery(projects, child = buildChild()) {
  mockOperation("listResults", []);
  mockOperation("listProjects", { results: projects, next_cursor: null });
  await renderApp(buildParentAccount({ children: [child] }));
  await pressControl("Results", "tab");
  await pressControl("Projects", "radio");
}

beforeEach(() => {
  mockOperation("getProject", buildProject({ note: "Ask about the walls." }));
});

test.each([
  ["2026-05-26", "New project"],
  ["2026-05-25", "Latest project"],
])("Home labels a project of %s as %s", async (date, expectedLabel) => {
  jest.spyOn(Date, "now").mockReturnValue(Date.parse("2026-06-01T15:00:00+09:00"));

  await renderHome({ date });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test("the card on Home opens the project", async () => {
  await renderHome();

  await pressControl("Open the project Maze Runner");

  expect(await screen.findByText("Ask about the walls.")).toBeOnTheScreen();
});

test("the card on Home opens all projects", async () => {
  const results = [buildProjectSummary({ title: "Rainbow Spiral" })];
  mockOperation("listProjects", { results, next_cursor: null });
  await renderHome({}, 6);

  await pressControl("All 6 projects");

  expect(await screen.findByText("Rainbow Spiral")).toBeOnTheScreen();
});

test("a tile of the gallery opens its project", async () => {
  await renderGallery([buildProjectSummary()]);

  await pressControl(/^Maze Runner · 1 Jun/);

  expect(await screen.findByText("Ask about the walls.")).toBeOnTheScreen();
});

test("an empty gallery says what will appear", async () => {
  await renderGallery([]);

  expect(await screen.findByText("No projects yet")).toBeOnTheScreen();
});

test("the gallery explains hidden photos", async () => {
  const child = buildChild({ photo_consent_status: "undecided" });

  await renderGallery([buildProjectSummary({ kind: "photo" })], child);

  expect(await screen.findByText(/hidden/)).toBeOnTheScreen();
});
