import { buildNotice } from "@/testing/builders/notices";

import { formatFeedTimestamp, formatFileSize, formatNoticeEvent } from "./noticeText";

test.each([
  ["2026-06-08T00:05:00+09:00", "00:05"],
  ["2026-06-07T23:55:00+09:00", "Sun"],
  ["2026-06-01T23:55:00+09:00", "1 Jun"],
  ["2025-12-24T10:00:00+09:00", "24 Dec 2025"],
])("formatFeedTimestamp formats %s as %s on 8 June", (timestamp, expectedText) => {
  expect(formatFeedTimestamp(timestamp, "2026-06-08")).toBe(expectedText);
});

test.each([
  [{}, "Sat 6 June"],
  [{ end_date: "2026-06-06" }, "Sat 6 June"],
  [{ end_date: "2026-06-08" }, "Sat 6 June – Mon 8 June"],
  [{ start_time: "10:00", end_time: "12:00" }, "Sat 6 June, 10:00 – 12:00"],
])("formatNoticeEvent formats %o as %s", (fields, expectedText) => {
  const notice = buildNotice({ event_date: "2026-06-06", ...fields });

  expect(formatNoticeEvent(notice)).toBe(expectedText);
});

test.each([
  [12, "1 KB"],
  [430_080, "420 KB"],
  [2_621_440, "2.5 MB"],
])("formatFileSize formats %i as %s", (byteCount, expectedText) => {
  expect(formatFileSize(byteCount)).toBe(expectedText);
});
