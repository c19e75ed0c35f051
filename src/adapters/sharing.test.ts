import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { sharing } from "./sharing";

jest.mock("expo-sharing");

async function shareFile(fileName: string) {
  await sharing.shareFile(fileName, new Uint8Array([80, 75]));
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

test("shareText opens the share sheet with the message", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await sharing.shareText("ABCD-2345");

  expect(Share.share).toHaveBeenCalledWith({ message: "ABCD-2345" });
});

test("shareFile shares a file with the content", async () => {
  const file = await shareFile("june.xlsx");

  expect([...(await file.bytes())]).toEqual([80, 75]);
});

test("a slash in the file name creates no directory", async () => {
  const file = await shareFile("A/B.xlsx");

  expect(file.name).toBe("A_B.xlsx");
});

test("a long file name is shortened before its extension", async () => {
  const file = await shareFile(`${"a".repeat(100)}.jpg`);

  expect(file.name).toBe(`${"a".repeat(60)}.jpg`);
});

test("deleteSharedFiles deletes a shared file", async () => {
  const file = await shareFile("june.xlsx");

  await sharing.deleteSharedFiles();

  expect(file.exists).toBe(false);
});
