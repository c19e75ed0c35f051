import logging
from collections.abc import Sequence
from enum import Enum, auto
from smtplib import SMTPDataError, SMTPRecipientsRefused

from django.core.mail import EmailMessage, get_connection
from django.core.mail.backends.base import BaseEmailBackend

logger = logging.getLogger(__name__)

MIN_PERMANENT_REPLY_CODE = 500


class EmailResult(Enum):
    SENT = auto()
    PERMANENT_FAILURE = auto()
    TEMPORARY_FAILURE = auto()


def send_email(*, recipient: str, subject: str, body: str) -> EmailResult:
    """Send a plain-text e-mail. A task retries it after `TEMPORARY_FAILURE`."""
    return send_emails([EmailMessage(subject, body, to=[recipient])])[0]


def send_emails(messages: Sequence[EmailMessage]) -> list[EmailResult]:
    """Send `messages` over one connection, so an unresponsive server costs one timeout."""
    results = [EmailResult.TEMPORARY_FAILURE] * len(messages)
    try:
        with get_connection() as connection:
            for index, message in enumerate(messages):
                results[index] = _send_message(message, connection)
    except OSError as error:
        _log_failure(error)
    return results


def _send_message(message: EmailMessage, connection: BaseEmailBackend) -> EmailResult:
    try:
        connection.send_messages([message])
    except (SMTPRecipientsRefused, SMTPDataError, ValueError) as error:
        _log_failure(error)
        if _is_permanent_failure(error):
            return EmailResult.PERMANENT_FAILURE
        return EmailResult.TEMPORARY_FAILURE
    return EmailResult.SENT


def _log_failure(error: Exception) -> None:
    # The exception's text can contain a recipient's address.
    logger.error("SMTP delivery failed with %s.", type(error).__name__)


def _is_permanent_failure(error: SMTPRecipientsRefused | SMTPDataError | ValueError) -> bool:
    match error:
        case SMTPRecipientsRefused():
            return all(code >= MIN_PERMANENT_REPLY_CODE for code, _ in error.recipients.values())
        case SMTPDataError():
            return error.smtp_code >= MIN_PERMANENT_REPLY_CODE
        case ValueError():
            # Django cannot encode the address.
            return True
