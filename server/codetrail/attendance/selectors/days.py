from datetime import date, datetime
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from codetrail.attendance.days import AttendanceDay, get_lesson_phase
from codetrail.attendance.selectors.rosters import RosterEntry, list_roster_entries
from codetrail.scheduling.models import Lesson


def list_attendance_days(
    *, student_id: UUID, start_date: date, end_date: date
) -> list[AttendanceDay]:
    lessons = Lesson.objects.filter(date__range=(start_date, end_date))
    return list_lesson_days(student_id=student_id, lessons=lessons)


def list_lesson_days(*, student_id: UUID, lessons: QuerySet[Lesson]) -> list[AttendanceDay]:
    """Return, in time order, those of `lessons` on whose roster the student is."""
    entries = list_roster_entries(lessons=lessons, student_ids=[student_id])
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
