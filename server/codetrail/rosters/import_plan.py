"""Compares a roster's entries with an academy's records, and collects what an import adds."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from django.db import models

from codetrail.core.limits import MAX_STUDENTS_PER_CLASS
from codetrail.rosters.parsing.entries import Entry, InvalidRowError
from codetrail.rosters.parsing.text import build_match_key, truncate_text
from codetrail.scheduling.models import CourseClass
from codetrail.students.models import Student
from codetrail.students.name_search import normalize_name

CLASS_SEPARATORS = re.compile(r" ?[,;/] ?")


class RowStatus(models.TextChoices):
    NEW = "new"
    EXISTING = "existing"
    ARCHIVED = "archived"
    # An earlier row has the same student, for example with another class.
    REPEATED = "repeated"
    INVALID = "invalid"


@dataclass(frozen=True, kw_only=True)
class PlannedRow:
    number: int
    status: RowStatus
    name: str
    # Unsaved until the import if the student is new; None if the row is invalid.
    student: Student | None = None
    added_classes: list[CourseClass] = field(default_factory=list)
    added_emails: list[str] = field(default_factory=list)
    error_message: str = ""


class ImportPlanner:
    """Each planned row counts as imported for the rows after it."""

    def __init__(
        self,
        *,
        academy_id: UUID,
        students: Iterable[Student],
        classes: Iterable[CourseClass],
        student_and_class_ids: Iterable[tuple[UUID, UUID]],
        student_ids_and_emails: Iterable[tuple[UUID, str]],
    ) -> None:
        self._academy_id = academy_id
        self._students = {_build_student_key(student): student for student in students}
        self._planned_student_ids: set[UUID] = set()
        self._classes: defaultdict[str, list[CourseClass]] = defaultdict(list)
        for course_class in classes:
            self._classes[build_match_key(course_class.name)].append(course_class)
        self._enrollments = set(student_and_class_ids)
        self._class_sizes = Counter(class_id for _, class_id in self._enrollments)
        self._emails = set(student_ids_and_emails)

    def plan_row(self, *, number: int, entry: Entry, class_cells: list[str]) -> PlannedRow:
        student, status = self._match_student(entry)
        if status == RowStatus.ARCHIVED:
            return PlannedRow(number=number, status=status, name=student.name, student=student)
        row = PlannedRow(
            number=number,
            status=status,
            name=student.name,
            student=student,
            added_classes=self._list_added_classes(student, class_cells),
            added_emails=[
                email for email in entry.guardian_emails if (student.id, email) not in self._emails
            ],
        )
        self._record_row(row, student)
        return row

    def _match_student(self, entry: Entry) -> tuple[Student, RowStatus]:
        student = self._students.get(_build_student_key(entry))
        if student is None:
            new_student = Student(
                academy_id=self._academy_id,
                name=entry.name,
                birth_date=entry.birth_date,
                school_level=entry.school_level,
            )
            return new_student, RowStatus.NEW
        if student.archived:
            return student, RowStatus.ARCHIVED
        if student.id in self._planned_student_ids:
            return student, RowStatus.REPEATED
        return student, RowStatus.EXISTING

    def _list_added_classes(self, student: Student, class_cells: list[str]) -> list[CourseClass]:
        names = [name for cell in class_cells for name in self._split_class_names(cell)]
        added_classes = []
        for course_class in dict.fromkeys(map(self._get_class, names)):
            if (student.id, course_class.id) in self._enrollments:
                continue
            if self._class_sizes[course_class.id] >= MAX_STUDENTS_PER_CLASS:
                raise InvalidRowError(
                    f"{course_class.name} is full. A class holds {MAX_STUDENTS_PER_CLASS} students."
                )
            added_classes.append(course_class)
        return added_classes

    def _split_class_names(self, cell: str) -> list[str]:
        # A class name can itself contain a separator.
        if build_match_key(cell) in self._classes:
            return [cell]
        return [name for name in CLASS_SEPARATORS.split(cell) if name]

    def _get_class(self, name: str) -> CourseClass:
        classes = self._classes.get(build_match_key(name))
        if classes is None:
            raise InvalidRowError(f"There is no class named “{truncate_text(name)}”.")
        if len(classes) > 1:
            raise InvalidRowError(f"Several classes are named “{name}”. Rename them under Admin.")
        return classes[0]

    def _record_row(self, row: PlannedRow, student: Student) -> None:
        self._students[_build_student_key(student)] = student
        self._planned_student_ids.add(student.id)
        self._emails.update((student.id, email) for email in row.added_emails)
        for course_class in row.added_classes:
            self._enrollments.add((student.id, course_class.id))
            self._class_sizes[course_class.id] += 1


def _build_student_key(student: Student | Entry) -> tuple[str, date]:
    return build_match_key(normalize_name(student.name)), student.birth_date
