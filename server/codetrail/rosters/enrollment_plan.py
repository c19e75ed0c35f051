"""Converts the class, course and weekday cells of a roster to unsaved enrollments."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from typing import TypeVar
from uuid import UUID

from django.utils.dates import WEEKDAYS
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from django_stubs_ext import StrPromise

from codetrail.core.limits import MAX_STUDENTS_PER_CLASS
from codetrail.courses.models import Course
from codetrail.rosters.parsing.name_lists import split_names
from codetrail.rosters.parsing.row_values import EnrollmentCells
from codetrail.rosters.parsing.text import build_match_key, quote_text
from codetrail.rosters.parsing.weekdays import parse_weekdays
from codetrail.scheduling.models import CourseClass, Enrollment

_Record = TypeVar("_Record")


class EnrollmentPlanner:
    """Every planned enrollment counts toward the class size, so any selection of rows fits."""

    def __init__(
        self,
        *,
        classes: Iterable[CourseClass],
        courses: Iterable[Course],
        enrollments: Iterable[Enrollment],
        today: date,
    ) -> None:
        self._today = today
        self._classes = _index_by_name((item.name, item) for item in classes)
        self._courses = _index_by_name((item.title, item) for item in courses)
        # By class id, then by student id.
        self._enrollments: defaultdict[UUID, dict[UUID, list[Enrollment]]] = defaultdict(dict)
        self._stored_ids = set()
        for enrollment in enrollments:
            self._add_to_index(enrollment)
            self._stored_ids.add(enrollment.id)

    def plan_enrollments(
        self, *, student_id: UUID, cell_groups: list[EnrollmentCells], warnings: list[str]
    ) -> list[Enrollment]:
        """Return the enrollments that the student lacks. Unusable cells add to `warnings`."""
        has_class = any(cells.classes for cells in cell_groups)
        if not has_class and any(cells.courses or cells.weekdays for cells in cell_groups):
            warnings.append(_("A course or days need a class."))
        enrollments = {}
        for cells in cell_groups:
            for enrollment in self._parse_enrollments(student_id, cells, warnings):
                if self._is_addable(enrollment, cells, warnings):
                    self._add_to_index(enrollment)
                    enrollments[_get_values(enrollment)] = enrollment
        return list(enrollments.values())

    def _parse_enrollments(
        self, student_id: UUID, cells: EnrollmentCells, warnings: list[str]
    ) -> list[Enrollment]:
        classes = _find_records(
            cells.classes,
            self._classes,
            unknown_message=gettext_lazy("There is no class named %(name)s."),
            ambiguous_message=gettext_lazy("More than one class is named %(name)s."),
            warnings=warnings,
        )
        if not any(classes):
            return []
        courses = self._find_courses(cells.courses, class_count=len(classes), warnings=warnings)
        weekdays = _parse_class_weekdays(cells.weekdays, list(filter(None, classes)), warnings)
        return [
            Enrollment(
                student_id=student_id,
                course_class=course_class,
                course=course or course_class.course,
                weekdays=_select_own_weekdays(course_class, weekdays),
                started_at=self._today,
            )
            for course_class, course in zip(classes, courses, strict=True)
            if course_class
        ]

    def _find_courses(
        self, cell: str, *, class_count: int, warnings: list[str]
    ) -> list[Course | None]:
        """Return one item per class. None is the class's own course."""
        courses = _find_records(
            cell,
            self._courses,
            unknown_message=gettext_lazy("There is no course named %(name)s."),
            ambiguous_message=gettext_lazy("More than one course is named %(name)s."),
            warnings=warnings,
        )
        if len(courses) == class_count:
            return courses
        if len(courses) == 1:
            return courses * class_count
        if courses:
            warnings.append(
                _("%(text)s isn’t one course for each class.") % {"text": quote_text(cell)}
            )
        return [None] * class_count

    def _is_addable(
        self, enrollment: Enrollment, cells: EnrollmentCells, warnings: list[str]
    ) -> bool:
        class_name = enrollment.course_class.name
        class_enrollments = self._enrollments[enrollment.course_class_id]
        others = class_enrollments.get(enrollment.student_id, [])
        if not others and len(class_enrollments) >= MAX_STUDENTS_PER_CLASS:
            warnings.append(
                _("%(class_name)s is full. A class holds %(limit)s students.")
                % {"class_name": class_name, "limit": MAX_STUDENTS_PER_CLASS}
            )
            return False
        if any(other.id in self._stored_ids for other in others):
            is_stored = _get_values(enrollment) in map(_get_values, others)
            if (cells.courses or cells.weekdays) and not is_stored:
                warnings.append(
                    _("Keeps their present course and days in %(class_name)s.")
                    % {"class_name": class_name}
                )
            return False
        if any(_is_conflicting(enrollment, other) for other in others):
            warnings.append(
                _("%(class_name)s is listed before with another course or other days.")
                % {"class_name": class_name}
            )
            return False
        return True

    def _add_to_index(self, enrollment: Enrollment) -> None:
        others = self._enrollments[enrollment.course_class_id].setdefault(enrollment.student_id, [])
        if _get_values(enrollment) not in map(_get_values, others):
            others.append(enrollment)


def _index_by_name(named_records: Iterable[tuple[str, _Record]]) -> dict[str, list[_Record]]:
    index: dict[str, list[_Record]] = {}
    for name, record in named_records:
        index.setdefault(build_match_key(name), []).append(record)
    return index


def _find_records(
    cell: str,
    index: dict[str, list[_Record]],
    *,
    unknown_message: StrPromise,
    ambiguous_message: StrPromise,
    warnings: list[str],
) -> list[_Record | None]:
    """Return the record of each name in `cell`, or None for an unknown or ambiguous name."""
    records: list[_Record | None] = []
    for name in split_names(cell, known_keys=index):
        matches = index.get(build_match_key(name), [])
        records.append(matches[0] if len(matches) == 1 else None)
        if not matches:
            warnings.append(unknown_message % {"name": quote_text(name)})
        if len(matches) > 1:
            warnings.append(ambiguous_message % {"name": quote_text(name)})
    return records


def _parse_class_weekdays(cell: str, classes: list[CourseClass], warnings: list[str]) -> set[int]:
    weekdays = parse_weekdays(cell)
    if cell and not weekdays:
        warnings.append(
            _("%(text)s isn’t a list of days. Write it like Mon, Wed.") % {"text": quote_text(cell)}
        )
    class_weekdays = {weekday for course_class in classes for weekday in course_class.weekdays}
    for weekday in sorted(weekdays - class_weekdays):
        warnings.append(
            _("No class in this row meets on %(weekday)s.") % {"weekday": WEEKDAYS[weekday - 1]}
        )
    return weekdays


def _select_own_weekdays(course_class: CourseClass, weekdays: set[int]) -> list[int] | None:
    """Return None, which is every day of the class, unless `weekdays` has only some of them."""
    own_weekdays = sorted(weekdays.intersection(course_class.weekdays))
    return own_weekdays if 0 < len(own_weekdays) < len(course_class.weekdays) else None


def _get_values(enrollment: Enrollment) -> tuple[UUID, UUID, tuple[int, ...]]:
    return enrollment.course_class_id, enrollment.course_id, tuple(enrollment.weekdays or [])


def _is_conflicting(first: Enrollment, second: Enrollment) -> bool:
    return _get_values(first) != _get_values(second) and first.shares_weekday(second)
