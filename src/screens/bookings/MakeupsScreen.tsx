import { msg, t } from "@lingui/core/macro";
import { useState } from "react";

import type { BookingRequest } from "@/components/bookings/bookingRequests";
import { BookingSheet } from "@/components/bookings/BookingSheet";
import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import type { Option } from "@/components/ui/Chip";
import { FilterChips } from "@/components/ui/FilterChips";
import { useMakeupsQuery } from "@/queries/bookings";
import type { Makeup, MakeupState } from "@/services/generated/api.schemas";

import { MakeupCard } from "./MakeupCard";

const EMPTY_TEXTS = {
  due: {
    title: msg`Nothing to make up`,
    message: msg`A lesson appears here when it is excused, or moved to a day that then closes.`,
  },
  booked: { title: msg`No make-ups booked`, message: msg`A lesson moves here when you tap Book.` },
  waived: { title: msg`Nothing waived`, message: msg`A lesson moves here when you tap Waive.` },
};

export function MakeupsScreen() {
  const query = useMakeupsQuery();
  const [filter, setFilter] = useState<MakeupState>("due");
  const [request, setRequest] = useState<BookingRequest | null>(null);

  function startBooking(makeup: Makeup) {
    const student = { id: makeup.student_id, name: makeup.student_name };
    setRequest({ kind: "makeup", student, originals: [makeup] });
  }

  return (
    <Screen
      overline={t`Last 60 days`}
      title={t`Lessons to make up`}
      toolbar={
        <FilterChips
          aria-label={t`Show lessons`}
          options={listFilterOptions()}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <QueryList
        key={filter}
        query={query}
        errorTitle={t`We couldn’t load the lessons`}
        items={query.data?.filter((makeup) => makeup.state === filter)}
        layout="cards"
        // The list recycles its cells; the key resets the pending state of their buttons.
        renderItem={(makeup) => (
          <MakeupCard key={makeup.id} makeup={makeup} onBook={() => startBooking(makeup)} />
        )}
        emptyState={
          <EmptyState
            icon="calendar-refresh-outline"
            title={t(EMPTY_TEXTS[filter].title)}
            message={t(EMPTY_TEXTS[filter].message)}
          />
        }
      />
      {request && <BookingSheet request={request} onClose={() => setRequest(null)} />}
    </Screen>
  );
}

function listFilterOptions(): Option<MakeupState>[] {
  return [
    { value: "due", label: t`To book` },
    { value: "booked", label: t({ message: "Booked", context: "status of a make-up" }) },
    { value: "waived", label: t`Waived` },
  ];
}
