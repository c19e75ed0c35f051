from collections.abc import Iterator
from contextlib import contextmanager

from django.utils.translation import gettext_lazy as _

from codetrail.core.errors import ApiError, InvalidInputError, UnauthenticatedError


class PasskeySignInError(UnauthenticatedError):
    code = "invalid_passkey"
    message = _("That passkey didn’t work. Try again, or sign in with an e-mail code.")


class PasskeyRegistrationError(InvalidInputError):
    code = "invalid_passkey_registration"
    message = _("We couldn’t add that passkey. Please try again.")
    # Commit the request's transaction, so that the deleted challenge cannot be used again.
    rolls_back_transaction = False


@contextmanager
def convert_webauthn_errors(error_class: type[ApiError]) -> Iterator[None]:
    """Raise `error_class` if the `webauthn` calls in the block reject their input."""
    try:
        yield
    # For malformed input, `webauthn` also raises built-in exceptions such as ValueError.
    except Exception as error:
        raise error_class from error
