from dataclasses import replace
from datetime import date
from uuid import UUID

from django.db.models import F, Q
from django.utils import timezone

from codetrail.attendance.days import AttendanceDay, get_lesson_phase
from codetrail.attendance.models import Attendance
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import Lesson

IS_WITHIN_ENROLLMENT = Q(course_class__enrollments__started_at__lte=F("date")) & (
    Q(course_class__enrollments__ended_at=None)
    | Q(course_class__enrollments__ended_at__gte=F("date"))
)


def list_attendance_days(
    *, student_id: UUID, start_date: date, end_date: date
) -> list[AttendanceDay]:
    """Return, in time order, the lessons for which the student is enrolled or has a row."""
    dates = (start_date, end_date)
    rows = Attendance.objects.filter(student=student_id, lesson__date__range=dates)
    rows_by_lesson_id = {row.lesson_id: row for row in rows}
    enrolled_lessons = Lesson.objects.filter(
        IS_WITHIN_ENROLLMENT, course_class__enrollments__student=student_id, date__range=dates
    )
    lesson_ids = {*rows_by_lesson_id, *enrolled_lessons.values_list("id", flat=True)}
    lessons = (
        Lesson.objects.filter(id__in=lesson_ids)
        .select_related("course_class")
        .annotate(is_cancelled=IS_LESSON_CANCELLED)
        .order_by("starts_at")
    )
    return [
        _build_day(lesson, rows_by_lesson_id.get(lesson.id), is_cancelled=lesson.is_cancelled)
        for lesson in lessons
    ]


def _build_day(lesson: Lesson, row: Attendance | None, *, is_cancelled: bool) -> AttendanceDay:
    now = timezone.now()
    day = AttendanceDay(
        lesson_id=lesson.id,
        class_id=lesson.course_class_id,
        class_name=lesson.course_class.name,
        date=lesson.date,
        starts_at=lesson.starts_at,
        ends_at=lesson.ends_at,
        phase=get_lesson_phase(starts_at=lesson.starts_at, ends_at=lesson.ends_at, now=now),
        is_cancelled=is_cancelled,
    )
    if row is None:
        return day
    return replace(
        day, status=row.status, arrived_at=row.arrived_at, left_at=row.left_at, note=row.note
    )
