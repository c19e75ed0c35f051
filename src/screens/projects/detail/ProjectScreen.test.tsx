import { screen, waitFor } from "@testing-library/react-native";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildParentAccount, buildStaffAccount } from "@/testing/builders/accounts";
import { buildProject } from "@/testing/builders/projects";
import { openScreen, pressControl, refetchScreen, renderApp } from "@/testing/renderApp";

const CODE = {
  code: "import turtle",
  code_language: "python",
  code_tokens: [
    { kind: "keyword", text: "import" },
    { kind: "plain", text: " turtle" },
  ],
};

async function openProject(overrides = {}, account = buildParentAccount()) {
  mockOperation("getProject", buildProject(overrides));
  const adapters = await renderApp(account);
  await openScreen("Project", { studentId: "mina", projectId: "maze" });
  await screen.findByText("Maze Runner");
  return adapters;
}

test("Open the project opens the link", async () => {
  const { viewer } = await openProject();

  await pressControl("Open the project");

  expect(viewer.openUrl).toHaveBeenCalledWith("https://example.com/maze");
});

test("a project without a link has no Open button", async () => {
  await openProject({ ...CODE, link: "" });

  expect(screen.queryByText("Open the project")).not.toBeOnTheScreen();
});

test("a keyword is coloured", async () => {
  await openProject(CODE);

  expect(screen.getByText("import")).toHaveStyle({ color: "#C4B5FD" });
});

test("Share sends the only part at once", async () => {
  const { sharing } = await openProject();

  await pressControl("Share");

  expect(sharing.shareText).toHaveBeenCalledWith("Maze Runner\nhttps://example.com/maze");
});

test("code is shared as a source file", async () => {
  const { sharing } = await openProject(CODE);

  await pressControl("Share");
  await pressControl("The code");

  const expectedContent = new TextEncoder().encode("import turtle");
  expect(sharing.shareFile).toHaveBeenCalledWith("Maze Runner.py", expectedContent);
});

test("a failed share is reported", async () => {
  const { sharing } = await openProject();
  sharing.shareText.mockRejectedValue(new Error("No activity."));

  await pressControl("Share");

  expect(await screen.findByText(/^We couldn’t share that/)).toBeOnTheScreen();
});

test("a deleted teacher is shown as a former teacher", async () => {
  await openProject({ teacher_name: null });

  expect(screen.getByText("Former teacher")).toBeOnTheScreen();
});

test("a project that is deleted while it is open disappears", async () => {
  await openProject();
  mockOperation("getProject", buildErrorResponse(404));

  await refetchScreen();

  expect(screen.queryByText("Maze Runner")).not.toBeOnTheScreen();
});

test("a parent cannot edit", async () => {
  await openProject();

  expect(screen.queryByText("Edit")).not.toBeOnTheScreen();
});

test("a teacher deletes a project after confirming", async () => {
  const requests = mockOperation("deleteProject");
  await openProject({}, buildStaffAccount("teacher"));

  await pressControl("Delete");
  await pressControl("Delete project");

  await waitFor(() => expect(requests).toMatchObject([{ pathParameters: { project_id: "maze" } }]));
});
