import { useConnectionStore } from "@/state/connectionStore";
import { buildAttendanceDay, buildTimestamp } from "@/testing/builders/attendance";
import { buildHome } from "@/testing/builders/progress";

import { getHomeRefetchInterval, getRefetchInterval } from "./refetchIntervals";

const LESSON_TIMES = { starts_at: buildTimestamp("16:00"), ends_at: buildTimestamp("18:00") };
const UPCOMING_LESSON = buildAttendanceDay({ ...LESSON_TIMES, phase: "upcoming" });
const RUNNING_LESSON = buildAttendanceDay({ ...LESSON_TIMES, phase: "running" });
const ENDED_LESSON = buildAttendanceDay({ ...LESSON_TIMES, phase: "ended" });

beforeEach(() => useConnectionStore.setState({ isSocketConnected: true }));

// The intervals are in whole minutes, because the jitter adds less than one.
function getMinutes(status: string) {
  return Math.floor(getRefetchInterval({ state: { status } }) / 60_000);
}

function getHomeMinutes(updateTime: string, lessons: object) {
  const data = buildHome({ current_status: { today: null, next_lesson: null, ...lessons } });
  const dataUpdatedAt = Date.parse(buildTimestamp(updateTime));
  const state = { status: "success", data, dataUpdatedAt };
  return Math.floor(getHomeRefetchInterval({ state }) / 60_000);
}

test("with a connected socket, a screen is refetched after 3 minutes", () => {
  expect(getMinutes("success")).toBe(3);
});

test("without a socket, a screen is refetched after a minute", () => {
  useConnectionStore.setState({ isSocketConnected: false });

  expect(getMinutes("success")).toBe(1);
});

test("a failed refetch is repeated after a minute", () => {
  expect(getMinutes("error")).toBe(1);
});

test.each([
  ["the next lesson starts", "15:58", { next_lesson: UPCOMING_LESSON }],
  ["the lesson of an early arrival starts", "15:58", { today: UPCOMING_LESSON }],
  ["the running lesson ends", "17:58", { today: RUNNING_LESSON }],
])("Home is refetched within a minute after %s", (_phaseChange, updateTime, lessons) => {
  expect(getHomeMinutes(updateTime, lessons)).toBe(2);
});

test("Home has the usual interval after the lesson has ended", () => {
  expect(getHomeMinutes("18:01", { today: ENDED_LESSON })).toBe(3);
});

test("Home is refetched once a minute if the phone's clock is ahead of the server's", () => {
  expect(getHomeMinutes("16:10", { next_lesson: UPCOMING_LESSON })).toBe(1);
});
