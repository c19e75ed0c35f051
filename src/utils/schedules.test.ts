import { useLanguageStore } from "@/state/languageStore";

import { formatSchedule } from "./schedules";

test.each([
  [[3, 1], "Mon, Wed · 16:00 – 18:00"],
  [[1, 2, 3, 4, 5, 6, 7], "Every day · 16:00 – 18:00"],
])("weekdays %j are formatted as %s", (weekdays, expectedText) => {
  expect(formatSchedule({ weekdays, start_time: "16:00", end_time: "18:00" })).toBe(expectedText);
});

test("a schedule follows the language", () => {
  useLanguageStore.setState({ chosenLanguage: "ko" });

  expect(formatSchedule({ weekdays: [1, 7], start_time: "16:00", end_time: "18:00" })).toBe(
    "월, 일 · 오후\u{a0}4:00~6:00",
  );
});
