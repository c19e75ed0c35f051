import { useLanguageStore } from "@/state/languageStore";

import { formatTimezone, searchTimezones } from "./timezones";

beforeEach(() => useLanguageStore.setState({ chosenLanguage: "ko" }));

test.each(["서울", "한국", "대한민국", "seoul"])(
  "a Korean search for %s finds Seoul",
  (searchText) => {
    expect(searchTimezones(searchText).map(({ name }) => name)).toEqual(["Asia/Seoul"]);
  },
);

test.each([
  ["Asia/Seoul", "서울 시간"],
  ["America/New_York", "New York 시간"],
])("%s is %s in Korean", (timezone, expectedText) => {
  expect(formatTimezone(timezone)).toBe(expectedText);
});
