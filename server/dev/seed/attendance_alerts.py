from datetime import timedelta

from codetrail.accounts.models import Academy, User
from codetrail.attendance.alert_rules import get_alert_key_prefix
from codetrail.attendance.alert_texts import build_alert_text
from codetrail.attendance.models import Attendance, AttendanceStatus
from codetrail.attendance.records import AttendanceChange, AttendanceRecord
from codetrail.notifications.models import Notification, NotificationType
from dev.seed.logins import PARENT_EMAIL

ALERT_HISTORY_DURATION = timedelta(days=30)


def seed_attendance_alerts(*, academy: Academy) -> None:
    """Store, as already read, the seeded parent's alerts for recent late and absent days."""
    parent = academy.users.get(email=PARENT_EMAIL)
    attendances = Attendance.objects.filter(
        student__guardian_links__parent=parent,
        status__in=[AttendanceStatus.LATE, AttendanceStatus.ABSENT],
        lesson__date__gte=academy.get_local_date() - ALERT_HISTORY_DURATION,
    )
    Notification.objects.bulk_create(_build_alert(parent, attendance) for attendance in attendances)


def _build_alert(parent: User, attendance: Attendance) -> Notification:
    student, lesson = attendance.student, attendance.lesson
    alert_type = NotificationType(attendance.status)
    change = AttendanceChange(
        student=student,
        previous=AttendanceRecord(student.id, lesson.id),
        current=AttendanceRecord(student.id, lesson.id, attendance.status, attendance.arrived_at),
    )
    text = build_alert_text(alert_type, change, lesson=lesson, is_reporter=False)
    sent_at = attendance.arrived_at or lesson.ends_at
    return Notification(
        recipient=parent,
        student=student,
        type=alert_type,
        title=text.title,
        body=text.body,
        target=lesson.date.isoformat(),
        idempotency_key=f"{get_alert_key_prefix(lesson.id)}{attendance.id}",
        created_at=sent_at,
        read_at=sent_at,
    )
