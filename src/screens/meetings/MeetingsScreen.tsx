import type { MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";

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

const EMPTY_TEXTS: Record<
  ListMeetingSlotsFilter,
  { title: MessageDescriptor; message: MessageDescriptor }
> = {
  upcoming: {
    title: msg`No meetings coming up`,
    message: msg`Meetings appear here when a parent books an open slot.`,
  },
  requested: {
    title: msg`No requests waiting`,
    message: msg`New requests from parents appear here.`,
  },
  open: {
    title: msg`No open slots`,
    message: msg`Offer some times so that parents can book a meeting.`,
  },
  past: {
    title: msg`No past meetings`,
    message: msg`Meetings move here the day after they take place.`,
  },
};

export function MeetingsScreen({ navigation, route }: StackScreenProps<"Meetings">) {
  const account = useAccount();
  const filter = route.params?.filter ?? "upcoming";
  const query = useMeetingScheduleQuery(filter);
  const emptyText = EMPTY_TEXTS[filter];
  return (
    <Screen
      overline={
        account.role === "admin"
          ? t({ message: "All teachers", context: "whose meetings are listed" })
          : account.display_name
      }
      title={t`Meetings`}
      toolbar={
        <>
          <FilterChips
            aria-label={t`Show meetings`}
            options={listFilterOptions()}
            value={filter}
            onChange={(value) => navigation.setParams({ filter: value })}
          />
          <TimezoneNote />
        </>
      }
      footer={
        <Button
          label={t`Offer times`}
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
        newItemLabel={filter === "open" ? t`New slot` : t`New request`}
        errorTitle={t`We couldn’t load the meetings`}
        renderItem={renderSlot}
        emptyState={
          <EmptyState
            icon="calendar-account-outline"
            title={t(emptyText.title)}
            message={t(emptyText.message)}
          />
        }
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

function listFilterOptions(): Option<ListMeetingSlotsFilter>[] {
  return [
    { value: "upcoming", label: t`Upcoming` },
    { value: "requested", label: t`Requests` },
    { value: "open", label: t({ message: "Open", context: "a slot that can be booked" }) },
    { value: "past", label: t`Past` },
  ];
}
