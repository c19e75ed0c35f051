"""Units on which a student has spent many lessons without starting or completing another."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import Count, OuterRef, Q, QuerySet, Subquery
from django.utils import timezone

from codetrail.accounts.models import Academy
from codetrail.attendance.models import ATTENDED_STATUSES
from codetrail.attendance.selectors.rosters import list_roster_entries
from codetrail.dashboards.selectors.lesson_counts import build_attended_count
from codetrail.learning.models import UnitProgress, UnitStatus
from codetrail.scheduling.models import Enrollment

MIN_LESSONS_ON_UNIT = 6

# A student id and a course id.
CourseKey = tuple[UUID, UUID]


@dataclass(frozen=True)
class StalledUnit:
    unit_id: UUID
    unit_title: str
    lesson_count: int


def find_stalled_units(
    *, academy: Academy, enrollments: QuerySet[Enrollment]
) -> dict[UUID, StalledUnit]:
    """Return, by student id, the earliest stalled unit among the courses of `enrollments`."""
    progress_dates = {}
    lesson_counts: Counter[CourseKey] = Counter()
    for student_id, course_id, progress_date, count in _list_idle_courses(academy, enrollments):
        progress_dates[student_id, course_id] = progress_date
        lesson_counts[student_id, course_id] = count
    if not progress_dates:
        return {}
    lesson_counts -= _count_lessons_of_other_courses(academy, progress_dates)

    rows = (
        UnitProgress.objects.filter(student__in={student_id for student_id, _ in progress_dates})
        .filter(reached_on__in=set(progress_dates.values()), unit__archived=False)
        .order_by("-reached_on", "-unit__seq")
        .values_list("student", "unit__course", "reached_on", "status", "unit", "unit__title")
    )
    return {
        student_id: StalledUnit(unit_id, title, lesson_counts[student_id, course_id])
        for student_id, course_id, reached_on, status, unit_id, title in rows
        if lesson_counts[student_id, course_id] >= MIN_LESSONS_ON_UNIT
        and reached_on == progress_dates[student_id, course_id]
        and status == UnitStatus.IN_PROGRESS
    }


def _list_idle_courses(
    academy: Academy, enrollments: QuerySet[Enrollment]
) -> list[tuple[UUID, UUID, date, int]]:
    """Return each student id, course id, date of the latest progress, and lessons from then on.

    The lessons are those of any course.
    """
    progress = UnitProgress.objects.filter(
        student=OuterRef("student"), unit__course=OuterRef("course"), unit__archived=False
    )
    is_since_progress = Q(student=OuterRef("student"), date__gte=OuterRef("progress_date"))
    return list(
        enrollments.annotate(
            progress_date=Subquery(progress.order_by("-reached_on").values("reached_on")[:1]),
            lesson_count=build_attended_count(is_since_progress, academy=academy),
        )
        .filter(lesson_count__gte=MIN_LESSONS_ON_UNIT)
        .values_list("student", "course", "progress_date", "lesson_count")
    )


def _count_lessons_of_other_courses(
    academy: Academy, start_dates: dict[CourseKey, date]
) -> Counter[CourseKey]:
    """Count, from each of `start_dates` on, the ended lessons attended in another course."""
    lessons = academy.lessons.filter(
        date__gte=min(start_dates.values()), ends_at__lte=timezone.now()
    )
    # Rosters are slow to build, so skip the students who have only ever had one course.
    student_ids = (
        Enrollment.objects.filter(student__in={student_id for student_id, _ in start_dates})
        .values("student")
        .annotate(course_count=Count("course", distinct=True))
        .filter(course_count__gt=1)
        .values_list("student", flat=True)
    )
    participants = defaultdict(list)
    for entry in list_roster_entries(lessons=lessons, student_ids=list(student_ids)):
        if entry.participant and entry.record.status in ATTENDED_STATUSES:
            participants[entry.student_id].append(entry.participant)
    return Counter(
        (student_id, course_id)
        for (student_id, course_id), start_date in start_dates.items()
        for participant in participants[student_id]
        if participant.course_id != course_id and participant.lesson.date >= start_date
    )
