from collections.abc import Sequence
from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone

from codetrail.attendance.alert_rules import (
    ALERT_TYPES,
    SentAlert,
    choose_alert_type,
    get_alert_key_prefix,
    get_missing_alert_key,
    is_alert_outdated,
)
from codetrail.attendance.alert_texts import (
    build_alert_text,
    build_correction_text,
    build_missing_text,
)
from codetrail.attendance.errors import NoGuardianError, StudentNotMissingError
from codetrail.attendance.records import AttendanceChange, is_arrival_overdue
from codetrail.attendance.selectors.alerts import get_sent_alerts
from codetrail.attendance.selectors.cutoff import get_expected_student_ids
from codetrail.attendance.selectors.records import (
    get_student_record,
    is_lesson_cancelled,
    lock_lesson,
)
from codetrail.notifications.models import Notification, NotificationType
from codetrail.notifications.services.creation import (
    GuardianMessage,
    create_notifications,
    notify_guardians,
)
from codetrail.scheduling.models import Lesson
from codetrail.students.selectors.guardians import get_consented_guardian_ids


@transaction.atomic
def send_missing_alert(*, lesson_id: UUID, student_id: UUID) -> None:
    """Alert the guardians, once per lesson, that the student is "Not here yet"."""
    lesson = lock_lesson(lesson_id=lesson_id)
    student, record = get_student_record(lesson_id=lesson.id, student_id=student_id)
    if not get_consented_guardian_ids(student_ids=[student.id]):
        raise NoGuardianError
    is_overdue = record.status is None and is_arrival_overdue(lesson, now=timezone.now())
    if not is_overdue or student.id not in get_expected_student_ids(lesson=lesson):
        raise StudentNotMissingError
    text = build_missing_text(student_name=student.name, lesson=lesson)
    message = GuardianMessage(
        student_id=student.id,
        type=NotificationType.LATE,
        title=text.title,
        body=text.body,
        target=lesson.date.isoformat(),
        idempotency_key=get_missing_alert_key(lesson_id=lesson.id, student_id=student.id),
    )
    notify_guardians([message])


def send_change_alerts(changes: Sequence[AttendanceChange], *, lesson: Lesson) -> None:
    """Send each guardian at most one message per change: a correction, or else a new alert."""
    student_ids = [change.student.id for change in changes]
    guardian_ids = get_consented_guardian_ids(student_ids=student_ids)
    sent_alerts = get_sent_alerts(lesson_id=lesson.id, student_ids=student_ids)
    reporters = set(lesson.absence_reports.values_list("student", "parent"))
    is_cancelled = is_lesson_cancelled(lesson=lesson)
    notifications = [
        _build_notification(
            change,
            lesson=lesson,
            is_cancelled=is_cancelled,
            recipient_id=guardian_id,
            sent_alerts=sent_alerts[change.student.id, guardian_id],
            is_reporter=(change.student.id, guardian_id) in reporters,
        )
        for change in changes
        for guardian_id in guardian_ids[change.student.id]
    ]
    create_notifications([notification for notification in notifications if notification])


def _build_notification(
    change: AttendanceChange,
    *,
    lesson: Lesson,
    is_cancelled: bool,
    recipient_id: UUID,
    sent_alerts: list[SentAlert],
    is_reporter: bool,
) -> Notification | None:
    is_today = lesson.date == lesson.academy.get_local_date()
    alert_type = choose_alert_type(change, is_cancelled=is_cancelled) if is_today else None
    outdated_alerts = [alert for alert in sent_alerts if is_alert_outdated(alert, change)]
    if outdated_alerts:
        text = build_correction_text(change, lesson=lesson)
    elif alert_type:
        text = build_alert_text(alert_type, change, lesson=lesson, is_reporter=is_reporter)
    else:
        return None
    # A correction has the type of the most urgent alert that it corrects, so the same toggle and
    # e-mail fallback apply to it.
    concerned_types = {alert_type, *(alert.type for alert in outdated_alerts)}
    return Notification(
        recipient_id=recipient_id,
        student=change.student,
        type=next(candidate for candidate in ALERT_TYPES if candidate in concerned_types),
        title=text.title,
        body=text.body,
        target=lesson.date.isoformat(),
        # The key needs no deduplication: a repeated write changes no record and so sends no alert.
        idempotency_key=f"{get_alert_key_prefix(lesson.id)}{uuid4()}",
        corrected_keys=[alert.idempotency_key for alert in outdated_alerts] or None,
    )
