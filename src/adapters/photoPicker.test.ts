import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { photoPicker } from "./photoPicker";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const originalFile = new File(Paths.cache, "ImagePicker", "original.heic");
const resizedFile = new File(Paths.cache, "ImageManipulator", "resized.jpg");

function mockManipulator(size = { width: 4000, height: 3000 }) {
  const image = { ...size, saveAsync: async () => resizedFile, release: jest.fn() };
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return context;
}

beforeEach(() => {
  originalFile.create({ intermediates: true, overwrite: true });
  resizedFile.create({ intermediates: true, overwrite: true });
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(launchCameraAsync).mockResolvedValue({ assets: [{ uri: originalFile.uri }] });
  mockManipulator();
});

test.each([
  [{ width: 4000, height: 3000 }, { width: 2048 }],
  [{ width: 3000, height: 4000 }, { height: 2048 }],
  [{ width: 800, height: 600 }, { width: 800 }],
])("a photo of %j is resized to %j", async (size, expectedSize) => {
  const context = mockManipulator(size);

  await photoPicker.takePhoto();

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test("the resized file is the one that is uploaded", async () => {
  expect(await photoPicker.takePhoto()).toMatchObject([{ formValue: { uri: resizedFile.uri } }]);
});

test.each([
  ["image/heic", "image/jpeg"],
  ["image/png", "image/png"],
])("a photo of type %s is uploaded as %s", async (mimeType, expectedType) => {
  const assets = [{ uri: originalFile.uri, mimeType }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets });

  expect(await photoPicker.pickPhotos(4)).toMatchObject([{ formValue: { type: expectedType } }]);
});

test("the copy with metadata is deleted even if resizing fails", async () => {
  mockManipulator().renderAsync.mockRejectedValue(new Error("Cannot decode the image."));

  await Promise.allSettled([photoPicker.takePhoto()]);

  expect(originalFile.exists).toBe(false);
});

test("deletePhotos deletes the resized file", async () => {
  photoPicker.deletePhotos(await photoPicker.takePhoto());

  expect(resizedFile.exists).toBe(false);
});

test("a refused camera permission is reported", async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await photoPicker.takePhoto()).toBe("denied");
});

test("a cancelled library returns no photo", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos(4)).toEqual([]);
});
