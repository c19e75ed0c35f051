from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from codetrail.accounts.models import User
from codetrail.files.links import LinkKind, authenticate_link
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


@transaction.atomic
def get_linked_attachment(*, token: str) -> Attachment:
    """Return the attachment of `token`, if the user who requested the link may still read it."""
    signed_link = authenticate_link(kind=LinkKind.ATTACHMENT, token=token)
    return get_object_or_404(Attachment, id=signed_link.resource_id)
