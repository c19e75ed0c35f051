from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from django.db.models import F

from codetrail.accounts.models import User
from codetrail.core.errors import NotFoundError
from codetrail.core.row_security import bypass_row_security
from codetrail.students.ages import calculate_age
from codetrail.students.consent_rules import ConsentStatus, get_consent_status
from codetrail.students.models import Consent, Student


@dataclass(frozen=True)
class Child:
    """The part of a student that a linked guardian may read without consent."""

    id: UUID
    name: str
    age: int
    consent_status: ConsentStatus


def list_children(*, parent: User) -> list[Child]:
    linked_students = (
        Student.objects.filter(guardian_links__parent=parent)
        .prefetch_related("consents")
        .order_by("guardian_links__created_at")
    )
    with bypass_row_security():
        students = list(linked_students)
    today = parent.get_academy().get_local_date()
    return [
        Child(
            id=student.id,
            name=student.name,
            age=calculate_age(birth_date=student.birth_date, today=today),
            consent_status=get_consent_status(student=student, parent_id=parent.id),
        )
        for student in students
    ]


def get_child(*, parent: User, student_id: UUID) -> Child:
    for child in list_children(parent=parent):
        if child.id == student_id:
            return child
    raise NotFoundError


def get_consented_guardian_ids(*, student_ids: Iterable[UUID]) -> defaultdict[UUID, list[UUID]]:
    """Return, by student id, the ids of the linked guardians whose consent is active."""
    consents = Consent.objects.filter(
        student_id__in=student_ids,
        withdrawn_at=None,
        student__guardian_links__parent=F("parent"),
    )
    guardian_ids: defaultdict[UUID, list[UUID]] = defaultdict(list)
    for student_id, parent_id in consents.values_list("student_id", "parent__id"):
        guardian_ids[student_id].append(parent_id)
    return guardian_ids
