from celery import shared_task
from django.utils import timezone

from codetrail.accounts.models import SESSION_IDLE_TIMEOUT, EmailChange, EmailCode, SessionToken
from codetrail.core.models import RateLimitCounter


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    EmailChange.objects.filter(expires_at__lte=now).delete()
    EmailCode.objects.filter(expires_at__lte=now).delete()
    RateLimitCounter.objects.filter(expires_at__lte=now).delete()
    SessionToken.objects.filter(last_used_at__lte=now - SESSION_IDLE_TIMEOUT).delete()
