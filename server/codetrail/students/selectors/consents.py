"""The "Consent missing" badge: no consent is active, or a linked guardian has withdrawn."""

from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from codetrail.accounts.models import Academy
from codetrail.students.models import Consent, ConsentStatus, GuardianLink, Student


def get_consent_missing_ids(*, academy: Academy) -> set[UUID]:
    students = _filter_consent_missing(academy.students.filter(archived=False))
    return set(students.values_list("id", flat=True))


def is_consent_missing(*, student: Student) -> bool:
    return _filter_consent_missing(Student.objects.filter(id=student.id)).exists()


def _filter_consent_missing(students: QuerySet[Student]) -> QuerySet[Student]:
    active_consents = Consent.objects.filter_active().filter(student=OuterRef("id"))
    links = GuardianLink.objects.filter(student=OuterRef("id"))
    withdrawn_links = links.filter_consent_status(ConsentStatus.WITHDRAWN)
    return students.filter(~Exists(active_consents) | Exists(withdrawn_links))
