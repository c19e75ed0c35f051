from django.utils.translation import gettext_lazy as _

from codetrail.core.errors import ConflictError, InvalidInputError


class WrongConfirmationError(InvalidInputError):
    def __init__(self, *, expected_text: str) -> None:
        super().__init__(
            fields={
                "confirmation": _("Type “%(expected_text)s” to confirm.")
                % {"expected_text": expected_text}
            }
        )


class RequestClosedError(ConflictError):
    code = "deletion_request_closed"
    message = _("This request has already been closed.")


class PendingChildRequestError(ConflictError):
    code = "pending_child_request"
    message = _("This parent also asked to delete a child’s data. Close that request first.")


class OtherAdminExistsError(ConflictError):
    code = "other_admin_exists"
    message = _("Only the last admin can delete the academy, and this academy has another admin.")
