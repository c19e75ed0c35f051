from celery import shared_task
from django.utils import timezone

from codetrail.core.deletion import delete_rows
from codetrail.files.uploads import UNATTACHED_UPLOAD_LIFETIME
from codetrail.projects.models import ProjectPhoto


@shared_task
def delete_abandoned_photos() -> None:
    uploaded_before = timezone.now() - UNATTACHED_UPLOAD_LIFETIME
    delete_rows(ProjectPhoto.objects.filter(project=None, created_at__lt=uploaded_before))
