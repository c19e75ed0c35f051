import AsyncStorage from "@react-native-async-storage/async-storage";

import type { DeviceCalendar } from "@/adapters/calendar";

/** Stores the last added event in the item "calendar-event". */
export const fakeCalendar: DeviceCalendar = {
  async addEvent(event) {
    await AsyncStorage.setItem("calendar-event", JSON.stringify(event));
    return "added";
  },
};
