from celery import shared_task
from django.utils import timezone

from codetrail.core.deletion import delete_rows
from codetrail.files.uploads import UNATTACHED_UPLOAD_LIFETIME
from codetrail.notices.models import Attachment


@shared_task
def delete_abandoned_uploads() -> None:
    uploaded_before = timezone.now() - UNATTACHED_UPLOAD_LIFETIME
    delete_rows(Attachment.objects.filter(notice=None, created_at__lt=uploaded_before))
