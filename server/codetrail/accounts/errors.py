from django.utils.translation import gettext_lazy as _

from codetrail.core.errors import (
    ApiError,
    ConflictError,
    ForbiddenError,
    TooManyAttemptsError,
    UnauthenticatedError,
)


class InvalidEmailCodeError(UnauthenticatedError):
    code = "invalid_email_code"
    message = _("That code is wrong or has expired.")


class EmailCodeLockedError(TooManyAttemptsError):
    message = _("Too many wrong tries. Please ask for a new code.")


class EmailDeliveryError(ApiError):
    status_code = 503
    code = "email_delivery_failed"
    message = _("We couldn’t send the e-mail. Please try again.")


class DeactivatedAccountError(UnauthenticatedError):
    code = "account_deactivated"
    message = _("This account has been deactivated. Please contact your academy.")


class AcademyCreationClosedError(ForbiddenError):
    code = "academy_creation_closed"
    message = _("New academies can’t be set up at the moment.")


class AlreadyMemberError(ConflictError):
    code = "already_member"
    message = _("This account already belongs to an academy.")


class LastAdminError(ConflictError):
    code = "last_admin"
    message = _("The academy needs at least one admin. Make someone else an admin first.")
