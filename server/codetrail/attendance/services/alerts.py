from collections.abc import Sequence
from dataclasses import replace
from functools import partial
from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone

from codetrail.attendance.alert_rules import (
    ALERT_TYPES,
    SentAlert,
    choose_alert_type,
    get_alert_key_prefix,
    get_implied_types,
    get_missing_alert_key,
    get_status_series_key,
    is_alert_outdated,
)
from codetrail.attendance.alert_texts import (
    ANSWER_TITLES,
    ReportAnswer,
    build_alert_text,
    build_correction_text,
    build_missing_text,
    get_report_answer,
)
from codetrail.attendance.errors import NoGuardianError, StudentNotMissingError
from codetrail.attendance.events import emit_missing_alert_sent
from codetrail.attendance.models import AttendanceStatus
from codetrail.attendance.records import AttendanceChange, is_arrival_overdue
from codetrail.attendance.selectors.alerts import (
    AlertRecipient,
    get_alert_recipients,
    get_alertable_student_ids,
)
from codetrail.attendance.selectors.cutoff import get_cutoff_statuses
from codetrail.attendance.selectors.records import get_student_record, lock_lesson
from codetrail.core.row_security import bypass_row_security
from codetrail.notifications.drafts import MessageText, NotificationDraft, TextBuilder
from codetrail.notifications.models import NotificationType
from codetrail.notifications.services.creation import (
    GuardianMessage,
    create_notifications,
    notify_guardians,
)
from codetrail.scheduling.models import Lesson
from codetrail.scheduling.selectors.participants import AnnotatedLesson


@transaction.atomic
def send_missing_alert(*, lesson_id: UUID, student_id: UUID) -> None:
    """Alert the guardians, once per lesson, that the student is "Not here yet"."""
    lesson = lock_lesson(lesson_id=lesson_id)
    student, record = get_student_record(lesson_id=lesson.id, student_id=student_id)
    if student.id not in get_alertable_student_ids(student_ids=[student.id]):
        raise NoGuardianError
    is_overdue = record.status is None and is_arrival_overdue(lesson, now=timezone.now())
    cutoff_status = get_cutoff_statuses(lesson=lesson).get(student.id)
    if not is_overdue or cutoff_status != AttendanceStatus.ABSENT:
        raise StudentNotMissingError
    message = GuardianMessage(
        student_id=student.id,
        type=NotificationType.LATE,
        build_text=partial(build_missing_text, student_name=student.name, lesson=lesson),
        target=lesson.date.isoformat(),
        idempotency_key=get_missing_alert_key(lesson_id=lesson.id, student_id=student.id),
        series_key=get_status_series_key(lesson_id=lesson.id, student_id=student.id),
    )
    notify_guardians([message])
    emit_missing_alert_sent(record, academy_id=lesson.academy_id)


# Several steps need a bypass, and one around them all switches the role only once.
@bypass_row_security(savepoint=False)
def send_change_alerts(changes: Sequence[AttendanceChange], *, lesson: AnnotatedLesson) -> None:
    """Send each guardian at most one message per change: a correction, or else a new alert."""
    student_ids = [change.student.id for change in changes]
    recipients = get_alert_recipients(lesson=lesson, student_ids=student_ids)
    reporters = _get_absence_reporters(changes, lesson)
    drafts = [
        _build_change_alert(
            change,
            recipient,
            lesson=lesson,
            is_reporter=(change.student.id, recipient.id) in reporters,
        )
        for change in changes
        for recipient in recipients[change.student.id]
    ]
    create_notifications([draft for draft in drafts if draft])


def build_alert(
    build_text: TextBuilder,
    *,
    recipient: AlertRecipient,
    lesson: Lesson,
    key_prefix: str,
    outdated_alerts: Sequence[SentAlert],
    alert_type: NotificationType | None = None,
) -> NotificationDraft:
    """Return an alert that is delivered if the toggle of anything that it concerns is on."""
    concerned_types = get_implied_types(alert_type)
    for alert in outdated_alerts:
        concerned_types |= {alert.type, alert.toggle_type}
    sorted_types = [candidate for candidate in ALERT_TYPES if candidate in concerned_types]
    enabled_types = (
        candidate for candidate in sorted_types if candidate not in recipient.disabled_types
    )
    series_key = get_status_series_key(lesson_id=lesson.id, student_id=recipient.student_id)
    # A correction is in no series, because the alert that superseded it could have its toggle off.
    is_in_series = not outdated_alerts and alert_type != NotificationType.DEPARTURE
    return NotificationDraft(
        recipient_id=recipient.id,
        recipient_language=recipient.language,
        student_id=recipient.student_id,
        type=sorted_types[0],
        toggle_type=next(enabled_types, None),
        build_text=build_text,
        target=lesson.date.isoformat(),
        # The key needs no deduplication: a repeated write changes no record and so sends no alert.
        idempotency_key=f"{key_prefix}{uuid4()}",
        corrected_keys=[alert.idempotency_key for alert in outdated_alerts] or None,
        series_key=series_key if is_in_series else "",
    )


def _get_absence_reporters(
    changes: Sequence[AttendanceChange], lesson: Lesson
) -> set[tuple[UUID, UUID]]:
    """Return the student id and guardian id of each report. No arrival's alert mentions one."""
    if all(change.current.arrived_at for change in changes):
        return set()
    return set(lesson.absence_reports.values_list("student", "parent"))


def _build_change_alert(
    change: AttendanceChange,
    recipient: AlertRecipient,
    *,
    lesson: AnnotatedLesson,
    is_reporter: bool,
) -> NotificationDraft | None:
    is_today = lesson.date == lesson.academy.get_local_date()
    alert_type = choose_alert_type(change, is_cancelled=lesson.is_cancelled) if is_today else None
    outdated_alerts = [alert for alert in recipient.sent_alerts if is_alert_outdated(alert, change)]
    # A correction's text refers to an earlier push, which a disabled toggle has suppressed.
    were_all_suppressed = all(
        alert.toggle_type in recipient.disabled_types for alert in outdated_alerts
    )
    if alert_type and were_all_suppressed:
        build_text = partial(
            build_alert_text, alert_type, change, lesson=lesson, is_reporter=is_reporter
        )
    elif outdated_alerts:
        build_text = partial(build_correction_text, change, lesson=lesson)
    else:
        return None
    alert = build_alert(
        build_text,
        recipient=recipient,
        lesson=lesson,
        key_prefix=get_alert_key_prefix(lesson.id),
        outdated_alerts=outdated_alerts,
        alert_type=alert_type,
    )
    if is_reporter and (answer := get_report_answer(change)):
        return _add_report_answer(alert, answer, student_name=change.student.name)
    return alert


def _add_report_answer(
    alert: NotificationDraft, answer: ReportAnswer, *, student_name: str
) -> NotificationDraft:
    """Make `answer` the title of `alert`, which either toggle then delivers."""

    def build_text() -> MessageText:
        return replace(alert.build_text(), title=ANSWER_TITLES[answer] % {"student": student_name})

    toggle_type = alert.toggle_type or NotificationType.ABSENCE_REPORT
    return replace(alert, build_text=build_text, toggle_type=toggle_type)
