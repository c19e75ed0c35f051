from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from codetrail.accounts.models import Academy
from codetrail.administration.services.monthly_reports import notify_due_monthly_reports
from codetrail.core.jobs import process_each_row


@shared_task
def announce_monthly_reports() -> None:
    # The reports are due on the 1st, which in every time zone is within a day of the 1st in UTC.
    if (timezone.now() + timedelta(days=1)).day <= 3:
        academy_ids = Academy.objects.filter(is_deleted=False).values_list("id", flat=True)
        process_each_row(academy_ids, _announce_academy_reports)


def _announce_academy_reports(academy_id: UUID) -> None:
    notify_due_monthly_reports(academy=Academy.objects.get(id=academy_id))
