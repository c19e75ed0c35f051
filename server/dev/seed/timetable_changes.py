from datetime import timedelta

from codetrail.accounts.models import Academy
from codetrail.timetable.services.classes import update_class
from dev.seed.logins import TEACHER_EMAIL


def seed_timetable_changes(*, academy: Academy) -> None:
    """Plan a later end for one class, of which its guardians get a message."""
    course_class = academy.classes.get(name="Python Beginner A")
    update_class(
        academy=academy,
        class_id=course_class.id,
        base_version=course_class.version,
        name=course_class.name,
        teacher=academy.users.get(email=TEACHER_EMAIL),
        weekdays=course_class.weekdays,
        start_time=course_class.start_time,
        end_time=course_class.end_time.replace(minute=15),
        effective_date=academy.get_local_date() + timedelta(weeks=3),
        first_date=None,
        last_date=None,
    )
