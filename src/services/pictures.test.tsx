import { act, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";

import type { Adapters } from "@/adapters/AdaptersContext";
import { buildErrorResponse, disconnectApiServer, mockOperation } from "@/testing/apiServer";
import { buildChild, buildParentAccount, buildStaffAccount } from "@/testing/builders/accounts";
import { buildProject } from "@/testing/builders/projects";
import {
  mockProjectPictures,
  openProject,
  renderProject,
  waitForPictureContents,
} from "@/testing/pictures";
import { refetchScreen, restartApp, waitForQueries } from "@/testing/renderApp";
import { recordRequestPaths } from "@/testing/httpServer";
import { emitEvent } from "@/testing/socketServer";
import { waitForStoredText } from "@/testing/storage";

import { signOut } from "./session";

const FAILURE_LABEL = "Photo of Maze Runner. This picture couldn’t be loaded.";

beforeEach(() => mockProjectPictures("maze"));

function waitForStoredIds({ thumbnailDirectory }: Adapters, expectedIds: string[]) {
  return waitFor(async () =>
    expect((await thumbnailDirectory.listFiles()).map((file) => file.name)).toEqual(expectedIds),
  );
}

async function renderStoredPicture(account = buildParentAccount()) {
  const adapters = await renderProject(account);
  await waitForPictureContents("full maze");
  await waitForStoredIds(adapters, ["maze"]);
  return adapters;
}

function refusePictures() {
  mockOperation("downloadPhoto", buildErrorResponse(404));
  mockOperation("downloadThumbnail", buildErrorResponse(404));
}

async function restartOffline(adapters: Adapters) {
  await waitForStoredText("Maze Runner");
  disconnectApiServer();
  await restartApp(adapters);
  await openProject();
}

test("a picture stays out of the disk cache", async () => {
  await renderStoredPicture();

  expect(screen.UNSAFE_getByType(Image).props.cachePolicy).toBe("memory");
});

test("offline, the stored thumbnail replaces the picture", async () => {
  const adapters = await renderStoredPicture();

  await restartOffline(adapters);

  await waitForPictureContents("thumbnail maze");
});

test("a picture that failed offline loads after the reconnection", async () => {
  const adapters = await renderStoredPicture();
  await adapters.thumbnailDirectory.deleteFile("maze");
  await restartOffline(adapters);
  await screen.findByLabelText(FAILURE_LABEL);
  mockOperation("getAccount", buildParentAccount());
  mockProjectPictures("maze");

  await refetchScreen();

  await waitForPictureContents("full maze");
});

test("a refused picture loads after the account changes", async () => {
  refusePictures();
  await renderProject();
  await screen.findByLabelText(FAILURE_LABEL);
  mockProjectPictures("maze");
  mockOperation("getAccount", buildParentAccount({ server_time: "2026-06-01T15:01:00+09:00" }));

  await emitEvent("user:grace", "account.changed");

  await waitForPictureContents("full maze");
});

test("signing out deletes the stored thumbnails", async () => {
  const adapters = await renderStoredPicture();

  await act(() => signOut(adapters));

  await waitForStoredIds(adapters, []);
});

describe.each([
  { change: "photo consent ends", children: [buildChild({ photo_consent_status: "withdrawn" })] },
  { change: "consent ends", children: [buildChild({ consent_status: "withdrawn" })] },
  { change: "the child is deleted", children: [] },
])("when $change", ({ children }) => {
  let adapters: Adapters;

  beforeEach(async () => {
    adapters = await renderStoredPicture();
    jest.mocked(adapters.sharing.deleteSharedFiles).mockClear();
    refusePictures();
    mockOperation("getAccount", buildParentAccount({ children }));
    await emitEvent("user:grace", "account.changed");
  });

  test("the stored thumbnail is deleted", () => waitForStoredIds(adapters, []));

  test("the picture leaves the screen", () => waitForPictureContents());

  test("shared copies are deleted", () =>
    waitFor(() => expect(adapters.sharing.deleteSharedFiles).toHaveBeenCalled()));
});

test("a photo's deletion deletes only that thumbnail", async () => {
  mockProjectPictures("maze", "robot");
  const adapters = await renderProject();
  await waitFor(async () => expect(await adapters.thumbnailDirectory.listFiles()).toHaveLength(2));
  mockProjectPictures("robot");

  await emitEvent("user:grace", "photo.deleted", { student_id: "mina" });

  await waitForStoredIds(adapters, ["robot"]);
});

test("a deleted photo that is still on the screen is not requested again", async () => {
  await renderStoredPicture();
  mockOperation("filterReadablePhotos", { photo_ids: [] });

  await emitEvent("user:grace", "photo.deleted", { student_id: "mina" });

  expect(await screen.findByLabelText(FAILURE_LABEL)).toBeOnTheScreen();
});

test("a project's event does not check the stored thumbnails", async () => {
  await renderStoredPicture();
  await waitForQueries();
  mockOperation("getProject", buildProject({ title: "Maze 2" }));
  const paths = recordRequestPaths();

  await emitEvent("user:grace", "project.changed", { student_id: "mina" });

  await screen.findByText("Maze 2");
  expect(paths).not.toContain("/photos/readable");
});

test("a photo that was deleted while the app was closed is deleted at the start", async () => {
  const adapters = await renderStoredPicture();
  mockProjectPictures();

  await restartApp(adapters);

  await waitForStoredIds(adapters, []);
});

test("a deleted student's thumbnail leaves a teacher's phone", async () => {
  const adapters = await renderStoredPicture(buildStaffAccount("teacher"));
  mockProjectPictures();
  refusePictures();

  await emitEvent("user:daniel", "student.deleted");

  await waitForStoredIds(adapters, []);
});
