import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import NativeFormData from "react-native/Libraries/Network/FormData";

import { filePicker } from "./filePicker";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");

function createCopy(directoryName: string, fileName: string) {
  const file = new File(Paths.cache, directoryName, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(2048));
  return file;
}

test("React Native sends a picked document from its URI, with a content type", async () => {
  const asset = { uri: createCopy("DocumentPicker", "1.py").uri, name: "loops.py" };
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [asset] });
  const formData = new NativeFormData();

  const [file] = await filePicker.pickDocuments({ allowsMultiple: false });
  formData.append("file", file.formValue);

  expect(formData.getParts()).toMatchObject([
    { uri: asset.uri, headers: { "content-type": "application/octet-stream" } },
  ]);
});

test("a long decomposed Korean name stays out of the part's headers", async () => {
  const name = `${"한".repeat(40).normalize("NFD")}.pdf`;
  const asset = { uri: createCopy("DocumentPicker", "1.pdf").uri, name };
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [asset] });
  const formData = new NativeFormData();

  const [file] = await filePicker.pickDocuments({ allowsMultiple: false });
  formData.append("file", file.formValue);

  expect(formData.getParts()).toMatchObject([
    { headers: { "content-disposition": 'form-data; name="file"; filename="upload"' } },
  ]);
});

test("a photo without a name takes the name of its file", async () => {
  const asset = { uri: createCopy("ImagePicker", "2.jpg").uri, fileName: null };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [asset] });

  expect(await filePicker.pickPhotos()).toMatchObject([{ name: "2.jpg", size: 2048 }]);
});

test("a cancelled picker returns no file", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickDocuments({ allowsMultiple: true })).toEqual([]);
});

test.each(["DocumentPicker", "ImagePicker", "ImageManipulator"])(
  "deleteCopies clears %s",
  async (directoryName) => {
    const file = createCopy(directoryName, "roster.csv");

    await filePicker.deleteCopies();

    expect(file.exists).toBe(false);
  },
);
