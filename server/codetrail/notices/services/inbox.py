from uuid import UUID

from django.utils import timezone

from codetrail.accounts.models import User
from codetrail.core.errors import NotFoundError
from codetrail.notices.events import emit_readership_changed
from codetrail.notices.models import Notice, NoticeReceipt
from codetrail.notices.selectors.inbox import list_alerts, list_unread_notices


def mark_notice_read(*, parent: User, notice: Notice) -> None:
    _, is_created = NoticeReceipt.objects.get_or_create(notice=notice, parent=parent)
    if is_created:
        emit_readership_changed(parent=parent)


def mark_alert_read(*, parent: User, alert_id: UUID) -> None:
    updated_count = list_alerts(parent=parent).filter(id=alert_id).update(read_at=timezone.now())
    if updated_count == 0:
        raise NotFoundError


def mark_inbox_read(*, parent: User) -> None:
    notice_ids = list_unread_notices(parent=parent).values_list("id", flat=True)
    receipts = [NoticeReceipt(notice_id=notice_id, parent=parent) for notice_id in notice_ids]
    NoticeReceipt.objects.bulk_create(receipts, ignore_conflicts=True)
    if receipts:
        emit_readership_changed(parent=parent)
    list_alerts(parent=parent).filter(read_at=None).update(read_at=timezone.now())
