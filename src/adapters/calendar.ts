import * as Calendar from "expo-calendar";
import { Platform } from "react-native";

interface CalendarEvent {
  title: string;
  location: string;
  startDate: Date;
  endDate: Date;
}

export type CalendarResult = "added" | "denied" | "unavailable";

export interface DeviceCalendar {
  /** Requests permission if necessary. "unavailable" means that no calendar is writable. */
  addEvent: (event: CalendarEvent) => Promise<CalendarResult>;
}

const IS_WRITE_ONLY = true;
const REMINDER_OFFSET_MINUTES = -60;

export const calendar: DeviceCalendar = {
  async addEvent(event) {
    const permission = await Calendar.requestCalendarPermissions(IS_WRITE_ONLY);
    if (!permission.granted) {
      return "denied";
    }
    const defaultCalendar = await findDefaultCalendar();
    if (defaultCalendar === undefined) {
      return "unavailable";
    }
    await defaultCalendar.createEvent({
      ...event,
      alarms: [{ relativeOffset: REMINDER_OFFSET_MINUTES }],
    });
    return "added";
  },
};

async function findDefaultCalendar(): Promise<Calendar.ExpoCalendar | undefined> {
  if (Platform.OS === "ios") {
    return Calendar.getDefaultCalendarSync();
  }
  const calendars = await Calendar.getCalendars();
  const writableCalendars = calendars.filter((candidate) => candidate.allowsModifications);
  return writableCalendars.find((candidate) => candidate.isPrimary) ?? writableCalendars[0];
}
