"""Compares a roster's entries with an academy's records, and collects what each row would add."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from django.db import models
from django.utils.translation import gettext as _

from codetrail.accounts.models import Academy
from codetrail.rosters.contact_plan import ContactPlanner
from codetrail.rosters.enrollment_plan import EnrollmentPlanner
from codetrail.rosters.guardian_emails import calculate_email_digest
from codetrail.rosters.parsing.entries import Entry
from codetrail.rosters.parsing.names import reorder_name
from codetrail.rosters.parsing.text import build_match_key
from codetrail.scheduling.models import Enrollment
from codetrail.students.duplicates import DuplicateFinder
from codetrail.students.models import Contact, Student
from codetrail.students.name_search import PUNCTUATION
from codetrail.students.plausibility import list_doubts

MAX_WARNING_COUNT = 10


class RowStatus(models.TextChoices):
    NEW = "new"
    # A new student who is a likely duplicate or has an unusual birth date.
    DOUBTFUL = "doubtful"
    # A stored student who lacks one of the row's classes, addresses or contacts.
    CHANGED = "changed"
    EXISTING = "existing"
    ARCHIVED = "archived"
    INVALID = "invalid"
    # A heading, a total or another row that is not a student.
    SKIPPED = "skipped"


NEW_STUDENT_STATUSES = {RowStatus.NEW, RowStatus.DOUBTFUL}


@dataclass(frozen=True, kw_only=True)
class PlannedRow:
    number: int
    status: RowStatus
    name: str
    # Unsaved until the import if the student is new; None if the row is invalid or skipped.
    student: Student | None = None
    # The number of an earlier row with the same student.
    first_row_number: int | None = None
    added_enrollments: list[Enrollment] = field(default_factory=list)
    added_emails: list[str] = field(default_factory=list)
    added_contacts: list[Contact] = field(default_factory=list)
    warnings: list[str] = field(default_factory=list)
    error_message: str = ""


class ImportPlanner:
    """A row's additions do not depend on which other rows are imported."""

    def __init__(
        self,
        *,
        academy: Academy,
        entries: Collection[Entry],
        students: Iterable[Student],
        student_ids_and_emails: Iterable[tuple[UUID, str]],
        removed_email_digests: Collection[str],
        enrollment_planner: EnrollmentPlanner,
        contact_planner: ContactPlanner,
    ) -> None:
        self._academy_id = academy.id
        self._today = academy.get_local_date()
        self._stored_students = {_build_student_key(student): student for student in students}
        self._new_students: dict[tuple[str, date], Student] = {}
        self._first_row_numbers: dict[UUID, int] = {}
        # A student whom the roster lists exactly is the twin of a similar entry, not its duplicate.
        listed_keys = set(map(_build_student_key, entries))
        self._duplicate_finder = DuplicateFinder(
            student for key, student in self._stored_students.items() if key not in listed_keys
        )
        # Of a name in several orders, the stored one is the original, or else the first.
        stored_entries = [
            item for item in entries if _build_student_key(item) in self._stored_students
        ]
        self._original_entries: dict[tuple[str, date], Entry] = {}
        for entry in [*stored_entries, *entries]:
            self._original_entries.setdefault(_build_rotation_key(entry), entry)
        self._student_ids_by_email: defaultdict[str, set[UUID]] = defaultdict(set)
        for student_id, email in student_ids_and_emails:
            self._student_ids_by_email[email].add(student_id)
        self._removed_email_digests = removed_email_digests
        self._enrollment_planner = enrollment_planner
        self._contact_planner = contact_planner

    def plan_row(self, entry: Entry) -> PlannedRow:
        stored_student = self._stored_students.get(_build_student_key(entry))
        student = stored_student or self._get_new_student(entry)
        if student.archived:
            return PlannedRow(
                number=entry.number, status=RowStatus.ARCHIVED, name=student.name, student=student
            )
        doubts = [] if stored_student else self._list_doubts(entry)
        warnings = [*doubts, *entry.warnings]
        emails = self._list_added_emails(student, entry, warnings)
        enrollments = self._enrollment_planner.plan_enrollments(
            student_id=student.id, cell_groups=entry.enrollments, warnings=warnings
        )
        contacts = self._contact_planner.plan_contacts(
            student_id=student.id, contacts=entry.contacts, warnings=warnings
        )
        if stored_student:
            status = RowStatus.CHANGED if emails or enrollments or contacts else RowStatus.EXISTING
        else:
            status = RowStatus.DOUBTFUL if doubts else RowStatus.NEW
        first_row_number = self._first_row_numbers.get(student.id)
        self._first_row_numbers.setdefault(student.id, entry.number)
        return PlannedRow(
            number=entry.number,
            status=status,
            name=student.name,
            student=student,
            first_row_number=first_row_number,
            added_enrollments=enrollments,
            added_emails=emails,
            added_contacts=contacts,
            warnings=list(dict.fromkeys(warnings))[:MAX_WARNING_COUNT],
        )

    def _get_new_student(self, entry: Entry) -> Student:
        student = Student(
            academy_id=self._academy_id,
            name=entry.name,
            birth_date=entry.birth_date,
            school_level=entry.school_level,
        )
        return self._new_students.setdefault(_build_student_key(entry), student)

    def _list_doubts(self, entry: Entry) -> list[str]:
        relative_ids = {
            student_id
            for email in entry.guardian_emails
            for student_id in self._student_ids_by_email[email]
        }
        duplicate = self._duplicate_finder.find_student(
            name=entry.name, birth_date=entry.birth_date, relative_ids=relative_ids
        )
        doubts = list_doubts(duplicate=duplicate, birth_date=entry.birth_date, today=self._today)
        original = self._original_entries[_build_rotation_key(entry)]
        if _build_student_key(original) != _build_student_key(entry):
            doubts.append(
                _("Row %(row_number)s has %(name)s, born on the same day.")
                % {"row_number": original.number, "name": original.name}
            )
        return doubts

    def _list_added_emails(self, student: Student, entry: Entry, warnings: list[str]) -> list[str]:
        emails = []
        for email in entry.guardian_emails:
            if student.id in self._student_ids_by_email[email]:
                continue
            if calculate_email_digest(email) in self._removed_email_digests:
                warnings.append(
                    _("%(email)s was removed. You can invite it on the student’s page.")
                    % {"email": email}
                )
            else:
                emails.append(email)
        return emails


def _build_student_key(student: Student | Entry) -> tuple[str, date]:
    """Keep the diacritics, which can be the only difference between the names of twins."""
    return PUNCTUATION.sub("", build_match_key(reorder_name(student.name))), student.birth_date


def _build_rotation_key(entry: Entry) -> tuple[str, date]:
    """Return a key that is the same with the family name first and with it last."""
    name_key, birth_date = _build_student_key(entry)
    rotations = (name_key[index:] + name_key[:index] for index in range(len(name_key)))
    return min(rotations, default=""), birth_date
