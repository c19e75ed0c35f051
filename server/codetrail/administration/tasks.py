from celery import shared_task

from codetrail.accounts.models import Academy
from codetrail.administration.services.monthly_reports import notify_due_monthly_reports


@shared_task
def announce_monthly_reports() -> None:
    for academy in Academy.objects.all():
        notify_due_monthly_reports(academy=academy)
