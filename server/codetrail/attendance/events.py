from collections.abc import Iterable
from uuid import UUID

from codetrail.accounts.events import emit_to_staff, emit_to_users
from codetrail.accounts.models import User
from codetrail.accounts.selectors.staff import list_staff_ids
from codetrail.attendance.records import AttendanceRecord
from codetrail.attendance.serializers.check_ins import AttendanceRecordSerializer
from codetrail.realtime.events import Event
from codetrail.students.events import emit_for_students


def emit_attendance_changed(records: Iterable[AttendanceRecord], *, academy_id: UUID) -> None:
    payloads = {record.student_id: AttendanceRecordSerializer(record).data for record in records}
    emit_for_students(Event.ATTENDANCE_CHANGED, payloads, academy_id=academy_id)


def emit_absence_report_changed(record: AttendanceRecord, *, parent: User) -> None:
    """Emit `record` to staff and to `parent` only: the other guardians do not see a report."""
    user_ids = [parent.id, *list_staff_ids(academy_id=parent.get_academy().id)]
    payload = AttendanceRecordSerializer(record).data
    emit_to_users(Event.ATTENDANCE_CHANGED, payload, user_ids=user_ids)


def emit_missing_alert_sent(record: AttendanceRecord, *, academy_id: UUID) -> None:
    payload = AttendanceRecordSerializer(record).data
    emit_to_staff(Event.ATTENDANCE_CHANGED, payload, academy_id=academy_id)
