from datetime import date
from uuid import UUID

from django.db.models import F, FilteredRelation, Q
from django.utils import timezone

from codetrail.attendance.days import AttendanceDay, get_lesson_phase
from codetrail.attendance.models import Attendance
from codetrail.courses.cancellation import IS_LESSON_CANCELLED
from codetrail.courses.models import Enrollment, Lesson


def list_attendance_days(
    *, student_id: UUID, start_date: date, end_date: date
) -> list[AttendanceDay]:
    """Return, in time order, the lessons for which the student is enrolled or has a row."""
    lesson_date = F("course_class__lessons__date")
    enrolled_lesson_ids = Enrollment.objects.filter(
        Q(ended_at=None) | Q(ended_at__gte=lesson_date),
        started_at__lte=lesson_date,
        student_id=student_id,
    ).values("course_class__lessons")
    recorded_lesson_ids = Attendance.objects.filter(student_id=student_id).values("lesson")
    rows = (
        Lesson.objects.filter(
            id__in=enrolled_lesson_ids.union(recorded_lesson_ids),
            date__range=(start_date, end_date),
        )
        .alias(row=FilteredRelation("attendances", condition=Q(attendances__student=student_id)))
        .order_by("starts_at")
        .values(
            "date",
            "starts_at",
            "ends_at",
            lesson_id=F("id"),
            class_id=F("course_class"),
            class_name=F("course_class__name"),
            is_cancelled=IS_LESSON_CANCELLED,
            status=F("row__status"),
            arrived_at=F("row__arrived_at"),
            left_at=F("row__left_at"),
            note=F("row__note"),
        )
    )
    now = timezone.now()
    return [
        AttendanceDay(
            phase=get_lesson_phase(starts_at=row["starts_at"], ends_at=row["ends_at"], now=now),
            **row,
        )
        for row in rows
    ]
