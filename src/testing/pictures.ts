import { screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";

import type { Account } from "@/services/generated/api.schemas";

import { buildErrorResponse, mockOperation } from "./apiServer";
import { buildParentAccount } from "./builders/accounts";
import { buildPicture, buildPictureResponse } from "./builders/pictures";
import { buildProject } from "./builders/projects";
import { openScreen, renderApp } from "./renderApp";

/** Serves a project with these pictures. The content of each is its variant and its id. */
export function mockProjectPictures(...pictureIds: string[]) {
  const photos = pictureIds.map((id) => buildPicture({ id }));
  mockOperation("getProject", buildProject({ photos }));
  mockOperation("filterReadablePhotos", { photo_ids: pictureIds });
  mockOperation("downloadPhoto", createPictureReply("full", pictureIds));
  mockOperation("downloadThumbnail", createPictureReply("thumbnail", pictureIds));
}

function createPictureReply(variant: string, pictureIds: string[]) {
  return ({ pathParameters: { photo_id: id } }) =>
    pictureIds.includes(id) ? buildPictureResponse(`${variant} ${id}`) : buildErrorResponse(404);
}

export async function renderProject(account: Account = buildParentAccount()) {
  const adapters = await renderApp(account);
  await openProject();
  return adapters;
}

export function openProject() {
  return openScreen("Project", { studentId: "mina", projectId: "maze" });
}

export function waitForPictureContents(...expectedContents: string[]) {
  return waitFor(() => {
    const uris = screen.UNSAFE_queryAllByType(Image).map((image) => image.props.source.uri);
    expect(uris.map((uri) => atob(uri.split(",")[1]))).toEqual(expectedContents);
  });
}
