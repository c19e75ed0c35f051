"""Arrive and Leave for one student. Each function returns the record, changed or not."""

from uuid import UUID

from codetrail.accounts.models import User
from codetrail.attendance.records import AttendanceRecord
from codetrail.attendance.selectors.check_ins import group_by_check_in_lesson
from codetrail.attendance.selectors.default_lessons import (
    get_arrival_lesson_id,
    get_departure_lesson_id,
)
from codetrail.attendance.selectors.records import get_student_record
from codetrail.attendance.services.check_ins import record_arrivals, record_departures


def record_arrival(
    *, student_id: UUID, user: User, lesson_id: UUID | None = None
) -> AttendanceRecord:
    if lesson_id is None:
        today = user.get_academy().get_local_date()
        lesson_id = get_arrival_lesson_id(student_id=student_id, today=today)
    if records := record_arrivals(lesson_id=lesson_id, student_ids=[student_id], user=user):
        return records[0]
    _, record = get_student_record(lesson_id=lesson_id, student_id=student_id)
    return record


def record_departure(
    *, student_id: UUID, user: User, lesson_id: UUID | None = None
) -> AttendanceRecord:
    if lesson_id is None:
        today = user.get_academy().get_local_date()
        lesson_id = get_departure_lesson_id(student_id=student_id, today=today)
    if records := record_departures(lesson_id=lesson_id, student_ids=[student_id], user=user):
        return records[0]
    [lesson_id] = group_by_check_in_lesson(lesson_id=lesson_id, student_ids=[student_id])
    _, record = get_student_record(lesson_id=lesson_id, student_id=student_id)
    return record
