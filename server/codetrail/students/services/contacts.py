"""These writes emit only to staff: an event would tell a guardian that contacts exist."""

from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from codetrail.core.advisory_locks import acquire_transaction_lock
from codetrail.core.client_ids import check_retried_values, get_or_create_by_id
from codetrail.core.errors import NotFoundError
from codetrail.core.versions import check_version
from codetrail.students.errors import DuplicateContactError, TooManyContactsError
from codetrail.students.events import emit_roster_changed
from codetrail.students.models import Contact, RemovedContact, Student
from codetrail.students.phone_numbers import (
    calculate_phone_digest,
    get_equivalent_numbers,
    normalize_phone_number,
)
from codetrail.students.selectors.contacts import can_add_contact


def lock_contacts(*, academy_id: UUID) -> None:
    """Serialize the writes. No constraint can limit the count or compare encrypted numbers."""
    acquire_transaction_lock(f"contacts:{academy_id}")


@transaction.atomic
def create_contact(
    *, student: Student, contact_id: UUID, name: str, relation: str, phone_number: str
) -> Contact:
    """Create the contact. A retry with the same `contact_id` changes nothing."""
    lock_contacts(academy_id=student.academy_id)
    values = {"name": name, "relation": relation, "phone_number": phone_number}
    is_below_limit = can_add_contact(student_id=student.id)
    contact, is_created = get_or_create_by_id(
        student.contacts.all(), id=contact_id, student=student, **values
    )
    if not is_created:
        check_retried_values(contact, **values)
        return contact
    if not is_below_limit:
        raise TooManyContactsError
    _check_unique_number(contact)
    emit_roster_changed(academy_id=student.academy_id)
    return contact


@transaction.atomic
def update_contact(
    *,
    academy_id: UUID,
    contact_id: UUID,
    name: str,
    relation: str,
    phone_number: str,
    base_version: str,
) -> Contact:
    contact = _get_contact_for_update(academy_id=academy_id, contact_id=contact_id)
    check_version(version=contact.version, base_version=base_version)
    if normalize_phone_number(phone_number) != normalize_phone_number(contact.phone_number):
        _record_removal(contact)
    contact.name = name
    contact.relation = relation
    contact.phone_number = phone_number
    _check_unique_number(contact)
    contact.save(update_fields=["name", "relation", "phone_number"])
    emit_roster_changed(academy_id=academy_id)
    return contact


@transaction.atomic
def delete_contact(*, academy_id: UUID, contact_id: UUID, base_version: str) -> None:
    contact = _get_contact_for_update(academy_id=academy_id, contact_id=contact_id)
    check_version(version=contact.version, base_version=base_version)
    _record_removal(contact)
    contact.delete()
    emit_roster_changed(academy_id=academy_id)


def _get_contact_for_update(*, academy_id: UUID, contact_id: UUID) -> Contact:
    lock_contacts(academy_id=academy_id)
    contact = Contact.objects.filter(id=contact_id).first()
    if contact is None:
        raise NotFoundError(_("This contact has been removed."))
    return contact


def _check_unique_number(contact: Contact) -> None:
    other_contacts = Contact.objects.filter(student_id=contact.student_id).exclude(id=contact.id)
    other_numbers = {normalize_phone_number(other.phone_number) for other in other_contacts}
    if get_equivalent_numbers(contact.phone_number) & other_numbers:
        raise DuplicateContactError


def _record_removal(contact: Contact) -> None:
    phone_digest = calculate_phone_digest(contact.phone_number)
    RemovedContact.objects.create(student_id=contact.student_id, phone_digest=phone_digest)
