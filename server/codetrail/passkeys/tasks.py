from celery import shared_task
from django.utils import timezone

from codetrail.passkeys.models import PasskeyChallenge


@shared_task
def delete_expired_challenges() -> None:
    PasskeyChallenge.objects.filter(expires_at__lte=timezone.now()).delete()
