import { t } from "@lingui/core/macro";
import { useState } from "react";

import { ChildScreen } from "@/components/layout/ChildScreen";
import { FeedbackCard } from "@/components/learning/FeedbackCard";
import { FeedbackList } from "@/components/learning/FeedbackList";
import { ConsentGuard } from "@/components/states/ConsentGuard";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useFeedbackReadMarks } from "@/queries/feedback";
import { useMessagesTabQuery } from "@/queries/messagesTab";
import type { Child } from "@/services/generated/api.schemas";

import { ConversationRow } from "./ConversationRow";
import { FeedbackButtons } from "./FeedbackButtons";
import { BookMeetingSheet } from "./meetings/BookMeetingSheet";
import { MeetingsSection } from "./meetings/MeetingsSection";

export function MessagesScreen() {
  return (
    <ConsentGuard title={t`Messages`}>{(child) => <ChildMessages child={child} />}</ConsentGuard>
  );
}

function ChildMessages({ child }: { child: Child }) {
  const query = useMessagesTabQuery(child.id);
  const tab = query.data;
  const newFeedbackIds = useFeedbackReadMarks(child.id, query);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draftNote, setDraftNote] = useState("");

  function closeSheet(unsentNote: string) {
    setDraftNote(unsentNote);
    setIsSheetOpen(false);
  }

  return (
    <ChildScreen title={t`Messages`}>
      <FeedbackList
        studentName={child.name}
        query={query}
        items={tab?.results}
        header={
          tab && (
            <>
              <ConversationRow studentId={child.id} tab={tab} />
              <MeetingsSection
                studentId={child.id}
                studentMeetings={tab.meetings}
                onBook={() => setIsSheetOpen(true)}
              />
              <SectionHeading title={t`Teacher feedback`} />
            </>
          )
        }
        renderItem={(feedback) => (
          <FeedbackCard
            feedback={feedback}
            isNew={!feedback.is_read || newFeedbackIds.includes(feedback.id)}
            // The list recycles its cells; the key resets the button's pending state.
            footer={<FeedbackButtons key={feedback.id} studentId={child.id} feedback={feedback} />}
          />
        )}
      />
      {isSheetOpen && (
        <BookMeetingSheet studentId={child.id} initialNote={draftNote} onClose={closeSheet} />
      )}
    </ChildScreen>
  );
}
