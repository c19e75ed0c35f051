from codetrail.core.errors import ConflictError, TooManyAttemptsError


class UnreachableGuardianError(ConflictError):
    code = "guardian_unreachable"
    message = "This guardian can’t read messages now, because their consent has ended."


class MessageLimitError(TooManyAttemptsError):
    code = "message_limit"

    def __init__(self, *, max_count: int) -> None:
        super().__init__(
            f"You can send {max_count} messages an hour. Try again later, or call the academy."
        )
