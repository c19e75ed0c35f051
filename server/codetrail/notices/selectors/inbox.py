"""A guardian's Notices tab: notices and attendance alerts in one feed, newest first."""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.db.models import QuerySet

from codetrail.accounts.models import User
from codetrail.core.pagination import FeedPagination
from codetrail.notices.models import Notice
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
    return list_notices(user=parent).exclude(id__in=parent.notice_receipts.values("notice_id"))


def list_alerts(*, parent: User) -> QuerySet[Notification]:
    return Notification.objects.filter(recipient=parent, type__in=ALERT_TYPES)


def _list_notice_items(
    *, parent: User, notice_type: str | None, cursor: InboxCursor | None
) -> list[InboxItem]:
    notices = list_notices(user=parent)
    if notice_type is not None:
        notices = notices.filter(type=notice_type)
    if cursor is not None:
        notices = notices.filter(published_at__lte=cursor.timestamp)
        notices = notices.exclude(published_at=cursor.timestamp, id__gte=cursor.id)
    page = list(notices.order_by("-published_at", "-id")[: PAGE_SIZE + 1])
    read_ids = set(
        parent.notice_receipts.filter(notice__in=page).values_list("notice_id", flat=True)
    )
    return [
        InboxItem(InboxCursor(notice.published_at, notice.id), notice.id in read_ids, notice=notice)
        for notice in page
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
