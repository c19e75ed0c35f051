"""Valid values of a student that are probably a mistake, and that an admin must confirm."""

from datetime import date

from django.utils.translation import gettext as _

from codetrail.core.date_formats import format_full_date
from codetrail.students.ages import calculate_age
from codetrail.students.models import Student

MIN_USUAL_AGE = 4
MAX_USUAL_AGE = 19


def list_doubts(*, duplicate: Student | None, birth_date: date, today: date) -> list[str]:
    """Return a user-facing sentence for each doubt."""
    doubts = []
    if duplicate:
        doubts.append(_describe_duplicate(duplicate))
    age = calculate_age(birth_date=birth_date, today=today)
    if not MIN_USUAL_AGE <= age <= MAX_USUAL_AGE:
        doubts.append(_describe_unusual_age(birth_date, age))
    return doubts


def _describe_duplicate(student: Student) -> str:
    values = {"name": student.name, "birth_date": format_full_date(student.birth_date)}
    if student.archived:
        return _("%(name)s, born %(birth_date)s, is an archived student.") % values
    return _("%(name)s, born %(birth_date)s, is already a student.") % values


def _describe_unusual_age(birth_date: date, age: int) -> str:
    values = {"birth_date": format_full_date(birth_date), "age": age, "min_age": MIN_USUAL_AGE}
    if age < MIN_USUAL_AGE:
        return _("A student born on %(birth_date)s is under %(min_age)s years old.") % values
    return _("A student born on %(birth_date)s is %(age)s years old.") % values
