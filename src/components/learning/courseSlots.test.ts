import { buildWeeklySlot } from "@/testing/builders/enrollments";

import { mergeConsecutiveSlots } from "./courseSlots";

const currentSlot = buildWeeklySlot({ ends_on: "2026-06-30" });

test("consecutive slots with the same days and start time are merged", () => {
  const slots = [
    currentSlot,
    buildWeeklySlot({ starts_on: "2026-07-01", ends_on: "2026-07-31", end_time: "18:30" }),
    buildWeeklySlot({ starts_on: "2026-08-01", ends_on: "2026-12-20" }),
  ];

  expect(mergeConsecutiveSlots(slots)).toMatchObject([{ starts_on: null, ends_on: "2026-12-20" }]);
});

test.each([
  { starts_on: "2026-08-01" },
  { starts_on: "2026-07-01", start_time: "17:00" },
  { starts_on: "2026-07-01", weekdays: [1] },
])("a later slot with %j stays separate", (values) => {
  const slots = [currentSlot, buildWeeklySlot(values)];

  expect(mergeConsecutiveSlots(slots)).toEqual(slots);
});
