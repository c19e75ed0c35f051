from collections.abc import Sequence
from uuid import UUID

from django.core.files import File
from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404

from codetrail.accounts.models import User
from codetrail.core.advisory_locks import acquire_transaction_lock
from codetrail.core.client_ids import get_or_create_by_id
from codetrail.core.errors import InvalidInputError
from codetrail.files.content_types import SIGNATURE_SIZE, detect_content_type
from codetrail.files.quotas import check_academy_quota, check_unattached_quota
from codetrail.files.storage import store_file
from codetrail.notices.models import Attachment, Notice


@transaction.atomic
def create_attachment(*, uploader: User, id: UUID, name: str, file: File[bytes]) -> Attachment:
    attachment, is_created = get_or_create_by_id(
        Attachment.objects.filter(uploader=uploader),
        id=id,
        academy=uploader.get_academy(),
        uploader=uploader,
        # The storage key is the id, because `name` can identify a child.
        file=f"attachments/{id}",
        name=name,
        size=file.size,
        content_type=detect_content_type(file.read(SIGNATURE_SIZE)),
    )
    if is_created:
        _check_quotas(uploader)
        store_file(key=str(attachment.file), content=file)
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
            message = "A file is no longer available. Remove the new files and attach them again."
            raise InvalidInputError(fields={"attachment_ids": message})
    notice.attachments.exclude(id__in=attachment_ids).delete()


def delete_stored_file(*, instance: Attachment, **kwargs: object) -> None:
    """`post_delete` receiver. It waits for the commit, because a rollback restores the row."""

    def delete_file() -> None:
        instance.file.delete(save=False)

    transaction.on_commit(delete_file, robust=True)


def _check_quotas(uploader: User) -> None:
    # Lock so that a concurrent upload counts this one.
    acquire_transaction_lock(f"uploads:{uploader.academy_id}")
    attachments = Attachment.objects.filter(academy=uploader.get_academy())
    check_academy_quota(attachments)
    check_unattached_quota(attachments.filter(uploader=uploader, notice=None))
