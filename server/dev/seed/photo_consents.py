from codetrail.accounts.models import Academy
from codetrail.students.models import GuardianLink, PhotoConsent, PhotoConsentStatus

UNASKED_STUDENT_NAME = "Sofia Jang"
REFUSED_STUDENT_NAME = "Leo Kim"


def seed_photo_consents(*, academy: Academy) -> None:
    links = GuardianLink.objects.filter(student__academy=academy).select_related("student")
    PhotoConsent.objects.bulk_create(
        _build_photo_consent(link) for link in links if link.student.name != UNASKED_STUDENT_NAME
    )


def _build_photo_consent(link: GuardianLink) -> PhotoConsent:
    is_refused = link.student.name == REFUSED_STUDENT_NAME
    return PhotoConsent(
        student=link.student,
        parent_id=link.parent_id,
        status=PhotoConsentStatus.REFUSED if is_refused else PhotoConsentStatus.AGREED,
        text_version=1,
        answered_at=link.created_at,
    )
