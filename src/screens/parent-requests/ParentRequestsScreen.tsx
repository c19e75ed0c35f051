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

const FILTER_OPTIONS: Option<Filter>[] = [
  { value: "waiting", label: "Waiting" },
  { value: "absences", label: "Absences" },
  { value: "messages", label: "Messages" },
  { value: "meetings", label: "Meetings" },
];

const EMPTY_TEXTS: Record<Filter, { title: string; message: string }> = {
  waiting: {
    title: "Nothing is waiting",
    message: "Absence reports, messages and meeting requests appear here until you answer them.",
  },
  absences: {
    title: "No absence reports",
    message: "Reports for coming lessons and the last 30 days appear here.",
  },
  messages: {
    title: "No messages",
    message: "Conversations with parents appear here. Start one from a student’s page.",
  },
  meetings: { title: "No meeting requests", message: "New requests from parents appear here." },
};

export function ParentRequestsScreen({ navigation }: StackScreenProps<"ParentRequests">) {
  const query = useParentRequestsQuery();
  const [filter, setFilter] = useState<Filter>("waiting");
  const [request, setRequest] = useState<BookingRequest | null>(null);
  // Only conversations have further pages, and the unanswered ones come first.
  const isLastUnanswered = query.data?.results.at(-1)?.is_unanswered;
  const needsNextPage = filter === "messages" || (filter === "waiting" && isLastUnanswered);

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
      overline={query.data ? `${query.data.waiting_count} waiting` : "Requests"}
      title="From parents"
      trailing={
        <IconButton
          icon="calendar-refresh-outline"
          aria-label="Lessons to make up"
          onPress={() => navigation.navigate("Makeups")}
        />
      }
      toolbar={
        <FilterChips
          aria-label="Show requests"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <QueryList
        key={filter}
        query={needsNextPage ? query : { ...query, loadNextPage: undefined }}
        errorTitle="We couldn’t load the requests"
        items={query.data && listItems(query.data, filter)}
        layout="cards"
        footer={<TimezoneNote />}
        newItemLabel="New request"
        renderItem={renderItem}
        emptyState={<EmptyState icon="inbox-outline" {...EMPTY_TEXTS[filter]} />}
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
