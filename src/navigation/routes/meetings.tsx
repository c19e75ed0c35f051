import { MeetingsScreen } from "@/screens/meetings/MeetingsScreen";
import { OfferSlotsScreen } from "@/screens/meetings/OfferSlotsScreen";
import { MeetingUpdatesScreen } from "@/screens/messages/meetings/MeetingUpdatesScreen";

import { Stack } from "../stack";

export const meetingsRoutes = (
  <>
    <Stack.Screen name="Meetings" component={MeetingsScreen} />
    <Stack.Screen name="MeetingUpdates" component={MeetingUpdatesScreen} />
    <Stack.Screen name="OfferSlots" component={OfferSlotsScreen} />
  </>
);
