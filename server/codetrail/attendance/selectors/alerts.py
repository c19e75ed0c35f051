from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from uuid import UUID

from django.contrib.postgres.aggregates import BoolOr
from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Exists, OuterRef, Q

from codetrail.attendance.alert_rules import SentAlert, get_alert_key_prefix
from codetrail.core.row_security import bypass_row_security
from codetrail.notifications.models import (
    DeliveryStatus,
    Notification,
    NotificationPreference,
    NotificationType,
)
from codetrail.scheduling.models import Lesson
from codetrail.students.models import GuardianLink


@dataclass(frozen=True)
class AlertRecipient:
    """One guardian of one student, with what decides their next alert about a lesson."""

    id: UUID
    student_id: UUID
    language: str
    sent_alerts: list[SentAlert]
    disabled_types: set[str]


# Only a guardian can read their own preferences and notifications.
@bypass_row_security(savepoint=False)
def get_alert_recipients(
    *, lesson: Lesson, student_ids: Collection[UUID]
) -> dict[UUID, list[AlertRecipient]]:
    """Return the consented guardians by student id."""
    disabled_toggles = NotificationPreference.objects.filter(user=OuterRef("parent"), enabled=False)
    links = GuardianLink.objects.filter_consented().filter(student__in=student_ids)
    rows = links.values_list(
        "student", "parent", "parent__language", ArraySubquery(disabled_toggles.values("type"))
    )
    sent_alerts = _get_sent_alerts(lesson_id=lesson.id, student_ids=student_ids)
    recipients: dict[UUID, list[AlertRecipient]] = {student_id: [] for student_id in student_ids}
    for student_id, guardian_id, language, disabled_types in rows:
        recipient = AlertRecipient(
            id=guardian_id,
            student_id=student_id,
            language=language,
            sent_alerts=sent_alerts[student_id, guardian_id],
            disabled_types=set(disabled_types),
        )
        recipients[student_id].append(recipient)
    return recipients


def _get_sent_alerts(
    *, lesson_id: UUID, student_ids: Iterable[UUID]
) -> defaultdict[tuple[UUID | None, UUID], list[SentAlert]]:
    """Return the alerts about a lesson by student id and recipient id."""
    notifications = Notification.objects.filter(
        student__in=student_ids, idempotency_key__startswith=get_alert_key_prefix(lesson_id)
    )
    rows = list(notifications.defer("title", "body"))
    corrected_keys = {(row.recipient_id, key) for row in rows for key in row.corrected_keys or []}
    alerts: defaultdict[tuple[UUID | None, UUID], list[SentAlert]] = defaultdict(list)
    for row in rows:
        is_corrected = (row.recipient_id, row.idempotency_key) in corrected_keys
        alert = SentAlert(row.type, row.toggle_type or row.type, row.idempotency_key, is_corrected)
        alerts[row.student_id, row.recipient_id].append(alert)
    return alerts


def get_alertable_student_ids(*, student_ids: Collection[UUID]) -> set[UUID]:
    """Return the `student_ids` with a consented guardian who gets the "Not here yet" alert."""
    if not student_ids:
        return set()
    disabled_toggles = NotificationPreference.objects.filter(
        user=OuterRef("parent"), type=NotificationType.LATE, enabled=False
    )
    links = GuardianLink.objects.filter_consented().filter(
        ~Exists(disabled_toggles), student__in=student_ids
    )
    with bypass_row_security(savepoint=False):
        return set(links.values_list("student", flat=True))


def get_alert_deliveries(idempotency_keys: Iterable[str]) -> dict[str, bool]:
    """Return, for each key that was used, whether its alert has reached or can reach anyone."""
    notifications = Notification.objects.filter(idempotency_key__in=idempotency_keys)
    is_deliverable = ~Q(delivery_status__in=[DeliveryStatus.SKIPPED, DeliveryStatus.FAILED])
    with bypass_row_security(savepoint=False):
        return dict(
            notifications.values_list("idempotency_key").annotate(
                is_deliverable=BoolOr(is_deliverable)
            )
        )
