import sys
from collections.abc import Sequence

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

from dev.outbox import EMAIL_OUTBOX


class FakeEmailBackend(BaseEmailBackend):
    """Records each e-mail for `GET /dev/emails` and prints its first line."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            first_line = str(message.body).partition("\n")[0]
            for recipient in message.to:
                EMAIL_OUTBOX.add_message(
                    {"to": recipient, "subject": message.subject, "body": message.body}
                )
                sys.stderr.write(f"E-mail to {recipient}: {first_line}\n")
        return len(email_messages)
