"""Is in this app, not in `accounts`, because a new time zone reschedules lessons."""

from uuid import UUID

from django.db import transaction

from codetrail.accounts.models import Academy
from codetrail.courses.services.lessons import reschedule_lessons


@transaction.atomic
def update_academy(
    *, academy_id: UUID, name: str, timezone: str, late_grace_min: int, phone_number: str
) -> Academy:
    academy = Academy.objects.select_for_update(no_key=True).get(id=academy_id)
    is_timezone_changed = academy.timezone != timezone
    academy.name = name
    academy.timezone = timezone
    academy.late_grace_min = late_grace_min
    academy.phone_number = phone_number
    academy.save()
    if is_timezone_changed:
        classes = academy.classes.filter(archived=False).order_by("id")
        for course_class in classes.select_for_update(no_key=True):
            reschedule_lessons(course_class=course_class)
    return academy
