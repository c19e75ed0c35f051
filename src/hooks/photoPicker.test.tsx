import { renderHook } from "@testing-library/react-native";

import { AdaptersContext } from "@/adapters/AdaptersContext";
import { useSnackbarStore } from "@/state/snackbarStore";
import { buildPickedPhoto } from "@/testing/builders/pictures";
import { createFakeAdapters } from "@/testing/fakeAdapters";

import { usePhotoPicker } from "./photoPicker";

const PHOTO = buildPickedPhoto();

function renderPicker(takePhoto = async () => [PHOTO]) {
  const adapters = createFakeAdapters();
  adapters.photoPicker.takePhoto = takePhoto;
  const { result, unmount } = renderHook(usePhotoPicker, {
    wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  });
  return { ...result.current, unmount, deletePhotos: adapters.photoPicker.deletePhotos };
}

test("photos are deleted when the caller unmounts", async () => {
  const { takePhoto, unmount, deletePhotos } = renderPicker();
  await takePhoto();

  unmount();

  expect(deletePhotos).toHaveBeenCalledWith([PHOTO]);
});

test("a photo that arrives after the unmount is deleted", async () => {
  const { takePhoto, unmount, deletePhotos } = renderPicker();

  await Promise.all([takePhoto(), unmount()]);

  expect(deletePhotos).toHaveBeenLastCalledWith([PHOTO]);
});

test("a refused camera permission offers the phone's settings", async () => {
  await renderPicker(async () => "denied").takePhoto();

  expect(useSnackbarStore.getState().action.label).toBe("Settings");
});

test("a failure is shown in a snackbar", async () => {
  await renderPicker(() => Promise.reject(new Error("No camera."))).takePhoto();

  expect(useSnackbarStore.getState().message).toBe("We couldn’t get that photo. Please try again.");
});
