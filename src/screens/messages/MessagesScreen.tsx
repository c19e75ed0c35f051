import { useState } from "react";

import { ChildScreen } from "@/components/layout/ChildScreen";
import { FeedbackCard } from "@/components/learning/FeedbackCard";
import { FeedbackList } from "@/components/learning/FeedbackList";
import { ConsentGuard } from "@/components/states/ConsentGuard";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useFeedbackQuery, useFeedbackReadMarks } from "@/queries/feedback";
import { useMeetingsQuery } from "@/queries/meetings";
import type { Child } from "@/services/generated/api.schemas";

import { BookMeetingSheet } from "./meetings/BookMeetingSheet";
import { MeetingsSection } from "./meetings/MeetingsSection";
import { ThanksButton } from "./ThanksButton";

export function MessagesScreen() {
  return <ConsentGuard title="Messages">{(child) => <ChildMessages child={child} />}</ConsentGuard>;
}

function ChildMessages({ child }: { child: Child }) {
  const query = useFeedbackQuery(child.id);
  const newFeedbackIds = useFeedbackReadMarks(child.id, query);
  const meetingsQuery = useMeetingsQuery(child.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draftNote, setDraftNote] = useState("");

  function closeSheet(unsentNote: string) {
    setDraftNote(unsentNote);
    setIsSheetOpen(false);
  }

  function refreshMessages() {
    query.refreshQuery();
    meetingsQuery.refreshQuery();
  }

  return (
    <ChildScreen title="Messages">
      <FeedbackList
        studentName={child.name}
        query={{ ...query, refreshQuery: refreshMessages }}
        header={
          <>
            <MeetingsSection
              studentId={child.id}
              query={meetingsQuery}
              onBook={() => setIsSheetOpen(true)}
            />
            <SectionHeading title="Teacher feedback" />
          </>
        }
        renderItem={(feedback) => (
          <FeedbackCard
            feedback={feedback}
            isNew={!feedback.is_read || newFeedbackIds.includes(feedback.id)}
            // The list recycles its cells; the key resets the button's pending state.
            footer={<ThanksButton key={feedback.id} feedback={feedback} />}
          />
        )}
      />
      {isSheetOpen && (
        <BookMeetingSheet studentId={child.id} initialNote={draftNote} onClose={closeSheet} />
      )}
    </ChildScreen>
  );
}
