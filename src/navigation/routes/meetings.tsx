import { MeetingsScreen } from "@/screens/meetings/MeetingsScreen";
import { OfferSlotsScreen } from "@/screens/meetings/OfferSlotsScreen";
import { MeetingUpdatesScreen } from "@/screens/messages/meetings/MeetingUpdatesScreen";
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
