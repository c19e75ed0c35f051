import * as Calendar from "expo-calendar";
import { Platform } from "react-native";

import { calendar } from "./calendar";

jest.mock("expo-calendar", () => ({
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const calendarModule = jest.mocked(Calendar);
const createEvent = jest.fn();
const EVENT = {
  title: "Meeting",
  location: "Maple Coding Academy",
  startDate: new Date("2026-06-05T09:30:00Z"),
  endDate: new Date("2026-06-05T09:50:00Z"),
};

beforeEach(() => {
  jest.clearAllMocks();
  calendarModule.requestCalendarPermissions.mockResolvedValue({ granted: true });
});

test("iOS adds the event to the default calendar with a reminder", async () => {
  jest.replaceProperty(Platform, "OS", "ios");
  calendarModule.getDefaultCalendarSync.mockReturnValue({ createEvent });

  await calendar.addEvent(EVENT);

  expect(createEvent).toHaveBeenCalledWith({ ...EVENT, alarms: [{ relativeOffset: -60 }] });
});

test("Android adds the event to the writable primary calendar", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  calendarModule.getCalendars.mockResolvedValue([
    { isPrimary: true, allowsModifications: false },
    { isPrimary: false, allowsModifications: true },
    { isPrimary: true, allowsModifications: true, createEvent },
  ]);

  await calendar.addEvent(EVENT);

  expect(createEvent).toHaveBeenCalledTimes(1);
});

test("a phone without a writable calendar is reported", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  calendarModule.getCalendars.mockResolvedValue([]);

  expect(await calendar.addEvent(EVENT)).toBe("unavailable");
});

test("a denied permission is reported", async () => {
  calendarModule.requestCalendarPermissions.mockResolvedValue({ granted: false });

  expect(await calendar.addEvent(EVENT)).toBe("denied");
});
