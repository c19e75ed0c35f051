from collections.abc import Sequence
from uuid import UUID

from django.core.files import File
from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404

from codetrail.accounts.models import User
from codetrail.files.quotas import check_unattached_quota
from codetrail.files.services.photos import create_photo
from codetrail.projects.errors import UnavailablePhotoError
from codetrail.projects.events import emit_photo_deleted
from codetrail.projects.models import Project, ProjectPhoto
from codetrail.students.models import Student
from codetrail.students.selectors.photo_consents import check_photos_allowed


@transaction.atomic
def upload_photo(*, uploader: User, student: Student, id: UUID, file: File[bytes]) -> ProjectPhoto:
    check_photos_allowed(student=student)
    unattached_photos = ProjectPhoto.objects.filter(uploader=uploader, project=None)
    check_unattached_quota(unattached_photos.exclude(id=id))
    uploads = student.project_photos.filter(uploader=uploader)
    return create_photo(uploads, id=id, uploader=uploader, file=file, student=student)


@transaction.atomic
def delete_unattached_photo(*, uploader: User, photo_id: UUID) -> None:
    # Lock the row so that a photo that a concurrent request attaches is kept.
    uploads = ProjectPhoto.objects.select_for_update().filter(uploader=uploader, project=None)
    get_object_or_404(uploads, id=photo_id).delete()


def set_photos(*, user: User, project: Project, photo_ids: Sequence[UUID]) -> None:
    """Replace the photos of `project`. An id names one of them or an upload of `user`."""
    # A guardian can have refused since the upload.
    if set(photo_ids) - set(project.photo_ids):
        check_photos_allowed(student=project.student)
    available_photos = project.student.project_photos.filter(
        Q(project=project) | Q(project=None, uploader=user)
    )
    for position, photo_id in enumerate(photo_ids):
        if available_photos.filter(id=photo_id).update(project=project, position=position) == 0:
            raise UnavailablePhotoError
    deleted_count, _ = project.photos.exclude(id__in=photo_ids).delete()
    if deleted_count > 0:
        emit_photo_deleted(project=project)
