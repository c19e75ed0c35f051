from codetrail.core.errors import ConflictError, InvalidInputError


class WrongConfirmationError(InvalidInputError):
    def __init__(self, *, expected_text: str) -> None:
        super().__init__(fields={"confirmation": f"Type “{expected_text}” to confirm."})


class RequestClosedError(ConflictError):
    code = "deletion_request_closed"
    message = "This request has already been closed."


class PendingChildRequestError(ConflictError):
    code = "pending_child_request"
    message = "This parent also asked to delete a child’s data. Close that request first."


class OtherAdminExistsError(ConflictError):
    code = "other_admin_exists"
    message = "Only the last admin can delete the academy, and this academy has another admin."
