from datetime import date

from codetrail.core.unreadable_values import is_readable

# Recording data about a younger student requires a legal guardian's consent.
SELF_CONSENT_AGE = 14


def calculate_age(*, birth_date: date, today: date) -> int:
    is_before_birthday = (today.month, today.day) < (birth_date.month, birth_date.day)
    return today.year - birth_date.year - (1 if is_before_birthday else 0)


def calculate_known_age(*, birth_date: date, today: date) -> int | None:
    """Return None if the stored `birth_date` is unreadable."""
    return calculate_age(birth_date=birth_date, today=today) if is_readable(birth_date) else None


def requires_guardian_consent(*, birth_date: date, today: date) -> bool:
    return calculate_age(birth_date=birth_date, today=today) < SELF_CONSENT_AGE
