import type { MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";
import { useState } from "react";

import type { BookingRequest } from "@/components/bookings/bookingRequests";
import { BookingSheet } from "@/components/bookings/BookingSheet";
import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { StaffMeetingCard } from "@/components/meetings/StaffMeetingCard";
import { EmptyState } from "@/components/states/EmptyState";
import { TimezoneNote } from "@/components/states/TimezoneNote";
import type { Option } from "@/components/ui/Chip";
import { FilterChips } from "@/components/ui/FilterChips";
import { IconButton } from "@/components/ui/IconButton";
import type { StackScreenProps } from "@/navigation/types";
import { useParentRequestsQuery } from "@/queries/parentRequests";
import type {
  ConversationSummary,
  Meeting,
  ParentRequests,
  StaffReport,
} from "@/services/generated/api.schemas";

import { AbsenceReportCard } from "./AbsenceReportCard";
import { ConversationCard } from "./ConversationCard";

type Filter = "waiting" | "absences" | "messages" | "meetings";
type RequestItem = StaffReport | ConversationSummary | Meeting;

const EMPTY_TEXTS: Record<Filter, { title: MessageDescriptor; message: MessageDescriptor }> = {
  waiting: {
    title: msg`Nothing is waiting`,
    message: msg`Absence reports, messages and meeting requests appear here until you answer them.`,
  },
  absences: {
    title: msg`No absence reports`,
    message: msg`Reports for coming lessons and the last 30 days appear here.`,
  },
  messages: {
    title: msg`No messages`,
    message: msg`Conversations with parents appear here. Start one from a student’s page.`,
  },
  meetings: {
    title: msg`No meeting requests`,
    message: msg`New requests from parents appear here.`,
  },
};

export function ParentRequestsScreen({ navigation }: StackScreenProps<"ParentRequests">) {
  const query = useParentRequestsQuery();
  const [filter, setFilter] = useState<Filter>("waiting");
  const [request, setRequest] = useState<BookingRequest | null>(null);
  // Only conversations have further pages, and the unanswered ones come first.
  const isLastUnanswered = query.data?.results.at(-1)?.is_unanswered;
  const needsNextPage = filter === "messages" || (filter === "waiting" && isLastUnanswered);
  const emptyText = EMPTY_TEXTS[filter];

  // The list recycles its cells; the key resets the pending state of their buttons.
  function renderItem(item: RequestItem) {
    if ("reason" in item) {
      return <AbsenceReportCard key={item.id} report={item} onMove={setRequest} />;
    }
    if ("is_unanswered" in item) {
      return <ConversationCard key={item.id} conversation={item} />;
    }
    return <StaffMeetingCard key={item.id} meeting={item} />;
  }

  return (
    <Screen
      overline={query.data ? t`${{ waitingCount: query.data.waiting_count }} waiting` : t`Requests`}
      title={t`From parents`}
      trailing={
        <IconButton
          icon="calendar-refresh-outline"
          aria-label={t`Lessons to make up`}
          onPress={() => navigation.navigate("Makeups")}
        />
      }
      toolbar={
        <FilterChips
          aria-label={t`Show requests`}
          options={listFilterOptions()}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <QueryList
        key={filter}
        query={needsNextPage ? query : { ...query, loadNextPage: undefined }}
        errorTitle={t`We couldn’t load the requests`}
        items={query.data && listItems(query.data, filter)}
        layout="cards"
        footer={<TimezoneNote />}
        newItemLabel={t`New request`}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            icon="inbox-outline"
            title={t(emptyText.title)}
            message={t(emptyText.message)}
          />
        }
      />
      {request && <BookingSheet request={request} onClose={() => setRequest(null)} />}
    </Screen>
  );
}

function listItems(requests: ParentRequests, filter: Filter): RequestItem[] {
  const { absence_reports: reports, results: conversations, meeting_requests: meetings } = requests;
  switch (filter) {
    case "waiting":
      return [
        ...reports.filter((report) => report.is_waiting),
        ...conversations.filter((conversation) => conversation.is_unanswered),
        ...meetings,
      ];
    case "absences":
      return reports;
    case "messages":
      return conversations;
    case "meetings":
      return meetings;
  }
}

function listFilterOptions(): Option<Filter>[] {
  return [
    { value: "waiting", label: t`Waiting` },
    { value: "absences", label: t({ message: "Absences", context: "absence reports" }) },
    { value: "messages", label: t`Messages` },
    { value: "meetings", label: t`Meetings` },
  ];
}
