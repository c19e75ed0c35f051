from collections import Counter, defaultdict
from collections.abc import Collection, Iterable, Mapping
from datetime import date
from uuid import UUID

from django.db.models import Func, UUIDField

from codetrail.core.date_formats import format_full_date
from codetrail.core.row_security import bypass_row_security
from codetrail.core.unreadable_values import is_readable
from codetrail.students.models import Student


def get_student_names() -> dict[UUID, str]:
    """Return, by id, the names of the students whom the request's user may read."""
    academy_id = Func(function="get_current_academy_id", output_field=UUIDField())
    return dict(Student.objects.filter(academy_id=academy_id).values_list("id", "name"))


def get_namesake_labels() -> dict[UUID, str]:
    """Return a distinct label, such as "Mina Park (2016)", for each student who shares a name.

    Only students whom the request's user may read count, so a label reveals no other family.
    """
    names = get_student_names()
    return find_namesake_labels(names, labelled_names=names.values())


@bypass_row_security(savepoint=False)
def get_staff_labels(students: Collection[Student]) -> dict[UUID, str]:
    """Return, by id, how staff see the `students` of one academy, whoever causes the message."""
    own_names = {student.id: student.name for student in students}
    peers = Student.objects.filter(academy__in={student.academy_id for student in students})
    names = dict(peers.values_list("id", "name"))
    return own_names | find_namesake_labels(names, labelled_names=own_names.values())


def find_namesake_labels(
    names: Mapping[UUID, str], *, labelled_names: Iterable[str]
) -> dict[UUID, str]:
    """Like `get_namesake_labels`, for `labelled_names`. `names` is from `get_student_names`."""
    ids_by_key: dict[str, list[UUID]] = {name.casefold(): [] for name in labelled_names}
    for student_id, name in names.items():
        if (key := name.casefold()) in ids_by_key:
            ids_by_key[key].append(student_id)
    namesake_ids = [id_ for ids in ids_by_key.values() if len(ids) > 1 for id_ in ids]
    students = Student.objects.filter(id__in=namesake_ids).order_by("created_at", "id")
    groups: defaultdict[str, dict[UUID, date]] = defaultdict(dict)
    for student_id, birth_date in students.values_list("id", "birth_date"):
        if is_readable(names[student_id]) and is_readable(birth_date):
            groups[names[student_id].casefold()][student_id] = birth_date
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
