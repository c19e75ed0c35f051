from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from codetrail.attendance.alert_rules import SentAlert, get_alert_key_prefix
from codetrail.core.row_security import bypass_row_security
from codetrail.notifications.models import Notification


def get_sent_alerts(
    *, lesson_id: UUID, student_ids: Iterable[UUID]
) -> defaultdict[tuple[UUID | None, UUID], list[SentAlert]]:
    """Return the alerts about a lesson by student id and recipient id."""
    notifications = Notification.objects.filter(
        student__in=student_ids, idempotency_key__startswith=get_alert_key_prefix(lesson_id)
    )
    # Only its recipient can read a notification.
    with bypass_row_security():
        rows = list(notifications.values_list("student", "recipient", "type", "idempotency_key"))
    alerts: defaultdict[tuple[UUID | None, UUID], list[SentAlert]] = defaultdict(list)
    for student_id, recipient_id, alert_type, idempotency_key in rows:
        alerts[student_id, recipient_id].append(SentAlert(alert_type, idempotency_key))
    return alerts


def filter_sent_keys(idempotency_keys: Iterable[str]) -> set[str]:
    notifications = Notification.objects.filter(idempotency_key__in=idempotency_keys)
    with bypass_row_security():
        return set(notifications.values_list("idempotency_key", flat=True))
