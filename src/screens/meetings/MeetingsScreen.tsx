import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { TimezoneNote } from "@/components/states/TimezoneNote";
import { Button } from "@/components/ui/Button";
import type { Option } from "@/components/ui/Chip";
import { FilterChips } from "@/components/ui/FilterChips";
import { useAccount } from "@/hooks/account";
import type { StackScreenProps } from "@/navigation/types";
import { useMeetingScheduleQuery } from "@/queries/meetings";
import type { ListMeetingSlotsFilter, Meeting } from "@/services/generated/api.schemas";

import { OpenSlotRow } from "./OpenSlotRow";
import { StaffMeetingCard } from "@/components/meetings/StaffMeetingCard";

const FILTER_OPTIONS: Option<ListMeetingSlotsFilter>[] = [
  { value: "upcoming", label: "Upcoming" },
  { value: "requested", label: "Requests" },
  { value: "open", label: "Open" },
  { value: "past", label: "Past" },
];

const EMPTY_TEXTS: Record<ListMeetingSlotsFilter, { title: string; message: string }> = {
  upcoming: {
    title: "No meetings coming up",
    message: "Meetings appear here when a parent books an open slot.",
  },
  requested: { title: "No requests waiting", message: "New requests from parents appear here." },
  open: { title: "No open slots", message: "Offer some times so that parents can book a meeting." },
  past: { title: "No past meetings", message: "Meetings move here the day after they take place." },
};

export function MeetingsScreen({ navigation, route }: StackScreenProps<"Meetings">) {
  const account = useAccount();
  const filter = route.params?.filter ?? "upcoming";
  const query = useMeetingScheduleQuery(filter);
  return (
    <Screen
      overline={account.role === "admin" ? "All teachers" : account.display_name}
      title="Meetings"
      toolbar={
        <>
          <FilterChips
            aria-label="Show meetings"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={(value) => navigation.setParams({ filter: value })}
          />
          <TimezoneNote />
        </>
      }
      footer={
        <Button
          label="Offer times"
          icon="calendar-plus"
          requiresConnection
          onPress={() => navigation.navigate("OfferSlots")}
        />
      }
    >
      <QueryList
        key={filter}
        query={query}
        items={query.data}
        layout={filter === "open" ? "rows" : "cards"}
        newItemLabel={filter === "open" ? "New slot" : "New request"}
        errorTitle="We couldn’t load the meetings"
        renderItem={renderSlot}
        emptyState={<EmptyState icon="calendar-account-outline" {...EMPTY_TEXTS[filter]} />}
      />
    </Screen>
  );
}

// The list recycles its cells; the key resets the pending state of their buttons.
function renderSlot(slot: Meeting) {
  if (slot.status === "open") {
    return <OpenSlotRow key={slot.id} slot={slot} />;
  }
  return <StaffMeetingCard key={slot.id} meeting={slot} />;
}
