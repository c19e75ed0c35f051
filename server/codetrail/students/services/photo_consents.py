from django.db import transaction
from django.utils import timezone

from codetrail.students.errors import InactiveConsentError
from codetrail.students.events import emit_access_changed
from codetrail.students.models import (
    Consent,
    GuardianLink,
    PhotoConsent,
    PhotoConsentAnswer,
    PhotoConsentQuerySet,
    PhotoConsentStatus,
)


@transaction.atomic
def answer_photo_consent(
    *, link: GuardianLink, answer: str, text_version: int, text_language: str
) -> None:
    """Record the `answer` of the guardian of `link`, whose general consent must be active."""
    consents = Consent.objects.filter(student_id=link.student_id, parent_id=link.parent_id)
    # Lock the row so that this guardian's concurrent answers and withdrawal run one at a time.
    if consents.filter_active().select_for_update().first() is None:
        raise InactiveConsentError
    current = _select_current(link).first()
    current_status = current.status if current else PhotoConsentStatus.UNASKED
    status = _calculate_status(current_status, answer)
    if status != current_status:
        _replace_status(link, status=status, text_version=text_version, text_language=text_language)
        emit_access_changed(link=link)


def withdraw_photo_consent(*, link: GuardianLink) -> None:
    agreement = _select_current(link).filter(status=PhotoConsentStatus.AGREED).first()
    if agreement is not None:
        _replace_status(
            link,
            status=PhotoConsentStatus.WITHDRAWN,
            text_version=agreement.text_version,
            text_language=agreement.text_language,
        )


def end_photo_consent(*, link: GuardianLink) -> None:
    """Keep the guardian's current answer only as a record."""
    _select_current(link).update(ended_at=timezone.now())


def _calculate_status(current_status: str, answer: str) -> str:
    match answer, current_status:
        case PhotoConsentAnswer.AGREE, _:
            return PhotoConsentStatus.AGREED
        case PhotoConsentAnswer.REFUSE, PhotoConsentStatus.AGREED | PhotoConsentStatus.WITHDRAWN:
            return PhotoConsentStatus.WITHDRAWN
        case PhotoConsentAnswer.REFUSE, _:
            return PhotoConsentStatus.REFUSED
        case PhotoConsentAnswer.SKIP, PhotoConsentStatus.UNASKED:
            return PhotoConsentStatus.UNDECIDED
    # A skip on an outdated screen keeps the answer that another phone gave.
    return current_status


def _replace_status(
    link: GuardianLink, *, status: str, text_version: int, text_language: str
) -> None:
    end_photo_consent(link=link)
    PhotoConsent.objects.create(
        student_id=link.student_id,
        parent_id=link.parent_id,
        status=status,
        text_version=text_version,
        text_language=text_language,
    )


def _select_current(link: GuardianLink) -> PhotoConsentQuerySet:
    photo_consents = PhotoConsent.objects.filter_current()
    return photo_consents.filter(student_id=link.student_id, parent_id=link.parent_id)
