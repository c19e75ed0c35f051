from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from codetrail.accounts.models import User
from codetrail.core.row_security import bypass_row_security
from codetrail.files.links import get_linked_file_id
from codetrail.notices.models import Attachment, Notice


def list_notices(*, user: User) -> QuerySet[Notice]:
    """Return the academy's notices, which row security limits to those that `user` may read."""
    return (
        Notice.objects.filter(academy=user.get_academy())
        .select_related("lesson", "author", "course_class")
        .prefetch_related("attachments")
    )


def get_notice(*, user: User, notice_id: UUID) -> Notice:
    return get_object_or_404(list_notices(user=user), id=notice_id)


def get_linked_attachment(*, token: str) -> Attachment:
    attachment_id = get_linked_file_id(token=token)
    with bypass_row_security():
        return get_object_or_404(Attachment, id=attachment_id)
