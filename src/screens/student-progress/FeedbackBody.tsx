import { FeedbackCard } from "@/components/learning/FeedbackCard";
import { FeedbackList } from "@/components/learning/FeedbackList";
import { ReceiptPill } from "@/components/learning/ReceiptPill";
import { Row } from "@/components/ui/Row";
import { useFeedbackQuery } from "@/queries/feedback";
import type { Student } from "@/services/generated/api.schemas";

export function FeedbackBody({ student }: { student: Student }) {
  const query = useFeedbackQuery(student.id);
  return (
    <FeedbackList
      studentName={student.name}
      query={query}
      items={query.data}
      renderItem={(feedback) => (
        <FeedbackCard
          feedback={feedback}
          footer={
            <Row>
              <ReceiptPill isRead={feedback.is_read} isThanked={feedback.is_thanked} />
            </Row>
          }
        />
      )}
    />
  );
}
