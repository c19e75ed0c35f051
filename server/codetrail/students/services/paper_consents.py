from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.utils import timezone

from codetrail.students.models import Consent, Student


@dataclass(frozen=True, kw_only=True)
class PaperConsent:
    student: Student
    guardian_name: str
    signed_on: date


def record_paper_consents(paper_consents: Sequence[PaperConsent]) -> None:
    """Store `paper_consents`. A student who already has an active one keeps it."""
    consents = [
        Consent(student=paper.student, guardian_name=paper.guardian_name, signed_on=paper.signed_on)
        for paper in paper_consents
    ]
    Consent.objects.bulk_create(consents, ignore_conflicts=True)


def end_paper_consent(*, student_id: UUID) -> None:
    active_consents = Consent.objects.filter(student_id=student_id, withdrawn_at=None)
    active_consents.filter(parent=None).update(withdrawn_at=timezone.now())
