from django.utils.translation import gettext_lazy as _

from codetrail.core.errors import ConflictError, TooManyAttemptsError


class UnreachableGuardianError(ConflictError):
    code = "guardian_unreachable"
    message = _("This guardian can’t read messages now, because their consent has ended.")


class MessageLimitError(TooManyAttemptsError):
    code = "message_limit"

    def __init__(self, *, max_count: int) -> None:
        message = _(
            "You can send %(count)s messages an hour. Try again later, or call the academy."
        )
        super().__init__(message % {"count": max_count})
