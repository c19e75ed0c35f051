from collections import defaultdict
from functools import partial
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from codetrail.attendance.alert_rules import (
    SentAlert,
    get_alert_key_prefix,
    get_closure_key_prefix,
    get_missing_alert_key,
)
from codetrail.attendance.alert_texts import build_closure_correction_text
from codetrail.attendance.models import AttendanceStatus
from codetrail.attendance.selectors.alerts import AlertRecipient, get_alert_recipients
from codetrail.attendance.selectors.rosters import RosterEntry, list_roster_entries
from codetrail.attendance.services.alerts import build_alert
from codetrail.notifications.drafts import NotificationDraft
from codetrail.notifications.services.creation import create_notifications
from codetrail.scheduling.models import Lesson
from codetrail.students.models import Student


def correct_absent_alerts(*, lessons: QuerySet[Lesson]) -> set[UUID]:
    """Correct the alerts that closing or reopening `lessons` made untrue. Repeating it is safe.

    Return the ids of the guardians who get a correction.
    """
    entries_by_lesson: defaultdict[Lesson, list[RosterEntry]] = defaultdict(list)
    for entry in list_roster_entries(lessons=lessons.filter(starts_at__lte=timezone.now())):
        if entry.record.status in (None, AttendanceStatus.ABSENT):
            entries_by_lesson[entry.lesson].append(entry)
    corrections = [
        correction
        for lesson, entries in entries_by_lesson.items()
        for correction in _build_corrections(lesson, entries)
    ]
    create_notifications(corrections)
    return {correction.recipient_id for correction in corrections}


def _build_corrections(lesson: Lesson, entries: list[RosterEntry]) -> list[NotificationDraft]:
    students = Student.objects.in_bulk([entry.student_id for entry in entries])
    recipients = get_alert_recipients(lesson=lesson, student_ids=students.keys())
    corrections = []
    for entry in entries:
        build_text = partial(
            build_closure_correction_text,
            student_name=students[entry.student_id].name,
            lesson=lesson,
            is_cancelled=entry.is_cancelled,
        )
        get_key_prefix = get_closure_key_prefix if entry.is_cancelled else get_alert_key_prefix
        for recipient in recipients[entry.student_id]:
            if outdated_alerts := _list_outdated_alerts(recipient, entry):
                correction = build_alert(
                    build_text,
                    recipient=recipient,
                    lesson=lesson,
                    key_prefix=get_key_prefix(lesson.id),
                    outdated_alerts=outdated_alerts,
                )
                corrections.append(correction)
    return corrections


def _list_outdated_alerts(recipient: AlertRecipient, entry: RosterEntry) -> list[SentAlert]:
    """Return every alert of `recipient` if an uncorrected one is untrue, so any toggle applies."""
    current_alerts = [alert for alert in recipient.sent_alerts if not alert.is_corrected]
    if any(_is_outdated(alert, entry) for alert in current_alerts):
        return recipient.sent_alerts
    return []


def _is_outdated(alert: SentAlert, entry: RosterEntry) -> bool:
    is_absent = entry.record.status == AttendanceStatus.ABSENT
    if alert.idempotency_key.startswith(get_closure_key_prefix(entry.lesson.id)):
        return is_absent and not entry.is_cancelled
    missing_key = get_missing_alert_key(lesson_id=entry.lesson.id, student_id=entry.student_id)
    return entry.is_cancelled and (is_absent or alert.idempotency_key == missing_key)
