"""Selects the contacts that a roster's row adds. It never changes a stored contact."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import asdict
from uuid import UUID

from django.utils.translation import gettext as _

from codetrail.rosters.parsing.contacts import ContactValues
from codetrail.students.models import MAX_CONTACT_COUNT, Contact
from codetrail.students.phone_numbers import (
    calculate_phone_digest,
    format_phone_number,
    get_equivalent_numbers,
    normalize_phone_number,
)


class ContactPlanner:
    def __init__(
        self,
        *,
        student_ids_and_numbers: Iterable[tuple[UUID, str]],
        removed_ids_and_digests: Iterable[tuple[UUID, str]],
        region: str | None,
    ) -> None:
        self._stored_keys = {
            (student_id, normalize_phone_number(phone_number))
            for student_id, phone_number in student_ids_and_numbers
        }
        self._removed_keys = set(removed_ids_and_digests)
        self._stored_student_ids = {key[0] for key in self._stored_keys | self._removed_keys}
        self._region = region
        # The stored numbers and those of earlier rows, which share the limit.
        self._counted_numbers: defaultdict[UUID, set[str]] = defaultdict(set)
        for student_id, phone_number in self._stored_keys:
            self._counted_numbers[student_id].add(phone_number)

    def plan_contacts(
        self, *, student_id: UUID, contacts: Iterable[ContactValues], warnings: list[str]
    ) -> list[Contact]:
        """Return the unsaved contacts to add, and append to `warnings` those that are left out."""
        counted_numbers = self._counted_numbers[student_id]
        added_contacts = []
        for values in contacts:
            normalized_number = normalize_phone_number(values.phone_number)
            numbers = self._get_compared_numbers(student_id, values.phone_number)
            digests = map(calculate_phone_digest, numbers)
            if any((student_id, number) in self._stored_keys for number in numbers):
                continue
            if any((student_id, digest) in self._removed_keys for digest in digests):
                number = format_phone_number(values.phone_number, region=self._region)
                warnings.append(
                    _("%(phone_number)s was removed. You can add it on the student’s page.")
                    % {"phone_number": number}
                )
            elif len(counted_numbers | {normalized_number}) > MAX_CONTACT_COUNT:
                number = format_phone_number(values.phone_number, region=self._region)
                warnings.append(
                    _("%(phone_number)s is left out: the limit is %(limit)s contacts.")
                    % {"phone_number": number, "limit": MAX_CONTACT_COUNT}
                )
            else:
                counted_numbers.add(normalized_number)
                added_contacts.append(Contact(student_id=student_id, **asdict(values)))
        return added_contacts

    def _get_compared_numbers(self, student_id: UUID, phone_number: str) -> set[str]:
        # Deriving the numbers is slow, and a new student has none to compare them with.
        if student_id not in self._stored_student_ids:
            return set()
        return get_equivalent_numbers(phone_number)
