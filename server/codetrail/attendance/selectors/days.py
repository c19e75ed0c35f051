from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import F, Q
from django.utils import timezone

from codetrail.attendance.days import AttendanceDay, get_lesson_phase
from codetrail.attendance.models import Attendance
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import Lesson

# Built once, because resolving the columns costs more than running the queries.
LESSON_VALUES = Lesson.objects.values(
    "date",
    "starts_at",
    "ends_at",
    lesson_id=F("id"),
    class_id=F("course_class"),
    class_name=F("course_class__name"),
    is_cancelled=IS_LESSON_CANCELLED,
)
ATTENDANCE_VALUES = Attendance.objects.values(
    "lesson_id", "status", "arrived_at", "left_at", "note"
)
IS_WITHIN_ENROLLMENT = Q(course_class__enrollments__started_at__lte=F("date")) & (
    Q(course_class__enrollments__ended_at=None)
    | Q(course_class__enrollments__ended_at__gte=F("date"))
)


def list_attendance_days(
    *, student_id: UUID, start_date: date, end_date: date
) -> list[AttendanceDay]:
    """Return, in time order, the lessons for which the student is enrolled or has a row."""
    dates = (start_date, end_date)
    rows = ATTENDANCE_VALUES.filter(student=student_id, lesson__date__range=dates)
    rows_by_lesson = {row["lesson_id"]: row for row in rows}
    enrolled_lessons = LESSON_VALUES.filter(
        IS_WITHIN_ENROLLMENT, course_class__enrollments__student=student_id, date__range=dates
    )
    lessons = {lesson["lesson_id"]: lesson for lesson in enrolled_lessons}
    if makeup_ids := rows_by_lesson.keys() - lessons.keys():
        makeup_lessons = LESSON_VALUES.filter(id__in=makeup_ids)
        lessons |= {lesson["lesson_id"]: lesson for lesson in makeup_lessons}

    now = timezone.now()
    days = []
    for lesson_id, lesson in lessons.items():
        phase = get_lesson_phase(starts_at=lesson["starts_at"], ends_at=lesson["ends_at"], now=now)
        values: dict[str, Any] = {**lesson, **rows_by_lesson.get(lesson_id, {})}
        days.append(AttendanceDay(phase=phase, **values))
    return sorted(days, key=lambda day: day.starts_at)
