from collections.abc import Collection
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Subquery

from codetrail.core.unreadable_values import is_readable
from codetrail.learning.models import Feedback, StudentSummary
from codetrail.learning.selectors.latest_grades import get_attitude_feedback, get_latest_assessments
from codetrail.students.models import Student


def rebuild_student_summaries(student_ids: Collection[UUID]) -> None:
    """Derive the summaries from the stored results. The caller serializes the writes."""
    scores = get_latest_assessments().filter(student=OuterRef("id")).values("score")
    attitudes = get_attitude_feedback().filter(student=OuterRef("id")).values("attitude")
    feedback = Feedback.objects.filter(student=OuterRef("id")).order_by("-class_date")
    rows = Student.objects.filter(id__in=student_ids).values_list(
        "id",
        ArraySubquery(scores),
        # Django would convert the ciphertext of a scalar Subquery to an integer before decrypting.
        ArraySubquery(attitudes[:1]),
        Subquery(feedback.values("class_date")[:1]),
    )
    summaries = [
        StudentSummary(
            student_id=student_id,
            latest_score=min(filter(is_readable, latest_scores), default=None),
            latest_attitude=next(iter(latest_attitudes), None),
            last_feedback_on=last_feedback_on,
        )
        for student_id, latest_scores, latest_attitudes, last_feedback_on in rows
    ]
    StudentSummary.objects.bulk_create(
        summaries,
        update_conflicts=True,
        unique_fields=["student"],
        update_fields=["latest_score", "latest_attitude", "last_feedback_on"],
    )
