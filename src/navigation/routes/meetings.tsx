import { MeetingUpdatesScreen } from "@/screens/meetings/parent/MeetingUpdatesScreen";
import { MeetingsScreen } from "@/screens/meetings/staff/MeetingsScreen";
import { OfferSlotsScreen } from "@/screens/meetings/staff/OfferSlotsScreen";
import type { ListMeetingSlotsFilter } from "@/services/generated/api.schemas";

import { Stack } from "../stack";

export type MeetingsRoutes = {
  Meetings: { filter: ListMeetingSlotsFilter } | undefined;
  MeetingUpdates: { studentId: string };
  OfferSlots: undefined;
};

export const meetingsRoutes = (
  <>
    <Stack.Screen name="Meetings" component={MeetingsScreen} />
    <Stack.Screen name="MeetingUpdates" component={MeetingUpdatesScreen} />
    <Stack.Screen name="OfferSlots" component={OfferSlotsScreen} />
  </>
);
