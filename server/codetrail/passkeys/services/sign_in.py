from typing import Any

import webauthn
from django.conf import settings
from django.utils import timezone
from webauthn.helpers import (
    options_to_json_dict,
    parse_authentication_credential_json,
    parse_client_data_json,
)
from webauthn.helpers.structs import AuthenticationCredential, UserVerificationRequirement

from codetrail.accounts.models import User
from codetrail.accounts.services.sessions import create_session
from codetrail.core.row_security import bypass_row_security
from codetrail.passkeys.association import list_allowed_origins
from codetrail.passkeys.errors import PasskeySignInError, convert_webauthn_errors
from codetrail.passkeys.models import Passkey
from codetrail.passkeys.services.challenges import (
    CHALLENGE_TIMEOUT_MS,
    consume_challenge,
    create_challenge,
)


def create_sign_in_options() -> dict[str, Any]:
    options = webauthn.generate_authentication_options(
        rp_id=settings.PASSKEY_DOMAIN,
        challenge=create_challenge(user=None),
        timeout=CHALLENGE_TIMEOUT_MS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return options_to_json_dict(options)


def verify_passkey(*, credential: dict[str, Any]) -> str:
    """Consume the challenge that `credential` signs, and return a session token."""
    with convert_webauthn_errors(PasskeySignInError):
        assertion = parse_authentication_credential_json(credential)
        challenge = parse_client_data_json(assertion.response.client_data_json).challenge
    if not consume_challenge(value=challenge, user=None):
        raise PasskeySignInError
    return create_session(user=_verify_assertion(assertion=assertion, challenge=challenge))


@bypass_row_security()
def _verify_assertion(*, assertion: AuthenticationCredential, challenge: bytes) -> User:
    # Lock the row so that concurrent requests read the updated sign_count.
    passkey = Passkey.objects.select_for_update().filter(credential_id=assertion.raw_id).first()
    if passkey is None or assertion.response.user_handle != passkey.user.auth_subject.encode():
        raise PasskeySignInError
    with convert_webauthn_errors(PasskeySignInError):
        authentication = webauthn.verify_authentication_response(
            credential=assertion,
            expected_challenge=challenge,
            expected_rp_id=settings.PASSKEY_DOMAIN,
            expected_origin=list_allowed_origins(),
            credential_public_key=bytes(passkey.public_key),
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    passkey.sign_count = authentication.new_sign_count
    passkey.last_used_at = timezone.now()
    passkey.save(update_fields=["sign_count", "last_used_at"])
    return passkey.user
