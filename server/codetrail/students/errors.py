from django.utils.translation import gettext_lazy as _

from codetrail.core.errors import ConflictError, InvalidInputError
from codetrail.core.translation import interpolate_lazy
from codetrail.students.models import MAX_CONTACT_COUNT


class ConsentRequiredError(ConflictError):
    code = "consent_required"

    def __init__(self, *, student_name: str) -> None:
        super().__init__(
            _(
                "%(name)s is under 14 and has no guardian consent. Ask a guardian to agree in the"
                " app, or have an admin record a signed paper consent under Students."
            )
            % {"name": student_name}
        )


class InactiveConsentError(ConflictError):
    code = "consent_inactive"
    message = _("Give your consent for this child first. Then you can choose about photos.")


class PhotoConsentMissingError(ConflictError):
    code = "photo_consent_required"

    def __init__(self, *, student_name: str) -> None:
        super().__init__(
            _(
                "No guardian of %(name)s has agreed to photos in the app yet. You can still add a"
                " link or code."
            )
            % {"name": student_name}
        )


class PhotoConsentRefusedError(ConflictError):
    code = "photo_consent_required"

    def __init__(self, *, student_name: str) -> None:
        super().__init__(
            _(
                "A guardian of %(name)s has said no to photos or withdrawn consent. You can still"
                " add a link or code."
            )
            % {"name": student_name}
        )


class ArchivedStudentError(ConflictError):
    code = "student_archived"
    message = _("This student is archived. Restore them first.")


class InvalidInviteCodeError(InvalidInputError):
    code = "invalid_invite_code"
    message = _("Code invalid or expired")
    rolls_back_transaction = False

    def __init__(self) -> None:
        super().__init__(fields={"code": self.message})


class StaffInviteCodeError(ConflictError):
    code = "staff_account"
    message = _(
        "This is a staff account, so it can’t follow a child. Sign in with another e-mail"
        " address to use the code."
    )


class OtherAcademyInviteCodeError(ConflictError):
    code = "other_academy"
    message = _(
        "This code is from another academy, and an account belongs to one academy. Sign"
        " in with another e-mail address to use it."
    )


class AlreadyLinkedError(ConflictError):
    code = "already_linked"
    message = _("You already follow this child. Another guardian can still use the code.")


class TooManyContactsError(ConflictError):
    code = "too_many_contacts"
    message = interpolate_lazy(
        _("A student can have up to %(limit)s contacts. Remove one first."), limit=MAX_CONTACT_COUNT
    )


class DuplicateContactError(InvalidInputError):
    code = "duplicate_contact"
    message = _("Another contact has this number.")

    def __init__(self) -> None:
        super().__init__(fields={"phone_number": self.message})
