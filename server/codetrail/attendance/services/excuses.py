from collections.abc import Collection, Mapping
from dataclasses import replace
from uuid import UUID

from django.db import transaction

from codetrail.accounts.models import User
from codetrail.attendance.errors import AlreadyArrivedError, LessonMovedError
from codetrail.attendance.models import ATTENDED_STATUSES, AttendanceStatus
from codetrail.attendance.records import AttendanceChange, AttendanceRecord
from codetrail.attendance.selectors.cutoff import get_restored_statuses
from codetrail.attendance.selectors.records import get_student_record, is_lesson_moved, lock_lessons
from codetrail.attendance.services.changes import save_attendance_changes
from codetrail.attendance.services.report_messages import send_excuse_answers
from codetrail.scheduling.models import Lesson
from codetrail.scheduling.selectors.participants import AnnotatedLesson
from codetrail.students.consent_rules import check_recording_allowed
from codetrail.students.models import Student


@transaction.atomic
def excuse_lessons(
    *, student_id: UUID, lesson_ids: Collection[UUID], user: User
) -> list[AttendanceRecord]:
    changes = {}
    for lesson in lock_lessons(lesson_ids=lesson_ids):
        student, previous = get_student_record(lesson_id=lesson.id, student_id=student_id)
        if previous.status in ATTENDED_STATUSES:
            raise AlreadyArrivedError
        check_not_moved(student=student, lesson=lesson)
        check_recording_allowed(student=student, today=lesson.academy.get_local_date())
        current = replace(previous, status=AttendanceStatus.EXCUSED)
        changes[lesson] = AttendanceChange(student, previous, current)
    save_student_changes(changes, user=user)
    return [change.current for change in changes.values()]


@transaction.atomic
def undo_excuses(*, student_id: UUID, lesson_ids: Collection[UUID], user: User) -> None:
    """Restore the status that each excused lesson would have without its excuse."""
    changes = {}
    for lesson in lock_lessons(lesson_ids=lesson_ids):
        student, previous = get_student_record(lesson_id=lesson.id, student_id=student_id)
        if previous.status == AttendanceStatus.EXCUSED:
            status = get_restored_statuses(lesson=lesson).get(student_id)
            changes[lesson] = AttendanceChange(student, previous, replace(previous, status=status))
    save_student_changes(changes, user=user)


def save_student_changes(
    changes: Mapping[AnnotatedLesson, AttendanceChange], *, user: User
) -> None:
    """Save one student's changes to locked lessons, and answer the reports that they decide."""
    for lesson, change in changes.items():
        save_attendance_changes([change], lesson=lesson, user=user)
    # The move remains the answer to the report of a moved lesson.
    send_excuse_answers(
        {
            lesson: change
            for lesson, change in changes.items()
            if not is_lesson_moved(student=change.student, lesson=lesson)
        }
    )


def check_not_moved(*, student: Student, lesson: Lesson) -> None:
    if is_lesson_moved(student=student, lesson=lesson):
        raise LessonMovedError
