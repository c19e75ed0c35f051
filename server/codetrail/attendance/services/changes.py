from collections.abc import Sequence
from dataclasses import asdict, replace
from uuid import UUID

from codetrail.accounts.models import User
from codetrail.attendance.coverage import CheckIn, covers_lesson
from codetrail.attendance.events import emit_attendance_changed
from codetrail.attendance.models import Attendance, AttendanceStatus
from codetrail.attendance.records import AttendanceChange, AttendanceRecord
from codetrail.attendance.selectors.cutoff import get_cutoff_statuses
from codetrail.attendance.selectors.records import get_student_record, lock_lesson
from codetrail.attendance.services.alerts import send_change_alerts
from codetrail.realtime.events import batch_events
from codetrail.scheduling.models import Lesson
from codetrail.scheduling.selectors.participants import AnnotatedLesson

UPDATED_FIELD_NAMES = [
    "status",
    "arrived_at",
    "left_at",
    "is_kiosk_arrival",
    "is_kiosk_departure",
    "note",
    "replaced_status",
    "changed_by",
    "changed_at",
]


def save_attendance_changes(
    changes: Sequence[AttendanceChange], *, lesson: AnnotatedLesson, user: User | None
) -> list[AttendanceRecord]:
    """Write the rows with their alerts and events, and return the records that changed.

    Every attendance write calls this, with a `lesson` from `lock_lesson` or `lock_lessons`.
    """
    effective_changes = [change for change in changes if change.current != change.previous]
    records = [change.current for change in effective_changes]
    if not records:
        return []
    if cleared_student_ids := [record.student_id for record in records if record.status is None]:
        lesson.attendances.filter(student__in=cleared_student_ids).delete()
    Attendance.objects.bulk_create(
        [
            Attendance(date=lesson.date, changed_by=user, **asdict(record))
            for record in records
            if record.status
        ],
        update_conflicts=True,
        unique_fields=["student", "lesson"],
        update_fields=UPDATED_FIELD_NAMES,
    )
    with batch_events():
        send_change_alerts(effective_changes, lesson=lesson)
        emit_attendance_changed(records, academy_id=lesson.academy_id)
    _update_covered_lessons(effective_changes, lesson)
    return records


def _update_covered_lessons(changes: Sequence[AttendanceChange], lesson: Lesson) -> None:
    """Revise the cutoff job's rows for the lessons that `changes` start or stop covering."""
    changes_by_student_id = {change.student.id: change for change in changes}
    cutoff_rows = Attendance.objects.filter(
        student__in=changes_by_student_id,
        date=lesson.date,
        status__in=[AttendanceStatus.PRESENT, AttendanceStatus.ABSENT],
        arrived_at=None,
        changed_by=None,
    ).exclude(lesson=lesson)
    for row in cutoff_rows.select_related("lesson").order_by("lesson__starts_at", "lesson"):
        change = changes_by_student_id[row.student_id]
        was_covered = _is_covered(row.lesson, record=change.previous, record_lesson=lesson)
        if was_covered != _is_covered(row.lesson, record=change.current, record_lesson=lesson):
            _repeat_cutoff(lesson_id=row.lesson_id, student_id=row.student_id)


def _is_covered(lesson: Lesson, *, record: AttendanceRecord, record_lesson: Lesson) -> bool:
    if record.arrived_at is None:
        return False
    check_in = CheckIn(record_lesson, record.status, record.arrived_at, record.left_at)
    return covers_lesson(check_in, lesson)


def _repeat_cutoff(*, lesson_id: UUID, student_id: UUID) -> None:
    lesson = lock_lesson(lesson_id=lesson_id)
    student, record = get_student_record(lesson_id=lesson_id, student_id=student_id)
    status = get_cutoff_statuses(lesson=lesson).get(student_id)
    if status and record.arrived_at is None:
        change = AttendanceChange(student, record, replace(record, status=status))
        save_attendance_changes([change], lesson=lesson, user=None)
