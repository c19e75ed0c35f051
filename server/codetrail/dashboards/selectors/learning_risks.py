"""The reasons for "Needs attention" that follow from a student's recent lessons and grades."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from itertools import takewhile
from uuid import UUID

from django.db.models import Max, QuerySet

from codetrail.dashboards.selectors.recent_attendance import RISK_LOOKBACK, RecentAttendance
from codetrail.dashboards.selectors.stalled_units import StalledUnit, find_stalled_units
from codetrail.learning.models import Feedback
from codetrail.learning.selectors.feedback_feed import FEEDBACK_ORDERING
from codetrail.scheduling.models import Enrollment
from codetrail.students.models import Student

MIN_LESSONS_WITHOUT_FEEDBACK = 4
MIN_LOW_ATTITUDE_STREAK = 3
MAX_LOW_ATTITUDE = 2


@dataclass(frozen=True)
class LearningRisks:
    """Each mapping is by student id, and has only the students who reach its threshold."""

    lessons_without_feedback: dict[UUID, int]
    stalled_units: dict[UUID, StalledUnit]
    low_attitude_streaks: dict[UUID, int]

    @property
    def student_ids(self) -> set[UUID]:
        return {*self.lessons_without_feedback, *self.stalled_units, *self.low_attitude_streaks}


def get_learning_risks(
    *, students: QuerySet[Student], attendance: RecentAttendance, today: date
) -> LearningRisks:
    """Those of `students` who have left every class have no risk."""
    enrollments = Enrollment.objects.filter_unfinished(today).filter(student__in=students)
    course_keys = set(enrollments.values_list("student", "course"))
    enrolled_ids = {student_id for student_id, _ in course_keys}
    feedback = Feedback.objects.filter(student__in=students, class_date__gte=today - RISK_LOOKBACK)

    def filter_counts(counts: dict[UUID, int], minimum: int) -> dict[UUID, int]:
        return {
            student_id: count
            for student_id, count in counts.items()
            if count >= minimum and student_id in enrolled_ids
        }

    return LearningRisks(
        lessons_without_feedback=filter_counts(
            _count_lessons_without_feedback(feedback, attendance), MIN_LESSONS_WITHOUT_FEEDBACK
        ),
        stalled_units=find_stalled_units(
            students=students, course_keys=course_keys, attendance=attendance
        ),
        low_attitude_streaks=filter_counts(_count_low_attitudes(feedback), MIN_LOW_ATTITUDE_STREAK),
    )


def _count_lessons_without_feedback(
    feedback: QuerySet[Feedback], attendance: RecentAttendance
) -> dict[UUID, int]:
    latest_dates = dict(feedback.values_list("student").annotate(latest_date=Max("class_date")))
    counts = {}
    for student_id, dates in attendance.attended_dates.items():
        latest_date = latest_dates.get(student_id, date.min)
        counts[student_id] = sum(day > latest_date for day in dates)
    return counts


def _count_low_attitudes(feedback: QuerySet[Feedback]) -> dict[UUID, int]:
    """Feedback without an attitude neither extends nor ends a streak."""
    rows = (
        feedback.filter(attitude__isnull=False)
        .order_by("student_id", *FEEDBACK_ORDERING)
        .values_list("student_id", "attitude")
    )
    # Decrypt earlier attitudes only for the students whose latest one is low.
    student_ids = [
        student_id for student_id, attitude in rows.distinct("student_id") if _is_low(attitude)
    ]
    attitudes = defaultdict(list)
    for student_id, attitude in rows.filter(student__in=student_ids):
        attitudes[student_id].append(attitude)
    return {
        student_id: len(list(takewhile(_is_low, values)))
        for student_id, values in attitudes.items()
    }


def _is_low(attitude: int | None) -> bool:
    """`attitude` is None if it cannot be decrypted."""
    return attitude is not None and attitude <= MAX_LOW_ATTITUDE
