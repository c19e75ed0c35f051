from collections.abc import Sequence
from dataclasses import asdict

from codetrail.accounts.models import User
from codetrail.attendance.events import emit_attendance_changed
from codetrail.attendance.models import Attendance
from codetrail.attendance.records import AttendanceChange, AttendanceRecord
from codetrail.attendance.services.alerts import send_change_alerts
from codetrail.scheduling.models import Lesson

UPDATED_FIELD_NAMES = [
    "status",
    "arrived_at",
    "left_at",
    "note",
    "replaced_status",
    "changed_by",
    "changed_at",
]


def save_changes(
    changes: Sequence[AttendanceChange], *, lesson: Lesson, user: User | None
) -> list[AttendanceRecord]:
    """Write the rows with their alerts and events, and return the records that changed.

    Every attendance write calls this function while it holds the lock of `lesson`.
    """
    effective_changes = [change for change in changes if change.current != change.previous]
    records = [change.current for change in effective_changes]
    if not records:
        return []
    cleared_student_ids = [record.student_id for record in records if record.status is None]
    lesson.attendances.filter(student__in=cleared_student_ids).delete()
    Attendance.objects.bulk_create(
        [Attendance(changed_by=user, **asdict(record)) for record in records if record.status],
        update_conflicts=True,
        unique_fields=["student", "lesson"],
        update_fields=UPDATED_FIELD_NAMES,
    )
    send_change_alerts(effective_changes, lesson=lesson)
    emit_attendance_changed(records, academy_id=lesson.academy_id)
    return records
