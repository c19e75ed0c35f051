from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from codetrail.accounts.models import User
from codetrail.students.models import MAX_CONTACT_COUNT, Contact, GuardianLink, GuardianPhone
from codetrail.students.name_search import normalize_name
from codetrail.students.phone_numbers import normalize_phone_number
from codetrail.students.relations import format_relation


@dataclass(frozen=True)
class ContactEntry:
    """A number that staff can call: a contact's, a guardian's own, or both."""

    name: str
    relation: str
    phone_number: str
    has_app: bool
    # None if only a guardian gave the number.
    contact: Contact | None


@dataclass(frozen=True)
class _Guardian:
    name: str
    relation: str
    phone_number: str | None


def get_contact_entries(*, student_ids: Collection[UUID]) -> dict[UUID, list[ContactEntry]]:
    """Return each student's numbers by student id, those of guardians with the app first."""
    contacts = _get_contacts(student_ids)
    guardians = _get_consented_guardians(student_ids)
    return {
        student_id: _merge_entries(contacts[student_id], guardians[student_id])
        for student_id in student_ids
    }


def can_add_contact(*, student_id: UUID) -> bool:
    return Contact.objects.filter(student_id=student_id).count() < MAX_CONTACT_COUNT


def find_guardian_phone_number(*, parent: User) -> str | None:
    phones = GuardianPhone.objects.filter(parent=parent)
    return phones.values_list("phone_number", flat=True).first()


def _get_contacts(student_ids: Collection[UUID]) -> defaultdict[UUID, list[Contact]]:
    contacts = defaultdict(list)
    for contact in Contact.objects.filter(student_id__in=student_ids).order_by("created_at"):
        contacts[contact.student_id].append(contact)
    return contacts


def _get_consented_guardians(student_ids: Collection[UUID]) -> defaultdict[UUID, list[_Guardian]]:
    links = GuardianLink.objects.filter_consented().filter(student_id__in=student_ids)
    rows = links.order_by("created_at").values_list(
        "student_id", "parent__display_name", "relation", "parent__phone__phone_number"
    )
    guardians = defaultdict(list)
    for student_id, name, relation, phone_number in rows:
        guardians[student_id].append(_Guardian(name, format_relation(relation), phone_number))
    return guardians


def _merge_entries(contacts: list[Contact], guardians: list[_Guardian]) -> list[ContactEntry]:
    entries = [
        ContactEntry(
            guardian.name, guardian.relation, guardian.phone_number, has_app=True, contact=None
        )
        for guardian in guardians
        if guardian.phone_number
        and not any(_has_same_number(contact, guardian) for contact in contacts)
    ]
    entries += [_build_contact_entry(contact, guardians) for contact in contacts]
    return sorted(entries, key=lambda entry: not entry.has_app)


def _build_contact_entry(contact: Contact, guardians: list[_Guardian]) -> ContactEntry:
    guardian = next((item for item in guardians if _is_same_person(contact, item)), None)
    return ContactEntry(
        name=contact.name or (guardian.name if guardian else ""),
        relation=contact.relation or (guardian.relation if guardian else ""),
        phone_number=contact.phone_number,
        has_app=guardian is not None,
        contact=contact,
    )


def _is_same_person(contact: Contact, guardian: _Guardian) -> bool:
    has_same_name = normalize_name(contact.name) == normalize_name(guardian.name)
    return has_same_name or _has_same_number(contact, guardian)


def _has_same_number(contact: Contact, guardian: _Guardian) -> bool:
    guardian_number = normalize_phone_number(guardian.phone_number or "")
    return normalize_phone_number(contact.phone_number) == guardian_number
