from datetime import date, datetime
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from codetrail.attendance.days import AttendanceDay, get_lesson_phase
from codetrail.attendance.selectors.rosters import RosterEntry, list_student_entries
from codetrail.scheduling.models import Enrollment


def list_attendance_days(
    *, student_id: UUID, start_date: date, end_date: date
) -> list[AttendanceDay]:
    """Return, in time order, the lessons on whose roster the student is."""
    enrollments = list(Enrollment.objects.filter(student=student_id))
    entries = list_student_entries(
        student_ids=[student_id],
        enrollments=enrollments,
        date_filter=Q(date__range=(start_date, end_date)),
    )
    now = timezone.now()
    return [build_attendance_day(entry, now) for entry in entries]


def build_attendance_day(entry: RosterEntry, now: datetime) -> AttendanceDay:
    lesson, record = entry.lesson, entry.record
    return AttendanceDay(
        lesson_id=lesson.id,
        class_id=lesson.course_class_id,
        class_name=lesson.course_class.name,
        date=lesson.date,
        starts_at=lesson.starts_at,
        ends_at=lesson.ends_at,
        phase=get_lesson_phase(starts_at=lesson.starts_at, ends_at=lesson.ends_at, now=now),
        is_cancelled=entry.is_cancelled,
        status=record.status,
        arrived_at=record.arrived_at,
        left_at=record.left_at,
        is_kiosk_arrival=record.is_kiosk_arrival,
        is_kiosk_departure=record.is_kiosk_departure,
        note=record.note if record.status else None,
        booking=entry.booking,
        move=entry.move,
    )
