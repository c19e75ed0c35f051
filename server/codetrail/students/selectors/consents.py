"""The "Consent missing" badge: no consent is active, or a linked guardian has withdrawn."""

from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from codetrail.accounts.models import Academy
from codetrail.students.models import Consent, GuardianLink, Student


def get_consent_missing_ids(*, academy: Academy) -> set[UUID]:
    return _find_consent_missing_ids(academy.students.filter(archived=False))


def is_consent_missing(*, student: Student) -> bool:
    return student.id in _find_consent_missing_ids(Student.objects.filter(id=student.id))


def _find_consent_missing_ids(students: QuerySet[Student]) -> set[UUID]:
    active_consents = Consent.objects.filter_active().filter(student=OuterRef("id"))
    links = GuardianLink.objects.filter(student__in=students)
    # With both conditions in one query, PostgreSQL reads the consents of all academies.
    return {
        *students.filter(~Exists(active_consents)).values_list("id", flat=True),
        *links.filter_withdrawn().values_list("student_id", flat=True),
    }
