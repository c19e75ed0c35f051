"""A guardian's Notices tab: notices, alerts and other messages in one feed, newest first."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Q, QuerySet

from codetrail.accounts.models import User
from codetrail.core.pagination import Page, PageRequest, build_page, list_rows_after
from codetrail.notices.models import Notice, NoticeType
from codetrail.notices.selectors.notices import list_notices
from codetrail.notifications.models import Notification, NotificationType
from codetrail.timetable.changes import MESSAGE_KEY_PREFIX

ALERT_TYPES = (NotificationType.LATE, NotificationType.ABSENT, NotificationType.ABSENCE_REPORT)
# By value of the type filter, the notifications that the inbox lists.
NOTIFICATION_FILTERS = {
    "alert": Q(type__in=[*ALERT_TYPES, NotificationType.COURSE_COMPLETION]),
    "timetable": Q(idempotency_key__startswith=MESSAGE_KEY_PREFIX),
}
# A timetable message that announces a notice. The unfiltered inbox lists only the notice.
IS_NOTICE_ANNOUNCEMENT = Q(type__in=NoticeType.values) & ~Q(target="")


@dataclass(frozen=True)
class InboxItem:
    id: UUID
    timestamp: datetime
    is_read: bool
    notice: Notice | None = None
    alert: Notification | None = None
    timetable_message: Notification | None = None
    completion_message: Notification | None = None

    def get_sort_key(self) -> tuple[datetime, UUID]:
        return self.timestamp, self.id


def get_inbox_page(
    *, parent: User, page_request: PageRequest, type_filter: str | None = None
) -> Page[InboxItem]:
    items = []
    if type_filter not in NOTIFICATION_FILTERS:
        items += _list_notice_items(
            parent=parent, notice_type=type_filter, page_request=page_request
        )
    if type_filter is None or type_filter in NOTIFICATION_FILTERS:
        items += _list_notification_items(
            parent=parent, type_filter=type_filter, page_request=page_request
        )
    items.sort(key=InboxItem.get_sort_key, reverse=True)
    return build_page(items, page_request=page_request, get_sort_key=InboxItem.get_sort_key)


def count_unread_items(*, parent: User) -> int:
    unread_alerts = list_alerts(parent=parent).filter(read_at=None)
    return list_unread_notices(parent=parent).count() + unread_alerts.count()


def list_unread_notices(*, parent: User) -> QuerySet[Notice]:
    return list_notices(user=parent).exclude(id__in=parent.notice_receipts.values("notice_id"))


def list_alerts(*, parent: User) -> QuerySet[Notification]:
    """Return the notifications that the inbox lists."""
    is_listed = NOTIFICATION_FILTERS["alert"] | NOTIFICATION_FILTERS["timetable"]
    return Notification.objects.filter(is_listed, recipient=parent)


def _list_notice_items(
    *, parent: User, notice_type: str | None, page_request: PageRequest
) -> list[InboxItem]:
    notices = list_notices(user=parent)
    if notice_type is not None:
        notices = notices.filter(type=notice_type)
    rows = list_rows_after(notices, ordering=("-published_at", "-id"), page_request=page_request)
    read_ids = set(
        parent.notice_receipts.filter(notice__in=rows).values_list("notice_id", flat=True)
    )
    return [
        InboxItem(notice.id, notice.published_at, notice.id in read_ids, notice=notice)
        for notice in rows
    ]


def _list_notification_items(
    *, parent: User, type_filter: str | None, page_request: PageRequest
) -> list[InboxItem]:
    notifications = list_alerts(parent=parent)
    if type_filter is None:
        notifications = notifications.exclude(IS_NOTICE_ANNOUNCEMENT)
    else:
        notifications = notifications.filter(NOTIFICATION_FILTERS[type_filter])
    rows = list_rows_after(
        notifications, ordering=("-created_at", "-id"), page_request=page_request
    )
    return [_build_notification_item(row) for row in rows]


def _build_notification_item(row: Notification) -> InboxItem:
    is_read = row.read_at is not None
    if row.idempotency_key.startswith(MESSAGE_KEY_PREFIX):
        return InboxItem(row.id, row.created_at, is_read, timetable_message=row)
    if row.type == NotificationType.COURSE_COMPLETION:
        return InboxItem(row.id, row.created_at, is_read, completion_message=row)
    return InboxItem(row.id, row.created_at, is_read, alert=row)
