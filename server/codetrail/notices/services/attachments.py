from collections.abc import Sequence
from uuid import UUID

from django.core.files import File
from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from codetrail.accounts.models import User
from codetrail.core.client_ids import get_or_create_by_id
from codetrail.core.errors import InvalidInputError
from codetrail.files.content_types import detect_content_type
from codetrail.files.quotas import check_academy_quota, check_unattached_quota
from codetrail.files.storage import write_files
from codetrail.notices.models import Attachment, Notice


@transaction.atomic
def create_attachment(*, uploader: User, id: UUID, name: str, file: File[bytes]) -> Attachment:
    content = file.read()
    attachment, is_created = get_or_create_by_id(
        Attachment.objects.filter(uploader=uploader),
        id=id,
        academy=uploader.get_academy(),
        uploader=uploader,
        # The storage key is the id, because `name` can identify a child.
        file=f"attachments/{id}",
        name=name,
        size=len(content),
        content_type=detect_content_type(content),
    )
    if is_created:
        check_academy_quota(academy_id=attachment.academy_id)
        check_unattached_quota(Attachment.objects.filter(uploader=uploader, notice=None))
        write_files(attachment, {attachment.storage_key: content})
    return attachment


@transaction.atomic
def delete_unattached_upload(*, uploader: User, attachment_id: UUID) -> None:
    # Lock the row so that a file that a concurrent request attaches is kept.
    uploads = Attachment.objects.select_for_update().filter(uploader=uploader, notice=None)
    get_object_or_404(uploads, id=attachment_id).delete()


def set_attachments(*, user: User, notice: Notice, attachment_ids: Sequence[UUID]) -> None:
    """Replace the files of `notice`. An id names one of them or an unattached upload of `user`."""
    is_available = Q(notice=notice) | Q(notice=None, uploader=user)
    for position, attachment_id in enumerate(attachment_ids):
        attachments = Attachment.objects.filter(is_available, id=attachment_id)
        if attachments.update(notice=notice, position=position) == 0:
            message = _(
                "A file is no longer available. Remove the new files and attach them again."
            )
            raise InvalidInputError(fields={"attachment_ids": message})
    notice.attachments.exclude(id__in=attachment_ids).delete()
