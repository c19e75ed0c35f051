from datetime import time
from uuid import UUID

from django.db import transaction

from codetrail.accounts.events import emit_account_changed
from codetrail.accounts.models import Academy
from codetrail.accounts.selectors.academies import lock_academy
from codetrail.core.versions import check_version
from codetrail.meetings.services.slots import move_slots_to_zone
from codetrail.scheduling.locks import lock_timetable
from codetrail.scheduling.services.lessons import move_added_lessons_to_zone, reschedule_lessons
from codetrail.timetable.changes import TimetableChange
from codetrail.timetable.services.changes import track_timetable_change


@transaction.atomic
def update_academy(
    *,
    academy_id: UUID,
    name: str,
    timezone: str,
    late_grace_min: int,
    phone_number: str,
    base_version: str,
    language: str | None = None,
    message_hours_start: time | None = None,
    message_hours_end: time | None = None,
) -> tuple[Academy, TimetableChange]:
    lock_timetable(academy_id=academy_id)
    academy = lock_academy(academy_id=academy_id)
    check_version(version=academy.version, base_version=base_version)
    academy.name = name
    academy.late_grace_min = late_grace_min
    academy.phone_number = phone_number
    academy.language = language or academy.language
    academy.message_hours_start = message_hours_start or academy.message_hours_start
    academy.message_hours_end = message_hours_end or academy.message_hours_end
    academy.save()
    emit_account_changed(user_ids=academy.users.values_list("id", flat=True))
    if timezone == academy.timezone:
        return academy, TimetableChange()
    with track_timetable_change(academy=academy) as change:
        _move_to_zone(academy=academy, timezone=timezone)
    return academy, change


def _move_to_zone(*, academy: Academy, timezone: str) -> None:
    """Upcoming lessons and meeting slots keep their local times."""
    previous_zone = academy.get_zone()
    academy.timezone = timezone
    academy.save(update_fields=["timezone"])
    for course_class in academy.classes.order_by("id").select_for_update(no_key=True):
        move_added_lessons_to_zone(course_class=course_class, previous_zone=previous_zone)
        if not course_class.archived:
            reschedule_lessons(course_class=course_class)
    move_slots_to_zone(academy=academy, previous_zone=previous_zone)
