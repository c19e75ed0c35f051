"""Changes that staff make to any day, at times that they choose."""

from dataclasses import replace
from datetime import date, datetime, time
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from codetrail.accounts.models import User
from codetrail.attendance.errors import AlreadyArrivedError, AlreadyRecordedError
from codetrail.attendance.models import ATTENDED_STATUSES, AttendanceStatus, LessonCutoff
from codetrail.attendance.records import AttendanceChange, AttendanceRecord
from codetrail.attendance.selectors.history import calculate_attendance_version
from codetrail.attendance.selectors.records import get_student_record, lock_lesson
from codetrail.attendance.services.changes import save_changes
from codetrail.core.errors import InvalidInputError
from codetrail.core.versions import check_version
from codetrail.scheduling.models import CourseClass, Lesson
from codetrail.students.birth_dates import check_not_before_birth
from codetrail.students.consent_rules import check_recording_allowed

FUTURE_TIME_MESSAGE = "This time is still to come."


@transaction.atomic
def save_attendance(
    *,
    student_id: UUID,
    course_class: CourseClass,
    date: date,
    status: str,
    arrival_time: time | None,
    departure_time: time | None,
    note: str,
    replaces_record: bool,
    user: User,
    base_version: str | None = None,
) -> AttendanceRecord:
    lesson = lock_lesson(lesson_id=_get_or_create_lesson(course_class, date).id)
    student, previous = get_student_record(lesson_id=lesson.id, student_id=student_id)
    check_not_before_birth(student=student, day=date, field_path="date")
    check_version(version=calculate_attendance_version(previous), base_version=base_version)
    if previous.status and not replaces_record:
        raise AlreadyRecordedError
    current = replace(
        previous,
        status=status,
        arrived_at=_build_timestamp(lesson, arrival_time, recorded_at=previous.arrived_at),
        left_at=_build_timestamp(lesson, departure_time, recorded_at=previous.left_at),
        note=note,
        replaced_status=(
            previous.replaced_status if previous.status in ATTENDED_STATUSES else previous.status
        ),
    )
    _validate_against_clock(current, lesson)
    check_recording_allowed(student=student, today=lesson.academy.get_local_date())
    save_changes([AttendanceChange(student, previous, current)], lesson=lesson, user=user)
    return current


@transaction.atomic
def excuse_absence(*, lesson_id: UUID, student_id: UUID, user: User) -> AttendanceRecord:
    lesson = lock_lesson(lesson_id=lesson_id)
    student, previous = get_student_record(lesson_id=lesson.id, student_id=student_id)
    if previous.status in ATTENDED_STATUSES:
        raise AlreadyArrivedError
    check_recording_allowed(student=student, today=lesson.academy.get_local_date())
    current = replace(previous, status=AttendanceStatus.EXCUSED)
    save_changes([AttendanceChange(student, previous, current)], lesson=lesson, user=user)
    return current


@transaction.atomic
def delete_attendance(*, lesson_id: UUID, student_id: UUID, user: User) -> None:
    lesson = lock_lesson(lesson_id=lesson_id)
    student, previous = get_student_record(lesson_id=lesson.id, student_id=student_id)
    current = AttendanceRecord(student.id, lesson.id)
    save_changes([AttendanceChange(student, previous, current)], lesson=lesson, user=user)


def _get_or_create_lesson(course_class: CourseClass, lesson_date: date) -> Lesson:
    """Create a missing past lesson, such as one from before the class was set up in the app."""
    if lesson := course_class.lessons.filter(date=lesson_date).first():
        return lesson
    academy = course_class.academy
    if lesson_date >= academy.get_local_date():
        raise InvalidInputError(fields={"date": "This class doesn’t meet on that day."})
    lesson, _ = course_class.lessons.get_or_create(
        date=lesson_date,
        defaults={
            "academy": academy,
            "starts_at": datetime.combine(lesson_date, course_class.start_time, academy.get_zone()),
            "ends_at": datetime.combine(lesson_date, course_class.end_time, academy.get_zone()),
        },
    )
    # Otherwise the cutoff job would mark the rest of the class absent.
    LessonCutoff.objects.get_or_create(lesson=lesson)
    return lesson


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
        message = "A class that hasn’t started can only be excused."
        raise InvalidInputError(fields={"status": message})
    # Leave and the guardians' Home depend on today's arrival time.
    if is_attended and lesson.date == today and record.arrived_at is None:
        raise InvalidInputError(fields={"arrival_time": "Choose today’s arrival time."})
    if record.arrived_at and record.arrived_at > now:
        raise InvalidInputError(fields={"arrival_time": FUTURE_TIME_MESSAGE})
    if record.left_at and record.left_at > now:
        raise InvalidInputError(fields={"departure_time": FUTURE_TIME_MESSAGE})
