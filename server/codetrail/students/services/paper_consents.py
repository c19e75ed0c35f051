from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import TypedDict
from uuid import UUID

from django.utils import timezone
from django.utils.translation import gettext as _

from codetrail.accounts.events import emit_account_changed
from codetrail.accounts.models import Academy
from codetrail.core.errors import InvalidInputError
from codetrail.core.row_security import bypass_row_security
from codetrail.students.birth_dates import check_not_before_birth
from codetrail.students.events import emit_roster_changed, emit_student_changed
from codetrail.students.models import Consent, GuardianLink, Student


@dataclass(frozen=True, kw_only=True)
class PaperConsent:
    student: Student
    guardian_name: str
    signed_on: date


class PaperConsentItem(TypedDict):
    student_id: UUID
    guardian_name: str


def record_paper_consents(
    paper_consents: Sequence[PaperConsent], *, date_field_path: str = "signed_on"
) -> None:
    """Store `paper_consents`. A student who already has an active one keeps it."""
    for paper in paper_consents:
        check_not_before_birth(
            student=paper.student, day=paper.signed_on, field_path=date_field_path
        )
    consents = [
        Consent(student=paper.student, guardian_name=paper.guardian_name, signed_on=paper.signed_on)
        for paper in paper_consents
    ]
    Consent.objects.bulk_create(consents, ignore_conflicts=True)
    _emit_to_linked_guardians([consent.student_id for consent in consents])


def end_paper_consent(*, student_id: UUID) -> None:
    active_consents = Consent.objects.filter_active().filter(student_id=student_id)
    ended_count = active_consents.filter(parent=None).update(withdrawn_at=timezone.now())
    if ended_count > 0:
        _emit_to_linked_guardians([student_id])


def add_paper_consent(*, student: Student, guardian_name: str, signed_on: date) -> None:
    paper_consent = PaperConsent(student=student, guardian_name=guardian_name, signed_on=signed_on)
    record_paper_consents([paper_consent])
    emit_student_changed(student=student)


def remove_paper_consent(*, student: Student) -> None:
    end_paper_consent(student_id=student.id)
    emit_student_changed(student=student)


@bypass_row_security()
def remove_paper_consent_as_guardian(*, link: GuardianLink) -> None:
    """The guardian of `link` needs no consent of their own, and may not read the row."""
    remove_paper_consent(student=link.student)


def add_paper_consents(
    *, academy: Academy, signed_on: date, consents: list[PaperConsentItem]
) -> None:
    student_ids = {item["student_id"] for item in consents}
    students = academy.students.in_bulk(student_ids)
    if len(students) < len(student_ids):
        raise InvalidInputError(_("A student you chose is no longer available."))
    paper_consents = [
        PaperConsent(
            student=students[item["student_id"]],
            guardian_name=item["guardian_name"],
            signed_on=signed_on,
        )
        for item in consents
    ]
    record_paper_consents(paper_consents)
    emit_roster_changed(academy_id=academy.id)


def _emit_to_linked_guardians(student_ids: list[UUID]) -> None:
    """A guardian without consent gets no student event, but sees that a paper consent exists."""
    links = GuardianLink.objects.filter(student__in=student_ids)
    emit_account_changed(user_ids=links.values_list("parent_id", flat=True))
