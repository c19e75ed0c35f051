import { openBrowserAsync } from "expo-web-browser";

import { viewer } from "./viewer";

jest.mock("expo-web-browser");

test("openUrl opens the in-app browser", async () => {
  await viewer.openUrl("https://academy.example/loops.pdf");

  expect(openBrowserAsync).toHaveBeenCalledWith("https://academy.example/loops.pdf");
});
