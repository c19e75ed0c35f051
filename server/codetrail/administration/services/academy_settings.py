from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import transaction

from codetrail.accounts.events import emit_account_changed
from codetrail.accounts.models import Academy
from codetrail.accounts.selectors.academies import lock_academy
from codetrail.core.versions import check_version
from codetrail.meetings.services.slots import move_slots_to_zone
from codetrail.scheduling.services.lessons import move_added_lessons_to_zone, reschedule_lessons


@transaction.atomic
def update_academy(
    *,
    academy_id: UUID,
    name: str,
    timezone: str,
    late_grace_min: int,
    phone_number: str,
    base_version: str | None = None,
) -> Academy:
    academy = lock_academy(academy_id=academy_id)
    check_version(version=academy.version, base_version=base_version)
    previous_zone = academy.get_zone()
    academy.name = name
    academy.timezone = timezone
    academy.late_grace_min = late_grace_min
    academy.phone_number = phone_number
    academy.save()
    if timezone != previous_zone.key:
        _move_timetable_to_zone(academy=academy, previous_zone=previous_zone)
    emit_account_changed(user_ids=academy.users.values_list("id", flat=True))
    return academy


def _move_timetable_to_zone(*, academy: Academy, previous_zone: ZoneInfo) -> None:
    """Give upcoming lessons and meeting slots the local times that they had in `previous_zone`."""
    classes = academy.classes.filter(archived=False).order_by("id")
    for course_class in classes.select_for_update(no_key=True):
        reschedule_lessons(course_class=course_class)
        move_added_lessons_to_zone(course_class=course_class, previous_zone=previous_zone)
    move_slots_to_zone(academy=academy, previous_zone=previous_zone)
