import logging
from enum import Enum, auto
from smtplib import SMTPDataError, SMTPRecipientsRefused

from django.core.mail import send_mail

logger = logging.getLogger(__name__)

MIN_PERMANENT_REPLY_CODE = 500


class EmailResult(Enum):
    SENT = auto()
    PERMANENT_FAILURE = auto()
    TEMPORARY_FAILURE = auto()


def send_email(*, recipient: str, subject: str, body: str) -> EmailResult:
    """Send a plain-text e-mail. A task retries it after `TEMPORARY_FAILURE`."""
    try:
        send_mail(subject=subject, message=body, from_email=None, recipient_list=[recipient])
    except (OSError, ValueError) as error:
        # The exception's text can contain `recipient`.
        logger.error("SMTP delivery failed with %s.", type(error).__name__)
        if _is_permanent_failure(error):
            return EmailResult.PERMANENT_FAILURE
        return EmailResult.TEMPORARY_FAILURE
    return EmailResult.SENT


def _is_permanent_failure(error: OSError | ValueError) -> bool:
    match error:
        case SMTPRecipientsRefused():
            return all(code >= MIN_PERMANENT_REPLY_CODE for code, _ in error.recipients.values())
        case SMTPDataError():
            return error.smtp_code >= MIN_PERMANENT_REPLY_CODE
        case OSError():
            return False
        case ValueError():
            # Django cannot encode the address.
            return True
