from codetrail.accounts.errors import EmailDeliveryError
from codetrail.core.emails import EmailResult, send_email
from codetrail.core.errors import InvalidInputError


def send_email_or_raise(*, recipient: str, subject: str, body: str) -> None:
    """Send during the request, so that the user who typed `recipient` sees a failure."""
    result = send_email(recipient=recipient, subject=subject, body=body)
    if result == EmailResult.PERMANENT_FAILURE:
        raise InvalidInputError(fields={"email": "We can’t deliver e-mail to this address."})
    if result == EmailResult.TEMPORARY_FAILURE:
        raise EmailDeliveryError
