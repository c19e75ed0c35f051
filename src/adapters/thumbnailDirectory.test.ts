import { thumbnailDirectory } from "./thumbnailDirectory";

afterEach(() => thumbnailDirectory.deleteFile("maze"));

test("a directory that was never written is empty", async () => {
  expect(await thumbnailDirectory.listFiles()).toEqual([]);
});

test("a written file is listed", async () => {
  await thumbnailDirectory.writeFile("maze", "first");

  expect(await thumbnailDirectory.listFiles()).toMatchObject([{ name: "maze" }]);
});

test("a second write replaces the text", async () => {
  await thumbnailDirectory.writeFile("maze", "first");
  await thumbnailDirectory.writeFile("maze", "second");

  expect(await thumbnailDirectory.readFile("maze")).toBe("second");
});
