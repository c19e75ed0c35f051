import { insertWordJoiners } from "./hangul";

test("word joiners are inserted between syllables but not at spaces", () => {
  expect(insertWordJoiners("오늘 등원")).toBe("오\u2060늘 등\u2060원");
});

test("a counter is joined to its number", () => {
  expect(insertWordJoiners("12개")).toBe("12\u2060개");
});

test("text without Hangul is unchanged", () => {
  expect(insertWordJoiners("Mina Park 👩‍💻")).toBe("Mina Park 👩‍💻");
});
