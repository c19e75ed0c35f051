from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from itertools import chain
from uuid import UUID

from django.contrib.postgres.aggregates import BoolOr
from django.db.models import Q

from codetrail.attendance.alert_rules import SentAlert, get_alert_key_prefix
from codetrail.core.row_security import bypass_row_security
from codetrail.notifications.models import DeliveryStatus, Notification
from codetrail.notifications.selectors import get_disabled_types
from codetrail.scheduling.models import Lesson
from codetrail.students.selectors.guardians import get_consented_guardian_ids


@dataclass(frozen=True)
class AlertRecipient:
    """One guardian of one student, with what decides their next alert about a lesson."""

    id: UUID
    student_id: UUID
    sent_alerts: list[SentAlert]
    disabled_types: set[str]


def get_alert_recipients(
    *, lesson: Lesson, student_ids: Collection[UUID]
) -> dict[UUID, list[AlertRecipient]]:
    """Return the consented guardians by student id."""
    guardian_ids = get_consented_guardian_ids(student_ids=student_ids)
    disabled_types = get_disabled_types(user_ids=chain.from_iterable(guardian_ids.values()))
    sent_alerts = _get_sent_alerts(lesson_id=lesson.id, student_ids=student_ids)
    return {
        student_id: [
            AlertRecipient(
                id=guardian_id,
                student_id=student_id,
                sent_alerts=sent_alerts[student_id, guardian_id],
                disabled_types=disabled_types[guardian_id],
            )
            for guardian_id in guardian_ids[student_id]
        ]
        for student_id in student_ids
    }


def _get_sent_alerts(
    *, lesson_id: UUID, student_ids: Iterable[UUID]
) -> defaultdict[tuple[UUID | None, UUID], list[SentAlert]]:
    """Return the alerts about a lesson by student id and recipient id."""
    notifications = Notification.objects.filter(
        student__in=student_ids, idempotency_key__startswith=get_alert_key_prefix(lesson_id)
    )
    # Only its recipient can read a notification.
    with bypass_row_security(savepoint=False):
        rows = list(notifications.defer("title", "body"))
    corrected_keys = {(row.recipient_id, key) for row in rows for key in row.corrected_keys or []}
    alerts: defaultdict[tuple[UUID | None, UUID], list[SentAlert]] = defaultdict(list)
    for row in rows:
        is_corrected = (row.recipient_id, row.idempotency_key) in corrected_keys
        alert = SentAlert(row.type, row.toggle_type or row.type, row.idempotency_key, is_corrected)
        alerts[row.student_id, row.recipient_id].append(alert)
    return alerts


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
