from datetime import date
from uuid import UUID

from celery import shared_task
from django.db.models import Min
from django.db.models.functions import Coalesce

from codetrail.accounts.models import Academy
from codetrail.core.jobs import process_each_row
from codetrail.scheduling.locks import lock_timetable
from codetrail.scheduling.services.lessons import GENERATION_HORIZON, generate_academy_lessons


@shared_task
def generate_upcoming_lessons() -> None:
    academies = Academy.objects.filter(is_deleted=False, classes__archived=False).annotate(
        generated_until=Min(Coalesce("classes__lessons_generated_until", date.min))
    )
    academies_by_id = {academy.id: academy for academy in academies}

    def extend_due_lessons(academy_id: UUID) -> None:
        academy = academies_by_id[academy_id]
        if academy.generated_until < academy.get_local_date() + GENERATION_HORIZON:
            _extend_academy_lessons(academy_id)

    process_each_row(academies_by_id, extend_due_lessons)


def _extend_academy_lessons(academy_id: UUID) -> None:
    lock_timetable(academy_id=academy_id)
    # Load the academy under the lock, because its time zone can change while the task runs.
    generate_academy_lessons(academy=Academy.objects.get(id=academy_id))
