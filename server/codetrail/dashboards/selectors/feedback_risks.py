"""The reasons for "Needs attention" that follow from a student's feedback."""

from collections import defaultdict
from datetime import date, timedelta
from itertools import takewhile
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Func, OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce

from codetrail.accounts.models import Academy
from codetrail.dashboards.selectors.lesson_counts import build_attended_count
from codetrail.learning.models import Feedback
from codetrail.students.models import Student

MIN_LESSONS_WITHOUT_FEEDBACK = 4
MIN_LOW_ATTITUDE_STREAK = 3
MAX_LOW_ATTITUDE = 2
# An attitude is optional, so without this limit a streak could stay listed indefinitely.
ATTITUDE_LOOKBACK = timedelta(days=90)


def get_feedback_gaps(*, academy: Academy, students: QuerySet[Student]) -> dict[UUID, int]:
    """Return, by student id, the attended lessons since the last feedback, if 4 or more."""
    feedback = Feedback.objects.filter(student=OuterRef(OuterRef("id")))
    # Unlike Max, Func adds no GROUP BY, so the subquery always has a row. Row security would keep
    # PostgreSQL from using an index for a Coalesce around the subquery.
    max_date = Coalesce(Func("class_date", function="MAX"), date.min)
    latest_date = Subquery(feedback.values_list(max_date))
    is_after_feedback = Q(student=OuterRef("id"), date__gt=latest_date)
    gaps = students.values_list("id", build_attended_count(is_after_feedback, academy=academy))
    return {
        student_id: count
        for student_id, count in gaps
        if (count or 0) >= MIN_LESSONS_WITHOUT_FEEDBACK
    }


def get_low_attitude_streaks(*, students: QuerySet[Student], today: date) -> dict[UUID, int]:
    """Return, by student id, the number of low attitudes since the last better one, if 3 or more.

    Feedback without an attitude neither extends nor ends a streak.
    """
    feedback = Feedback.objects.filter(
        attitude__isnull=False, class_date__gte=today - ATTITUDE_LOOKBACK
    ).order_by("-class_date", "-created_at")
    own_attitudes = feedback.filter(student=OuterRef("id")).values("attitude")
    # Django would convert the ciphertext of a scalar Subquery to an integer before decrypting it.
    latest_rows = students.values_list("id", ArraySubquery(own_attitudes[:1]))
    # Decrypt earlier attitudes only for the students whose latest one is low.
    student_ids = [student_id for student_id, values in latest_rows if any(map(_is_low, values))]
    attitudes = defaultdict(list)
    rows = feedback.filter(student__in=student_ids).values_list("student", "attitude")
    for student_id, attitude in rows:
        attitudes[student_id].append(attitude)
    streaks = {}
    for student_id, values in attitudes.items():
        low_attitudes = list(takewhile(_is_low, values))
        if len(low_attitudes) >= MIN_LOW_ATTITUDE_STREAK:
            streaks[student_id] = len(low_attitudes)
    return streaks


def _is_low(attitude: int | None) -> bool:
    return attitude is not None and attitude <= MAX_LOW_ATTITUDE
