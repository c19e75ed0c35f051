from collections import Counter
from uuid import UUID

from django.db.models import Exists, F, OuterRef, QuerySet

from codetrail.learning.models import Feedback, FeedbackReceipt

FEEDBACK_ORDERING = ("-class_date", "-created_at", "-id")


def list_feedback(*, student_id: UUID) -> QuerySet[Feedback]:
    """Return the student's feedback newest first, annotated with `teacher_name`."""
    return (
        Feedback.objects.filter(student_id=student_id)
        .annotate(teacher_name=F("teacher__display_name"))
        .order_by(*FEEDBACK_ORDERING)
    )


def list_feedback_with_receipts(*, student_id: UUID) -> QuerySet[Feedback]:
    """Also annotate `is_read` and `is_thanked`.

    Row security limits the receipts to a parent's own; for staff, any guardian's count.
    """
    receipts = FeedbackReceipt.objects.filter(feedback=OuterRef("id"), student_id=student_id)
    return list_feedback(student_id=student_id).annotate(
        is_read=Exists(receipts), is_thanked=Exists(receipts.exclude(thanked_at=None))
    )


def count_unread_feedback(*, parent_id: UUID, student_ids: list[UUID]) -> dict[UUID, int]:
    """Return the counts by student id. A student without unread feedback has no key."""
    unread_feedback = Feedback.objects.filter(student_id__in=student_ids).exclude(
        receipts__parent_id=parent_id
    )
    return Counter(unread_feedback.values_list("student_id", flat=True))
