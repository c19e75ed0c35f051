"""Finds the stored student that a name and a birth date probably denote."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from datetime import date
from difflib import SequenceMatcher
from uuid import UUID

from codetrail.students.models import Student
from codetrail.students.name_search import normalize_name

MIN_SHARED_LETTER_RATIO = 0.7
# Bounds the comparisons per lookup if many students have one placeholder name or date.
MAX_CANDIDATE_COUNT = 20


class DuplicateFinder:
    def __init__(self, students: Iterable[Student]) -> None:
        self._students_by_date: defaultdict[date, list[tuple[Student, str]]] = defaultdict(list)
        self._students_by_letters: defaultdict[str, list[Student]] = defaultdict(list)
        for student in students:
            letters = _extract_letters(student.name)
            self._students_by_date[student.birth_date].append((student, letters))
            self._students_by_letters[letters].append(student)

    def find_student(
        self, *, name: str, birth_date: date, relative_ids: Collection[UUID] = ()
    ) -> Student | None:
        """Match an equal name with a similar date, or an equal date with a similar name.

        The students in `relative_ids` share a guardian, so an equal date alone matches them.
        """
        letters = _extract_letters(name)
        for student in self._students_by_letters[letters][:MAX_CANDIDATE_COUNT]:
            if _is_similar_date(student.birth_date, birth_date):
                return student
        for student, stored_letters in self._students_by_date[birth_date][:MAX_CANDIDATE_COUNT]:
            # quick_ratio ignores the order of the letters, and thereby that of the words.
            ratio = SequenceMatcher(a=stored_letters, b=letters).quick_ratio()
            if ratio >= MIN_SHARED_LETTER_RATIO or student.id in relative_ids:
                return student
        return None


def _extract_letters(name: str) -> str:
    return "".join(filter(str.isalnum, normalize_name(name)))


def _is_similar_date(first: date, second: date) -> bool:
    """Return whether at most one component differs, or the day and the month are swapped."""
    is_swapped = (first.year, first.month, first.day) == (second.year, second.day, second.month)
    differences = [first.year != second.year, first.month != second.month, first.day != second.day]
    return is_swapped or sum(differences) <= 1
