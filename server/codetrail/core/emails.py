import logging
import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto
from smtplib import SMTPDataError, SMTPRecipientsRefused, SMTPResponseException

from django.core.mail import EmailMessage, get_connection
from django.core.mail.backends.base import BaseEmailBackend
from django.utils.encoding import force_str

logger = logging.getLogger(__name__)

ENHANCED_CODE_PATTERN = re.compile(r"[245]\.\d{1,3}\.\d{1,3}\b")
# The codes of RFC 3463 and RFC 7505 that concern the recipient's address or mailbox. Other 5xx
# replies concern the sender, such as its quota or relay permission, which the operator can correct.
BAD_ADDRESS_ENHANCED_CODES = {"5.1.1", "5.1.2", "5.1.3", "5.1.4", "5.1.6", "5.1.10", "5.2.1"}
# The equivalent replies to RCPT TO from a server that sends no enhanced code.
BAD_ADDRESS_REPLY_CODES = {501, 550, 551, 553, 556}


class EmailResult(Enum):
    SENT = auto()
    BAD_ADDRESS = auto()
    TEMPORARY_FAILURE = auto()


@dataclass(frozen=True)
class SmtpReply:
    """The codes of a reply. Its text is omitted, because it can contain the recipient's address."""

    code: int
    enhanced_code: str | None


def send_emails(messages: Sequence[EmailMessage], *, timeout_seconds: float) -> list[EmailResult]:
    """Send `messages` over one connection, so an unresponsive server costs one timeout."""
    results = [EmailResult.TEMPORARY_FAILURE] * len(messages)
    try:
        with get_connection(timeout=timeout_seconds) as connection:
            for index, message in enumerate(messages):
                results[index] = _send_message(message, connection)
    except SMTPResponseException as error:
        _log_failure(error, _parse_reply(error.smtp_code, error.smtp_error))
    except OSError as error:
        _log_failure(error)
    return results


def _send_message(message: EmailMessage, connection: BaseEmailBackend) -> EmailResult:
    try:
        connection.send_messages([message])
    except SMTPRecipientsRefused as error:
        [(code, text)] = error.recipients.values()
        return _classify_refusal(error, _parse_reply(code, text))
    except SMTPDataError as error:
        return _classify_refusal(error, _parse_reply(error.smtp_code, error.smtp_error))
    except ValueError as error:
        # Django cannot encode the address.
        _log_failure(error)
        return EmailResult.BAD_ADDRESS
    return EmailResult.SENT


def _classify_refusal(error: Exception, reply: SmtpReply) -> EmailResult:
    _log_failure(error, reply)
    if reply.enhanced_code is None and isinstance(error, SMTPRecipientsRefused):
        is_bad_address = reply.code in BAD_ADDRESS_REPLY_CODES
    else:
        is_bad_address = reply.enhanced_code in BAD_ADDRESS_ENHANCED_CODES
    return EmailResult.BAD_ADDRESS if is_bad_address else EmailResult.TEMPORARY_FAILURE


def _parse_reply(code: int, text: bytes | str) -> SmtpReply:
    match = ENHANCED_CODE_PATTERN.match(force_str(text, errors="replace"))
    return SmtpReply(code=code, enhanced_code=match.group() if match else None)


def _log_failure(error: Exception, reply: SmtpReply | None = None) -> None:
    # The exception's text can contain a recipient's address.
    logger.error("SMTP delivery failed with %s: reply=%s.", type(error).__name__, reply)
