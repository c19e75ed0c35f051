"""Valid values of a student that are probably a mistake, and that an admin must confirm."""

from datetime import date

from codetrail.core.date_formats import format_full_date
from codetrail.students.ages import calculate_age
from codetrail.students.models import Student

MIN_USUAL_AGE = 4
MAX_USUAL_AGE = 19


def list_doubts(*, duplicate: Student | None, birth_date: date, today: date) -> list[str]:
    """Return a user-facing sentence for each doubt."""
    doubts = []
    if duplicate:
        state = "an archived student" if duplicate.archived else "already a student"
        doubts.append(
            f"{duplicate.name}, born {format_full_date(duplicate.birth_date)}, is {state}."
        )
    age = calculate_age(birth_date=birth_date, today=today)
    if not MIN_USUAL_AGE <= age <= MAX_USUAL_AGE:
        age_text = f"under {MIN_USUAL_AGE}" if age < MIN_USUAL_AGE else age
        doubts.append(f"A student born on {format_full_date(birth_date)} is {age_text} years old.")
    return doubts
