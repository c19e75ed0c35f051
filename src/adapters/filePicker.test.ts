import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";
import NativeFormData from "react-native/Libraries/Network/FormData";

import { filePicker } from "./filePicker";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({ name: uri.split("/").at(-1), size: 2048 })),
}));

test("React Native sends a picked document from its URI, with a content type", async () => {
  const asset = { uri: "file:///cache/1.py", name: "loops.py" };
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [asset] });
  const formData = new NativeFormData();

  const [file] = await filePicker.pickDocuments({ allowsMultiple: false });
  formData.append("file", file.formValue);

  expect(formData.getParts()).toMatchObject([
    { uri: "file:///cache/1.py", headers: { "content-type": "application/octet-stream" } },
  ]);
});

test("a photo without a name takes the name of its file", async () => {
  const asset = { uri: "file:///cache/2.jpg", fileName: null };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [asset] });

  expect(await filePicker.pickPhotos()).toMatchObject([{ name: "2.jpg", size: 2048 }]);
});

test("a cancelled picker returns no file", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickDocuments({ allowsMultiple: true })).toEqual([]);
});
