from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Exists, OuterRef

from codetrail.accounts.models import User
from codetrail.core.errors import NotFoundError
from codetrail.core.row_security import bypass_row_security
from codetrail.students.ages import calculate_known_age, requires_guardian_consent
from codetrail.students.models import Consent, ConsentStatus, GuardianLink, PhotoConsentStatus


@dataclass(frozen=True)
class Child:
    """The part of a student that a linked guardian may read without consent."""

    id: UUID
    name: str
    age: int | None
    consent_status: ConsentStatus
    photo_consent_status: PhotoConsentStatus
    requires_consent: bool
    has_paper_consent: bool


def list_children(*, parent: User) -> list[Child]:
    paper_consents = Consent.objects.filter_active().filter(
        student=OuterRef("student"), parent=None
    )
    parent_links = (
        GuardianLink.objects.filter(parent=parent)
        .annotate_consent_status()
        .annotate_photo_consent_status()
        .annotate(has_paper_consent=Exists(paper_consents))
    )
    with bypass_row_security(savepoint=False):
        links = list(parent_links.select_related("student").order_by("created_at"))
    today = parent.get_academy().get_local_date()
    return [
        Child(
            id=link.student_id,
            name=link.student.name,
            age=calculate_known_age(birth_date=link.student.birth_date, today=today),
            consent_status=link.consent_status,
            photo_consent_status=link.photo_consent_status,
            requires_consent=requires_guardian_consent(
                birth_date=link.student.birth_date, today=today
            ),
            has_paper_consent=link.has_paper_consent,
        )
        for link in links
    ]


def get_child(*, parent: User, student_id: UUID) -> Child:
    for child in list_children(parent=parent):
        if child.id == student_id:
            return child
    raise NotFoundError


def get_consented_guardian_ids(*, student_ids: Iterable[UUID]) -> defaultdict[UUID, list[UUID]]:
    """Return, by student id, the ids of the linked guardians whose consent is active."""
    links = GuardianLink.objects.filter_consented().filter(student_id__in=student_ids)
    guardian_ids: defaultdict[UUID, list[UUID]] = defaultdict(list)
    for student_id, parent_id in links.values_list("student_id", "parent_id"):
        guardian_ids[student_id].append(parent_id)
    return guardian_ids
