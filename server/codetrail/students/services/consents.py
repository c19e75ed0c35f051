from typing import TypedDict

from django.db import transaction

from codetrail.students.events import emit_access_changed
from codetrail.students.models import Consent, GuardianLink
from codetrail.students.services.photo_consents import answer_photo_consent


class PhotoConsentInput(TypedDict):
    answer: str
    text_version: int
    text_language: str


@transaction.atomic
def grant_consent(
    *,
    link: GuardianLink,
    guardian_name: str,
    text_version: int,
    text_language: str,
    photo_consent: PhotoConsentInput | None = None,
) -> None:
    """Record the consent of the guardian of `link`, unless it is already active."""
    Consent.objects.get_or_create(
        student_id=link.student_id,
        parent_id=link.parent_id,
        withdrawn_at=None,
        defaults={
            "guardian_name": guardian_name,
            "text_version": text_version,
            "text_language": text_language,
        },
    )
    if photo_consent is not None:
        answer_photo_consent(link=link, **photo_consent)
    if not link.parent.display_name:
        link.parent.display_name = guardian_name
        link.parent.save(update_fields=["display_name"])
    emit_access_changed(link=link)
