"""A guardian's Notices tab: notices and attendance alerts in one feed, newest first."""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from codetrail.accounts.models import User
from codetrail.core.pagination import FeedPagination
from codetrail.notices.models import Notice, NoticeReceipt
from codetrail.notices.selectors.notices import list_notices
from codetrail.notifications.models import Notification, NotificationType

ALERT_TYPES = (NotificationType.LATE, NotificationType.ABSENT)
# The value of the type filter that selects all of ALERT_TYPES.
ALERT_FILTER = "alert"
PAGE_SIZE = FeedPagination.page_size


class InboxCursor(NamedTuple):
    """The sort key of an item."""

    timestamp: datetime
    id: UUID


@dataclass(frozen=True)
class InboxItem:
    cursor: InboxCursor
    is_read: bool
    notice: Notice | None = None
    alert: Notification | None = None


@dataclass(frozen=True)
class InboxPage:
    results: list[InboxItem]
    next_cursor: InboxCursor | None


def get_inbox_page(
    *, parent: User, type_filter: str | None = None, cursor: InboxCursor | None = None
) -> InboxPage:
    items = []
    if type_filter != ALERT_FILTER:
        items += _list_notice_items(parent=parent, notice_type=type_filter, cursor=cursor)
    if type_filter in (None, ALERT_FILTER):
        items += _list_alert_items(parent=parent, cursor=cursor)
    items.sort(key=lambda item: item.cursor, reverse=True)
    results = items[:PAGE_SIZE]
    return InboxPage(results, next_cursor=results[-1].cursor if len(items) > PAGE_SIZE else None)


def count_unread_items(*, parent: User) -> int:
    unread_alerts = list_alerts(parent=parent).filter(read_at=None)
    return list_unread_notices(parent=parent).count() + unread_alerts.count()


def list_unread_notices(*, parent: User) -> QuerySet[Notice]:
    return list_notices(user=parent).exclude(receipts__parent=parent)


def list_alerts(*, parent: User) -> QuerySet[Notification]:
    return Notification.objects.filter(recipient=parent, type__in=ALERT_TYPES)


def _list_notice_items(
    *, parent: User, notice_type: str | None, cursor: InboxCursor | None
) -> list[InboxItem]:
    receipts = NoticeReceipt.objects.filter(notice=OuterRef("id"), parent=parent)
    notices = list_notices(user=parent).annotate(is_read=Exists(receipts))
    if notice_type is not None:
        notices = notices.filter(type=notice_type)
    if cursor is not None:
        notices = notices.filter(published_at__lte=cursor.timestamp)
        notices = notices.exclude(published_at=cursor.timestamp, id__gte=cursor.id)
    return [
        InboxItem(InboxCursor(notice.published_at, notice.id), notice.is_read, notice=notice)
        for notice in notices.order_by("-published_at", "-id")[: PAGE_SIZE + 1]
    ]


def _list_alert_items(*, parent: User, cursor: InboxCursor | None) -> list[InboxItem]:
    alerts = list_alerts(parent=parent)
    if cursor is not None:
        alerts = alerts.filter(created_at__lte=cursor.timestamp)
        alerts = alerts.exclude(created_at=cursor.timestamp, id__gte=cursor.id)
    return [
        InboxItem(InboxCursor(alert.created_at, alert.id), alert.read_at is not None, alert=alert)
        for alert in alerts.order_by("-created_at", "-id")[: PAGE_SIZE + 1]
    ]
