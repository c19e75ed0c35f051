import secrets
from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.utils import timezone
from django.utils.translation import gettext as _

from codetrail.accounts.errors import (
    EmailCodeLockedError,
    EmailDeliveryError,
    InvalidEmailCodeError,
)
from codetrail.accounts.models import EmailCode, EmailCodePurpose, User
from codetrail.accounts.services.emails import send_email_or_raise
from codetrail.accounts.services.sessions import create_session
from codetrail.core.hashing import calculate_hmac
from codetrail.core.rate_limits import DailyRateLimit, HourlyRateLimit
from codetrail.core.row_security import bypass_row_security

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPT_COUNT = 5
UNUSED_CODE_LIMIT = HourlyRateLimit(name="unused-email-code", max_attempt_count=5)
# The hourly limit alone would give a year of guessing a 20% chance of success.
WRONG_CODE_LIMIT = DailyRateLimit(name="wrong-email-code", max_attempt_count=20)
HMAC_PURPOSES = {
    EmailCodePurpose.SIGN_IN: "email-code",
    EmailCodePurpose.EMAIL_CHANGE: "email-change-code",
}


def request_email_code(*, email: str, purpose: EmailCodePurpose) -> None:
    """Send a code to `email`. Only a code that was sent replaces the previous one."""
    code = f"{secrets.randbelow(1_000_000):06}"
    UNUSED_CODE_LIMIT.record_attempt(email)
    try:
        _send_code_email(email=email, code=code, purpose=purpose)
    except EmailDeliveryError:
        UNUSED_CODE_LIMIT.remove_attempt(email)
        raise
    field_values = {
        "code_hash": _hash_code(email=email, code=code, purpose=purpose),
        "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "failed_attempt_count": 0,
    }
    with bypass_row_security():
        EmailCode.objects.update_or_create(email=email, defaults=field_values)


def verify_email_code(*, email: str, code: str) -> str:
    """Consume `code` and return a session token. The first sign-in creates the account."""
    if not consume_email_code(email=email, code=code, purpose=EmailCodePurpose.SIGN_IN):
        raise InvalidEmailCodeError
    with bypass_row_security():
        user, _ = User.objects.get_or_create(
            email=email, defaults={"password": make_password(None)}
        )
    return create_session(user=user)


@bypass_row_security()
def consume_email_code(*, email: str, code: str, purpose: EmailCodePurpose) -> bool:
    """Delete the code of `email` if `code` matches it, or count a failed attempt."""
    # Lock the row so that concurrent requests read the updated failed_attempt_count.
    unexpired_codes = EmailCode.objects.select_for_update().filter(expires_at__gt=timezone.now())
    email_code = unexpired_codes.filter(email=email).first()
    if email_code is None:
        return False
    if email_code.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT:
        raise EmailCodeLockedError
    WRONG_CODE_LIMIT.record_attempt(email)
    code_hash = _hash_code(email=email, code=code, purpose=purpose)
    if not secrets.compare_digest(email_code.code_hash, code_hash):
        email_code.failed_attempt_count += 1
        email_code.save()
        return False
    email_code.delete()
    WRONG_CODE_LIMIT.remove_attempt(email)
    UNUSED_CODE_LIMIT.remove_attempt(email)
    return True


def _hash_code(*, email: str, code: str, purpose: EmailCodePurpose) -> str:
    return calculate_hmac(purpose=HMAC_PURPOSES[purpose], value=f"{email}:{code}")


def _send_code_email(*, email: str, code: str, purpose: EmailCodePurpose) -> None:
    if purpose == EmailCodePurpose.SIGN_IN:
        subject = _("Your Codetrail sign-in code")
        introduction = _("Your Codetrail sign-in code is %(code)s.") % {"code": code}
    else:
        subject = _("Your Codetrail address change code")
        introduction = _("Your Codetrail address change code is %(code)s.") % {"code": code}
    advice = _(
        "It works once and expires in %(count)s minutes. "
        "If you did not ask for it, you can ignore this e-mail."
    ) % {"count": CODE_LIFETIME_MINUTES}
    send_email_or_raise(recipient=email, subject=subject, body=f"{introduction}\n\n{advice}")
