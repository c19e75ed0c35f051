from datetime import timedelta

from django.utils import timezone
from webauthn.helpers import generate_challenge

from codetrail.accounts.models import User
from codetrail.core.row_security import bypass_row_security
from codetrail.passkeys.models import PasskeyChallenge

CHALLENGE_TIMEOUT_MS = 5 * 60 * 1000


@bypass_row_security()
def create_challenge(*, user: User | None) -> bytes:
    value = generate_challenge()
    expires_at = timezone.now() + timedelta(milliseconds=CHALLENGE_TIMEOUT_MS)
    PasskeyChallenge.objects.create(value=value, user=user, expires_at=expires_at)
    return value


@bypass_row_security()
def consume_challenge(*, value: bytes, user: User | None) -> bool:
    """Delete the challenge that was created for `user`, and return whether it was valid."""
    challenges = PasskeyChallenge.objects.filter(user=user, expires_at__gt=timezone.now())
    deleted_count, _ = challenges.filter(value=value).delete()
    return deleted_count == 1
