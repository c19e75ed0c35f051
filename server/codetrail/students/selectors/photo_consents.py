"""When staff may add photos: some guardian has agreed, and none has refused or withdrawn."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from codetrail.students.errors import PhotoConsentMissingError, PhotoConsentRefusedError
from codetrail.students.models import (
    ConsentStatus,
    GuardianLink,
    PhotoConsentStatus,
    PhotoPermission,
    Student,
)


def get_photo_permissions(*, student_ids: Collection[UUID]) -> dict[UUID, PhotoPermission]:
    links = GuardianLink.objects.filter(student__in=student_ids)
    links_by_student_id = defaultdict(list)
    for link in links.annotate_consent_status().annotate_photo_consent_status().only("student"):
        links_by_student_id[link.student_id].append(link)
    return {
        student_id: calculate_photo_permission(links_by_student_id[student_id])
        for student_id in student_ids
    }


def calculate_photo_permission(links: Sequence[GuardianLink]) -> PhotoPermission:
    """`links` are all those of one student, annotated with the status of both consents."""
    if any(_has_refused(link) for link in links):
        return PhotoPermission.REFUSED
    if any(link.photo_consent_status == PhotoConsentStatus.AGREED for link in links):
        return PhotoPermission.ALLOWED
    return PhotoPermission.NOT_AGREED


def check_photos_allowed(*, student: Student) -> None:
    permission = get_photo_permissions(student_ids=[student.id])[student.id]
    if permission == PhotoPermission.REFUSED:
        raise PhotoConsentRefusedError(student_name=student.name)
    if permission == PhotoPermission.NOT_AGREED:
        raise PhotoConsentMissingError(student_name=student.name)


def _has_refused(link: GuardianLink) -> bool:
    if link.consent_status == ConsentStatus.WITHDRAWN:
        return True
    return link.photo_consent_status in (PhotoConsentStatus.REFUSED, PhotoConsentStatus.WITHDRAWN)
