"""Consent rules. They read `student.consents` and `student.guardian_links`: prefetch for lists."""

from collections.abc import Collection
from datetime import date, datetime
from typing import Protocol
from uuid import UUID

from django.db import models

from codetrail.students.ages import requires_guardian_consent
from codetrail.students.errors import ConsentRequiredError
from codetrail.students.models import Consent, Student


class ConsentStatus(models.TextChoices):
    PENDING = "pending"
    ACTIVE = "active"
    WITHDRAWN = "withdrawn"


class ConsentRow(Protocol):
    """A `Consent`, or a named `values_list` row, which is cheaper for a whole roster."""

    @property
    def parent_id(self) -> UUID | None: ...

    @property
    def withdrawn_at(self) -> datetime | None: ...


def get_consent_status(*, student: Student, parent_id: UUID) -> ConsentStatus:
    consents = [consent for consent in _list_consents(student) if consent.parent_id == parent_id]
    if not consents:
        return ConsentStatus.PENDING
    if any(consent.withdrawn_at is None for consent in consents):
        return ConsentStatus.ACTIVE
    return ConsentStatus.WITHDRAWN


def has_active_consent(*, student: Student) -> bool:
    return any(consent.withdrawn_at is None for consent in student.consents.all())


def is_consent_missing(*, student: Student) -> bool:
    """Return whether staff see the "Consent missing" badge on `student`."""
    return are_consents_incomplete(
        consents=_list_consents(student),
        guardian_ids={link.parent_id for link in student.guardian_links.all()},
    )


def are_consents_incomplete(*, consents: Collection[ConsentRow], guardian_ids: set[UUID]) -> bool:
    """Return whether one student has no active consent, or one of `guardian_ids` has withdrawn."""
    active_parent_ids = {consent.parent_id for consent in consents if consent.withdrawn_at is None}
    withdrawn_parent_ids = {consent.parent_id for consent in consents} - active_parent_ids
    return not active_parent_ids or bool(withdrawn_parent_ids & guardian_ids)


def is_recording_allowed(*, student: Student, today: date) -> bool:
    """Return whether attendance and grades may be recorded for `student`."""
    if requires_guardian_consent(birth_date=student.birth_date, today=today):
        return has_active_consent(student=student)
    return True


def check_recording_allowed(*, student: Student, today: date) -> None:
    if not is_recording_allowed(student=student, today=today):
        raise ConsentRequiredError(student_name=student.name)


def _list_consents(student: Student) -> list[Consent]:
    return [consent for consent in student.consents.all() if not consent.is_unlinked]
