import { screen } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildParentAccount, buildStaffAccount } from "@/testing/builders/accounts";
import { buildToday, buildTodayLesson } from "@/testing/builders/attendance";
import { buildHome } from "@/testing/builders/progress";
import { setFontScale } from "@/testing/fontScale";
import { renderApp } from "@/testing/renderApp";

beforeEach(() => setFontScale(2));

test("Home shows each study total in a full-width tile", async () => {
  const study = { session_count: 1, minutes: 90, xp: 120, streak: 1, week_streak: 1 };
  mockOperation("getHome", buildHome({ study }));

  await renderApp(buildParentAccount());

  expect(await screen.findByLabelText("XP earned: 120")).toHaveStyle({ minWidth: "100%" });
});

test("Today shows each count in a full-width tile", async () => {
  mockOperation("getToday", buildToday(buildTodayLesson()));

  await renderApp(buildStaffAccount("teacher"));

  expect(await screen.findByLabelText("Late: 0")).toHaveStyle({ minWidth: "100%" });
});
