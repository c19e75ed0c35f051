import { act, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { mockProjectPictures, renderProject } from "@/testing/pictures";
import { pressControl, refetchScreen } from "@/testing/renderApp";

beforeEach(() => mockProjectPictures("maze", "robot"));

async function openViewer(photoNumber: number) {
  const adapters = await renderProject();
  await pressControl(`Enlarge photo ${photoNumber} of 2`);
  return adapters;
}

async function fireSwipe(gestureId: string, translation: object) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(gestureId), [{ state: State.END, ...translation }]),
  );
}

function findPicture(position: string) {
  return screen.findByRole("img", { name: `Maze Runner, picture ${position}` });
}

test("the viewer opens on the pressed picture", async () => {
  await openViewer(2);

  expect(await findPicture("2 of 2")).toBeOnTheScreen();
});

test("a swipe to the left shows the next picture", async () => {
  await openViewer(1);

  await fireSwipe("horizontal-swipe", { translationX: -200 });

  expect(await findPicture("2 of 2")).toBeOnTheScreen();
});

test("a swipe down closes the viewer", async () => {
  await openViewer(1);

  await fireSwipe("vertical-swipe", { translationY: 200 });

  expect(screen.queryByRole("button", { name: "Zoom in" })).not.toBeOnTheScreen();
});

test("the next picture is not zoomed", async () => {
  await openViewer(1);
  await pressControl("Zoom in");

  await pressControl("Next picture");

  expect(screen.getByRole("button", { name: "Zoom in" })).toBeOnTheScreen();
});

test("Share sends the current picture at its full size", async () => {
  const { sharing } = await openViewer(2);

  await pressControl("Share this picture");

  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  const [fileName, content] = sharing.shareFile.mock.lastCall;
  expect([fileName, Buffer.from(content).toString()]).toEqual(["Maze Runner.jpg", "full robot"]);
});

test("removing the current picture shows the remaining one", async () => {
  await openViewer(2);
  mockProjectPictures("maze");

  await refetchScreen();

  expect(await findPicture("1 of 1")).toBeOnTheScreen();
});

test("Try again loads a picture that failed", async () => {
  mockOperation("downloadPhoto", buildErrorResponse(404));
  mockOperation("downloadThumbnail", buildErrorResponse(404));
  await openViewer(1);
  await screen.findByText("We couldn’t load this picture.");
  mockProjectPictures("maze", "robot");

  await pressControl("Try again");

  expect(await findPicture("1 of 2")).toBeOnTheScreen();
});
