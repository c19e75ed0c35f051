import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import NativeFormData from "react-native/Libraries/Network/FormData";

import { filePicker } from "./filePicker";
import { resizePhoto } from "./photoResizing";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");
jest.mock("./photoResizing", () => ({ resizePhoto: jest.fn() }));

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

describe("a picked photo", () => {
  function pickPhotos(fileName: string | null) {
    const asset = { uri: createCopy("ImagePicker", "2.heic").uri, fileName };
    const { uri } = createCopy("ImageManipulator", "resized.jpg");
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [asset] });
    jest.mocked(resizePhoto).mockResolvedValue({ uri, mimeType: "image/jpeg" });
    return filePicker.pickPhotos();
  }

  test("is uploaded from its copy without metadata", async () => {
    const [file] = await pickPhotos("class.heic");

    expect(file.formValue.uri).toMatch(/ImageManipulator\/resized\.jpg$/);
  });

  test.each([
    ["class.heic", "class.jpg"],
    [null, "2.jpg"],
  ])("with the name %s is named %s", async (fileName, expectedName) => {
    expect(await pickPhotos(fileName)).toMatchObject([{ name: expectedName, size: 2048 }]);
  });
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
