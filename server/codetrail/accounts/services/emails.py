from django.conf import settings
from django.core.mail import EmailMessage
from django.utils import timezone
from django.utils.translation import gettext as _

from codetrail.accounts.errors import EmailDeliveryError
from codetrail.core.emails import EmailResult, send_emails
from codetrail.core.errors import InvalidInputError
from codetrail.core.request_time import get_request_time


def send_email_or_raise(*, recipient: str, subject: str, body: str) -> None:
    """Send during the request, so that the user who typed `recipient` sees a failure.

    The request's path must be in EMAIL_SENDING_PATHS.
    """
    # The wait for a thread counts, so that the response precedes the app's own timeout.
    timeout_seconds = settings.EMAIL_TIMEOUT - (timezone.now() - get_request_time()).total_seconds()
    if timeout_seconds <= 0:
        raise EmailDeliveryError
    message = EmailMessage(subject, body, to=[recipient])
    [result] = send_emails([message], timeout_seconds=timeout_seconds)
    if result == EmailResult.BAD_ADDRESS:
        raise InvalidInputError(fields={"email": _("We can’t deliver e-mail to this address.")})
    if result == EmailResult.TEMPORARY_FAILURE:
        raise EmailDeliveryError
