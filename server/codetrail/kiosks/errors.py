from django.utils.translation import gettext_lazy as _

from codetrail.core.errors import NotFoundError, TooManyAttemptsError, UnauthenticatedError


class RevokedKioskError(UnauthenticatedError):
    code = "kiosk_revoked"
    message = _("This kiosk has been turned off.")


class RefusedNumberError(NotFoundError):
    """The response for every reason, so that it does not reveal whether a number is in use."""

    code = "number_refused"
    message = _("That number didn’t work. Try again, or ask at the desk.")
    rolls_back_transaction = False


class KioskPausedError(TooManyAttemptsError):
    code = "kiosk_paused"
    message = _("The keypad is paused. Please check in or out at the desk.")
    rolls_back_transaction = False
