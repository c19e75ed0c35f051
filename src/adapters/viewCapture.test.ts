import { File, Paths } from "expo-file-system";
import { createRef } from "react";
import { Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import { viewCapture } from "./viewCapture";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

function mockCapturedFile() {
  const file = new File(Paths.cache, "capture.png");
  file.create({ overwrite: true });
  file.write(new Uint8Array([137, 80]));
  const location = Platform.OS === "ios" ? file.uri.replace("file://", "") : file.uri;
  jest.mocked(captureRef).mockResolvedValue(location);
  return location;
}

test("capturePng returns the bytes of the captured file", async () => {
  mockCapturedFile();

  const content = await viewCapture.capturePng(createRef());

  expect([...content]).toEqual([137, 80]);
});

test("capturePng releases the captured file", async () => {
  const location = mockCapturedFile();

  await viewCapture.capturePng(createRef());

  expect(releaseCapture).toHaveBeenLastCalledWith(location);
});
