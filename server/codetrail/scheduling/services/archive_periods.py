from datetime import date

from django.db.models import Q

from codetrail.students.models import Student


def start_archive_period(*, student: Student, today: date) -> None:
    """Continue an open period, or one that ended `today`, so that a restore can be undone."""
    periods = student.archive_periods.filter(Q(restored_on=None) | Q(restored_on=today))
    if not periods.update(restored_on=None):
        student.archive_periods.create(archived_on=today)


def end_archive_period(*, student: Student, today: date) -> None:
    """Delete a period that started `today`, so that an archive can be undone."""
    periods = student.archive_periods.filter(restored_on=None)
    periods.filter(archived_on__gte=today).delete()
    periods.update(restored_on=today)
