from typing import TypeVar
from uuid import UUID

from django.core.files import File
from django.db import transaction
from django.db.models import QuerySet

from codetrail.accounts.models import User
from codetrail.core.client_ids import get_or_create_by_id
from codetrail.files.images import reencode_photo
from codetrail.files.models import StoredPhoto
from codetrail.files.quotas import check_academy_quota
from codetrail.files.storage import write_files

_Photo = TypeVar("_Photo", bound=StoredPhoto)


@transaction.atomic
def create_photo(
    photos: QuerySet[_Photo], *, id: UUID, uploader: User, file: File[bytes], **values: object
) -> _Photo:
    """Store `file` as a new row with `values`. A retry returns the row of `photos` with `id`."""
    encoded = reencode_photo(file.read())
    photo, is_created = get_or_create_by_id(
        photos,
        id=id,
        academy=uploader.get_academy(),
        uploader=uploader,
        size=len(encoded.content) + len(encoded.thumbnail_content),
        width=encoded.width,
        height=encoded.height,
        **values,
    )
    if is_created:
        check_academy_quota(academy_id=photo.academy_id)
        contents = {
            photo.storage_key: encoded.content,
            photo.thumbnail_storage_key: encoded.thumbnail_content,
        }
        write_files(photo, contents)
    return photo
