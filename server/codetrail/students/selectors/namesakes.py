from collections import Counter, defaultdict
from datetime import date
from uuid import UUID

from django.db.models import Func, UUIDField

from codetrail.core.date_formats import format_full_date
from codetrail.core.unreadable_values import is_readable
from codetrail.students.models import Student


def get_namesake_labels() -> dict[UUID, str]:
    """Return a distinct label, such as "Mina Park (2016)", for each student who shares a name.

    Only students whom the request's user may read count, so a label reveals no other family.
    """
    academy_id = Func(function="get_current_academy_id", output_field=UUIDField())
    students = Student.objects.filter(academy_id=academy_id).order_by("created_at", "id")
    names = {}
    groups: defaultdict[str, dict[UUID, date]] = defaultdict(dict)
    for student_id, name, birth_date in students.values_list("id", "name", "birth_date"):
        if is_readable(name) and is_readable(birth_date):
            names[student_id] = name
            groups[name.casefold()][student_id] = birth_date
    return {
        student_id: f"{names[student_id]} ({suffix})"
        for birth_dates in groups.values()
        if len(birth_dates) > 1
        for student_id, suffix in _build_suffixes(birth_dates).items()
    }


def _build_suffixes(birth_dates: dict[UUID, date]) -> dict[UUID, str]:
    year_counts = Counter(birth_date.year for birth_date in birth_dates.values())
    date_counts = Counter(birth_dates.values())
    suffixes = {}
    for number, (student_id, birth_date) in enumerate(birth_dates.items(), start=1):
        if year_counts[birth_date.year] == 1:
            suffixes[student_id] = str(birth_date.year)
        elif date_counts[birth_date] == 1:
            suffixes[student_id] = format_full_date(birth_date)
        else:
            suffixes[student_id] = f"#{number}"
    return suffixes
