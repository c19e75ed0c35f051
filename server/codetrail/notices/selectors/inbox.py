"""A guardian's Notices tab: notices and attendance alerts in one feed, newest first."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import QuerySet

from codetrail.accounts.models import User
from codetrail.core.pagination import Page, build_page, list_rows_after
from codetrail.notices.models import Notice
from codetrail.notices.selectors.notices import list_notices
from codetrail.notifications.models import Notification, NotificationType

ALERT_TYPES = (NotificationType.LATE, NotificationType.ABSENT)
# The value of the type filter that selects all of ALERT_TYPES.
ALERT_FILTER = "alert"


@dataclass(frozen=True)
class InboxItem:
    id: UUID
    timestamp: datetime
    is_read: bool
    notice: Notice | None = None
    alert: Notification | None = None

    def get_sort_key(self) -> tuple[datetime, UUID]:
        return self.timestamp, self.id


def get_inbox_page(*, parent: User, cursor: str, type_filter: str | None = None) -> Page[InboxItem]:
    items = []
    if type_filter != ALERT_FILTER:
        items += _list_notice_items(parent=parent, notice_type=type_filter, cursor=cursor)
    if type_filter in (None, ALERT_FILTER):
        items += _list_alert_items(parent=parent, cursor=cursor)
    items.sort(key=InboxItem.get_sort_key, reverse=True)
    return build_page(items, get_sort_key=InboxItem.get_sort_key)


def count_unread_items(*, parent: User) -> int:
    unread_alerts = list_alerts(parent=parent).filter(read_at=None)
    return list_unread_notices(parent=parent).count() + unread_alerts.count()


def list_unread_notices(*, parent: User) -> QuerySet[Notice]:
    return list_notices(user=parent).exclude(id__in=parent.notice_receipts.values("notice_id"))


def list_alerts(*, parent: User) -> QuerySet[Notification]:
    return Notification.objects.filter(recipient=parent, type__in=ALERT_TYPES)


def _list_notice_items(*, parent: User, notice_type: str | None, cursor: str) -> list[InboxItem]:
    notices = list_notices(user=parent)
    if notice_type is not None:
        notices = notices.filter(type=notice_type)
    rows = list_rows_after(notices, ordering=("-published_at", "-id"), cursor=cursor)
    read_ids = set(
        parent.notice_receipts.filter(notice__in=rows).values_list("notice_id", flat=True)
    )
    return [
        InboxItem(notice.id, notice.published_at, notice.id in read_ids, notice=notice)
        for notice in rows
    ]


def _list_alert_items(*, parent: User, cursor: str) -> list[InboxItem]:
    alerts = list_alerts(parent=parent)
    return [
        InboxItem(alert.id, alert.created_at, alert.read_at is not None, alert=alert)
        for alert in list_rows_after(alerts, ordering=("-created_at", "-id"), cursor=cursor)
    ]
