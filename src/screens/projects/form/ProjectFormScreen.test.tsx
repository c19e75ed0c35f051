import { act, screen, waitFor } from "@testing-library/react-native";

import { buildErrorResponse, createDeferredReply, mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildPickedPhoto, buildPicture } from "@/testing/builders/pictures";
import { buildProject, buildProjectFormOptions } from "@/testing/builders/projects";
import { renderGrading } from "@/testing/grading";
import { enterText, openScreen, pressControl, refetchScreen, renderApp } from "@/testing/renderApp";

let createRequests;

function mockOptions(overrides = {}) {
  mockOperation("getProjectFormOptions", buildProjectFormOptions(overrides));
}

async function openForm(project?) {
  const adapters = await renderApp(buildStaffAccount("teacher"));
  await openScreen("ProjectForm", { studentId: "mina", project });
  return adapters;
}

async function openFormWithPhotos(photoCount = 1) {
  const { photoPicker } = await openForm();
  const photos = Array.from({ length: photoCount }, () => buildPickedPhoto());
  photoPicker.pickPhotos.mockResolvedValue(photos);
  await pressControl("Choose photos");
}

/** Returns a function that completes the upload. */
async function publishDuringUpload() {
  const { getReply, resolveReply } = createDeferredReply();
  mockOperation("uploadPhoto", getReply);
  await openFormWithPhotos();
  await pressControl("Publish project");
  return () => act(async () => resolveReply(buildPicture()));
}

async function publishProject() {
  await pressControl("Publish project");
  await screen.findByText("Project published");
  return createRequests[0].body;
}

beforeEach(() => {
  mockOptions();
  mockOperation("uploadPhoto", buildPicture());
  createRequests = mockOperation("createProject", buildProject());
});

describe("from a grading row", () => {
  test("a photo is published under the row's unit and its title", async () => {
    const { photoPicker } = await renderGrading();
    photoPicker.takePhoto.mockResolvedValue([buildPickedPhoto()]);

    await pressControl("Add a project for Ava Chen");
    await screen.findByLabelText("Remove photo 1");

    expect(await publishProject()).toMatchObject({
      title: "Loops",
      unit_id: "loops",
      photo_ids: [expect.any(String)],
    });
  });

  test("the camera stays closed without photo consent", async () => {
    mockOptions({ photo_permission: "refused" });
    const { photoPicker } = await renderGrading();

    await pressControl("Add a project for Ava Chen");

    await screen.findByText("A guardian has said no to photos or withdrawn consent.");
    expect(photoPicker.takePhoto).not.toHaveBeenCalled();
  });
});

describe("validation", () => {
  test.each([
    ["Title", "Maze Runner", "Add a photo, a link or some code."],
    ["Link (optional)", "javascript:alert(1)", /^Enter a web link/],
    ["Code (optional)", "x\n".repeat(201), "Use 200 lines or fewer."],
  ])("an invalid form with only %s shows its error", async (label, text, expectedMessage) => {
    await openForm();
    await enterText(label, text);

    await pressControl("Publish project");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test("the message about an empty project names no photo without photo consent", async () => {
    mockOptions({ photo_permission: "refused" });
    await openForm();

    await pressControl("Publish project");

    expect(await screen.findByText("Add a link or some code.")).toBeOnTheScreen();
  });

  test("entering a link clears the message about an empty project", async () => {
    await openForm();
    await pressControl("Publish project");
    await screen.findByText("Add a photo, a link or some code.");

    await enterText("Link (optional)", "example.com/maze");

    await waitFor(() =>
      expect(screen.queryByText("Add a photo, a link or some code.")).not.toBeOnTheScreen(),
    );
  });

  test.each([
    [{ is_recording_allowed: false }, /^A guardian must consent/],
    [{ is_archived: true }, /is archived/],
    [{ units: [], current_unit_id: null }, /has no course with units/],
  ])("%j replaces the form with the reason", async (options, expectedMessage) => {
    mockOptions(options);

    await openForm();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test("a withdrawal of consent keeps the open form's input", async () => {
    await openForm();
    await enterText("Title", "Maze Runner");
    mockOptions({ is_recording_allowed: false });

    await refetchScreen();

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Maze Runner");
  });
});

describe("a refusal for missing photo consent", () => {
  const message = "No guardian has agreed to photos.";

  beforeEach(async () => {
    await openFormWithPhotos();
    mockOptions({ photo_permission: "not_agreed" });
    mockOperation("createProject", buildErrorResponse(409, { message }));
    await pressControl("Publish project");
    await screen.findByText(/^No guardian has allowed photos/);
    await screen.findByText(message);
  });

  test("disappears when the photo is removed", async () => {
    await pressControl("Remove photo 1");

    expect(screen.queryByText(message)).not.toBeOnTheScreen();
  });

  test("disappears when a guardian agrees", async () => {
    mockOptions();

    await refetchScreen();

    expect(screen.queryByText(message)).not.toBeOnTheScreen();
  });
});

describe("uploads", () => {
  test("a running upload shows its progress", async () => {
    mockOperation("uploadPhoto", createDeferredReply().getReply);

    await openFormWithPhotos();

    expect(await screen.findByLabelText("Uploading photo 1")).toBeOnTheScreen();
  });

  test("text typed while publishing waits for an upload is saved", async () => {
    const completeUpload = await publishDuringUpload();
    await enterText("Title", "Maze Runner");

    await completeUpload();

    await screen.findByText("Project published");
    expect(createRequests[0].body.title).toBe("Maze Runner");
  });

  test("leaving while publishing waits for an upload asks first", async () => {
    await publishDuringUpload();

    await pressControl("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  test.each(["Try again", "Publish project"])("%s retries under the same id", async (label) => {
    const failedRequests = mockOperation("uploadPhoto", buildErrorResponse(500));
    await openFormWithPhotos();
    await screen.findByText("Not uploaded");
    const requests = mockOperation("uploadPhoto", buildPicture());

    await pressControl(label);

    await waitFor(() => expect(requests[0]?.body.get("id")).toBe(failedRequests[0].body.get("id")));
  });

  test("nothing is published while an upload fails", async () => {
    mockOperation("uploadPhoto", buildErrorResponse(500));
    await openFormWithPhotos();

    await pressControl("Publish project");

    await waitFor(() => expect(screen.getAllByText("Failed.").length).toBe(2));
    expect(createRequests).toEqual([]);
  });

  test("a removed photo is deleted from the server", async () => {
    const requests = mockOperation("deleteUnattachedPhoto");
    await openFormWithPhotos();

    await pressControl("Remove photo 1");

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  test("a fifth photo is not offered", async () => {
    await openFormWithPhotos(4);

    await screen.findByLabelText("Remove photo 4");
    expect(screen.queryByText("Take a photo")).not.toBeOnTheScreen();
  });
});

test("the language defaults to that of the course", async () => {
  await openForm();

  await enterText("Code (optional)", "print(1)");

  expect((await publishProject()).code_language).toBe("python");
});

test("a retry after a failure publishes the same project", async () => {
  const failedRequests = mockOperation("createProject", buildErrorResponse(500));
  await openFormWithPhotos();
  await pressControl("Publish project");
  await screen.findByText("Failed.");
  createRequests = mockOperation("createProject", buildProject());

  expect(await publishProject()).toEqual(failedRequests[0].body);
});

test("another photo can become the cover", async () => {
  const requests = mockOperation("updateProject", buildProject());
  const photos = [buildPicture({ id: "first" }), buildPicture({ id: "second" })];
  await openForm(buildProject({ photos }));

  await pressControl("Make photo 2 the cover");
  await pressControl("Save changes");

  await screen.findByText("Project saved");
  expect(requests[0].body.photo_ids).toEqual(["second", "first"]);
});

test("an edit keeps the note and photo that a colleague added", async () => {
  const photos = [buildPicture({ id: "robot" })];
  const latestProject = buildProject({ note: "Well done.", photos, version: "second" });
  mockOperation("getProject", latestProject);
  const requests = mockOperation("updateProject", ({ body }) =>
    body.base_version === "second"
      ? latestProject
      : buildErrorResponse(409, { code: "edit_conflict" }),
  );
  await openForm(buildProject());

  await enterText("Title", "Maze 2");
  await pressControl("Save changes");

  await screen.findByText("Project saved");
  expect(requests[1].body).toMatchObject({
    title: "Maze 2",
    note: "Well done.",
    photo_ids: ["robot"],
  });
});
