"""Changes that staff make to any day, at times that they choose."""

from dataclasses import replace
from datetime import date, datetime, time
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from codetrail.accounts.models import User
from codetrail.attendance.errors import AlreadyRecordedError
from codetrail.attendance.models import ATTENDED_STATUSES, AttendanceStatus
from codetrail.attendance.records import AttendanceChange, AttendanceRecord, get_arrival_status
from codetrail.attendance.selectors.history import calculate_attendance_version
from codetrail.attendance.selectors.records import get_student_record, lock_lesson
from codetrail.attendance.services.excuses import check_not_moved, save_student_changes
from codetrail.core.errors import InvalidInputError
from codetrail.core.versions import check_version
from codetrail.scheduling.models import CourseClass, Lesson
from codetrail.scheduling.schedules import get_schedule
from codetrail.students.birth_dates import check_not_before_birth
from codetrail.students.consent_rules import check_recording_allowed

FUTURE_TIME_MESSAGE = _("This time is still to come.")


@transaction.atomic
def save_attendance(
    *,
    student_id: UUID,
    course_class: CourseClass,
    date: date,
    status: str | None,
    arrival_time: time | None,
    departure_time: time | None,
    note: str,
    user: User,
    base_version: str | None = None,
) -> AttendanceRecord:
    """A missing `status` follows from `arrival_time`. Replacing a record needs `base_version`."""
    lesson = lock_lesson(lesson_id=_get_or_create_lesson(course_class, date).id)
    student, previous = get_student_record(lesson_id=lesson.id, student_id=student_id)
    check_not_before_birth(student=student, day=date, field_path="date")
    if base_version is not None:
        check_version(version=calculate_attendance_version(previous), base_version=base_version)
    elif previous.status:
        raise AlreadyRecordedError
    arrived_at = _build_timestamp(lesson, arrival_time, recorded_at=previous.arrived_at)
    left_at = _build_timestamp(lesson, departure_time, recorded_at=previous.left_at)
    current = replace(
        previous,
        status=status or _derive_status(lesson, arrived_at),
        arrived_at=arrived_at,
        left_at=left_at,
        is_kiosk_arrival=previous.is_kiosk_arrival and arrived_at == previous.arrived_at,
        is_kiosk_departure=previous.is_kiosk_departure and left_at == previous.left_at,
        note=note,
        replaced_status=(
            previous.replaced_status if previous.status in ATTENDED_STATUSES else previous.status
        ),
    )
    _validate_against_clock(current, lesson)
    if current.status not in ATTENDED_STATUSES:
        check_not_moved(student=student, lesson=lesson)
    check_recording_allowed(student=student, today=lesson.academy.get_local_date())
    save_student_changes({lesson: AttendanceChange(student, previous, current)}, user=user)
    return current


@transaction.atomic
def delete_attendance(*, lesson_id: UUID, student_id: UUID, base_version: str, user: User) -> None:
    lesson = lock_lesson(lesson_id=lesson_id)
    student, previous = get_student_record(lesson_id=lesson.id, student_id=student_id)
    if previous.status:
        check_version(version=calculate_attendance_version(previous), base_version=base_version)
    current = AttendanceRecord(student.id, lesson.id)
    save_student_changes({lesson: AttendanceChange(student, previous, current)}, user=user)
    if lesson.is_unscheduled and not lesson.attendances.exists():
        lesson.is_removed = True
        lesson.save(update_fields=["is_removed"])


def _get_or_create_lesson(course_class: CourseClass, lesson_date: date) -> Lesson:
    """Create a missing past lesson, such as one from before the class was set up in the app."""
    if lesson := course_class.lessons.filter(date=lesson_date).first():
        return lesson
    academy = course_class.academy
    if lesson_date >= academy.get_local_date():
        raise InvalidInputError(fields={"date": _("This class doesn’t meet on that day.")})
    schedule = get_schedule(course_class, lesson_date)
    lesson, _is_created = Lesson.all_objects.update_or_create(
        course_class=course_class,
        date=lesson_date,
        defaults={
            "academy": academy,
            "starts_at": datetime.combine(lesson_date, schedule.start_time, academy.get_zone()),
            "ends_at": datetime.combine(lesson_date, schedule.end_time, academy.get_zone()),
            "is_removed": False,
            "is_unscheduled": True,
            "is_cutoff_done": True,
        },
    )
    return lesson


def _derive_status(lesson: Lesson, arrived_at: datetime | None) -> AttendanceStatus:
    if arrived_at is None:
        raise InvalidInputError(fields={"arrival_time": _("Choose the arrival time, or a status.")})
    return get_arrival_status(lesson, arrived_at=arrived_at)


def _build_timestamp(
    lesson: Lesson, local_time: time | None, *, recorded_at: datetime | None
) -> datetime | None:
    if local_time is None:
        return None
    timestamp = datetime.combine(lesson.date, local_time, lesson.academy.get_zone())
    # The form has no seconds, and resubmitting the same minute must not count as a change.
    if recorded_at and recorded_at.replace(second=0, microsecond=0) == timestamp:
        return recorded_at
    return timestamp


def _validate_against_clock(record: AttendanceRecord, lesson: Lesson) -> None:
    now = timezone.now()
    today = lesson.academy.get_local_date()
    is_attended = record.status in ATTENDED_STATUSES
    is_early_absence = record.status == AttendanceStatus.ABSENT and now < lesson.starts_at
    if is_early_absence or (is_attended and lesson.date > today):
        message = _("A class that hasn’t started can only be excused.")
        raise InvalidInputError(fields={"status": message})
    # Leave and the guardians' Home depend on today's arrival time.
    if is_attended and lesson.date == today and record.arrived_at is None:
        raise InvalidInputError(fields={"arrival_time": _("Choose today’s arrival time.")})
    if record.arrived_at and record.arrived_at > now:
        raise InvalidInputError(fields={"arrival_time": FUTURE_TIME_MESSAGE})
    if record.left_at and record.left_at > now:
        raise InvalidInputError(fields={"departure_time": FUTURE_TIME_MESSAGE})
