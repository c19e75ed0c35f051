from uuid import UUID

from django.db import transaction
from django.utils import timezone

from codetrail.accounts.events import emit_to_users
from codetrail.accounts.models import User
from codetrail.learning.models import Feedback, FeedbackReceipt
from codetrail.learning.selectors.feedback_feed import list_feedback_with_receipts
from codetrail.learning.serializers.feedback import FeedbackMessageSerializer
from codetrail.realtime.events import Event
from codetrail.students.models import Student


@transaction.atomic
def mark_feedback_read(*, parent: User, student: Student) -> list[UUID]:
    """Mark all feedback on `student` as read by `parent`. Return the ids that were unread."""
    unread_feedback = student.feedback.exclude(receipts__parent=parent)
    feedback_ids = list(unread_feedback.values_list("id", flat=True))
    receipts = [
        FeedbackReceipt(feedback_id=feedback_id, student=student, parent=parent)
        for feedback_id in feedback_ids
    ]
    FeedbackReceipt.objects.bulk_create(receipts, ignore_conflicts=True)
    _emit_receipt_events(student_id=student.id, feedback_ids=feedback_ids)
    return feedback_ids


@transaction.atomic
def send_thanks(*, parent: User, feedback: Feedback) -> None:
    receipt, _ = FeedbackReceipt.objects.get_or_create(
        feedback=feedback, student_id=feedback.student_id, parent=parent
    )
    if receipt.thanked_at is None:
        receipt.thanked_at = timezone.now()
        receipt.save(update_fields=["thanked_at"])
        _emit_receipt_events(student_id=feedback.student_id, feedback_ids=[feedback.id])


def _emit_receipt_events(*, student_id: UUID, feedback_ids: list[UUID]) -> None:
    """Emit one event to each author. In the student's room, other guardians would receive it."""
    messages = list_feedback_with_receipts(student_id=student_id).filter(id__in=feedback_ids)
    latest_messages = {message.teacher_id: message for message in messages.reverse()}
    for teacher_id, message in latest_messages.items():
        if teacher_id is not None:
            payload = FeedbackMessageSerializer(message).data
            emit_to_users(Event.FEEDBACK_CHANGED, payload, user_ids=[teacher_id])
