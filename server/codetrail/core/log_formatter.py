import logging
import re

# Django logs the path of a failed request, which for an attachment contains its signed token.
SIGNED_LINK_TOKEN = r"(?<=\s/files/)\S+"
# PostgreSQL quotes the row's values in the detail of a constraint violation.
DATABASE_ERROR_DETAIL = r"(?<=DETAIL:  ).+"
SENSITIVE_TEXT = re.compile(f"{SIGNED_LINK_TOKEN}|{DATABASE_ERROR_DETAIL}")


class RedactingFormatter(logging.Formatter):
    """Removes the sensitive values that libraries put into messages and tracebacks."""

    def format(self, record: logging.LogRecord) -> str:
        return SENSITIVE_TEXT.sub("[redacted]", super().format(record))
