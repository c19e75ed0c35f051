import { matchesSearch } from "./search";

test.each([
  ["홍길동", "길동".normalize("NFD")],
  ["Zoë Müller", "zoe"],
  ["Sam O'Neil", "o’neil"],
  ["Mina Park", " park  mina "],
])("%s matches the search text %j", (text, searchText) => {
  expect(matchesSearch(text, searchText)).toBe(true);
});

test("text without one of the search words does not match", () => {
  expect(matchesSearch("Mina Park", "mina kim")).toBe(false);
});
