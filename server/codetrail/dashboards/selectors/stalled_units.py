"""Units on which a student has spent many lessons without starting or completing another."""

from collections import Counter, defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import Count, Max, QuerySet

from codetrail.attendance.models import ATTENDED_STATUSES
from codetrail.attendance.selectors.rosters import list_roster_entries
from codetrail.dashboards.selectors.recent_attendance import RecentAttendance
from codetrail.learning.models import UnitProgress, UnitStatus
from codetrail.scheduling.models import Enrollment, Lesson
from codetrail.students.models import Student

MIN_LESSONS_ON_UNIT = 6

# A student id and a course id.
CourseKey = tuple[UUID, UUID]


@dataclass(frozen=True)
class StalledUnit:
    unit_id: UUID
    unit_title: str
    lesson_count: int


def find_stalled_units(
    *, students: QuerySet[Student], course_keys: Collection[CourseKey], attendance: RecentAttendance
) -> dict[UUID, StalledUnit]:
    """Return, by student id, the stalled unit of `course_keys` that was started first."""
    progress = UnitProgress.objects.filter(student__in=students, unit__archived=False)
    latest_rows = progress.values_list("student", "unit__course").annotate(day=Max("reached_on"))
    progress_dates = {}
    lesson_counts: Counter[CourseKey] = Counter()
    for student_id, course_id, progress_date in latest_rows:
        count = sum(day >= progress_date for day in attendance.attended_dates.get(student_id, []))
        if count >= MIN_LESSONS_ON_UNIT and (student_id, course_id) in course_keys:
            progress_dates[student_id, course_id] = progress_date
            lesson_counts[student_id, course_id] = count
    lesson_counts -= _count_lessons_of_other_courses(progress_dates, attendance.ended_lessons)

    rows = (
        progress.filter(student__in={student_id for student_id, _ in progress_dates})
        .filter(reached_on__in=set(progress_dates.values()))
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


def _count_lessons_of_other_courses(
    start_dates: dict[CourseKey, date], lessons: QuerySet[Lesson]
) -> Counter[CourseKey]:
    """Count, from each of `start_dates` on, the `lessons` that were attended in another course."""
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
