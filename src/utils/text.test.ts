import { joinDetails, getInitials } from "./text";

test("joinDetails keeps a leading number on the line of its unit", () => {
  expect(joinDetails("Friday 18:30", "20 min")).toBe("Friday 18:30 · 20\u{a0}min");
});

test.each([
  ["Han Doyun", "HD"],
  ["Han Seoyul", "HS"],
  ["한도윤", "도윤"],
  ["한서율", "서율"],
  ["Trần Ngọc Ánh", "TÁ"],
  ["Mina Park (14 March 2016)", "MP"],
  ["한도윤 (2016)", "도윤"],
  ["mina", "M"],
])("the initials of %s are %s", (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
